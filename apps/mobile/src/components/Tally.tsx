import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, RADIUS, SPACE } from "@/styles/layout";
import { Text } from "./Text";

interface TallyProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function Tally({ count, style }: TallyProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;

  return (
    <View
      style={[
        layout.centred,
        styles.badge,
        { backgroundColor: colors.primary },
        style,
      ]}
    >
      <Text
        variant="labelMedium"
        colour="onPrimary"
        maxFontSizeMultiplier={1.3}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
});
