import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, SPACE, TOUCH_TARGET } from "@/styles/layout";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Caption } from "./Text";

interface RoundActionProps {
  icon: IconName;
  /** One word, under the circle. */
  label: string;
  accessibleName?: string;
  isMain?: boolean;
  onPress: () => void;
}

export function RoundAction({
  icon,
  label,
  accessibleName = label,
  isMain,
  onPress,
}: RoundActionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Tappable
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.action}
    >
      <View
        style={[
          layout.centred,
          styles.circle,
          { backgroundColor: isMain ? colors.primary : colors.surfaceVariant },
        ]}
      >
        <Icon name={icon} colour={isMain ? "onPrimary" : "primary"} />
      </View>
      <Caption style={layout.centredText}>{label}</Caption>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: "center", gap: SPACE.xs },
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
});
