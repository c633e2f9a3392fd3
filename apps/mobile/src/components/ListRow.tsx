import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACE } from "@/styles/layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ListRowProps {
  picture: ReactNode;
  title: string;
  /** The lines under the title. */
  children?: ReactNode;
  /** A figure at the far end, read out with the row. */
  aside?: ReactNode;
  /** A button of its own at the far end. */
  action?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  picture,
  title,
  children,
  aside,
  action,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Tappable onPress={() => onPress()} style={styles.main}>
        {picture}
        <View style={styles.lines}>
          <Text variant="titleMedium">{title}</Text>
          {children}
        </View>
        {aside}
      </Tappable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.edge,
    borderBottomWidth: 1,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  lines: { flex: 1, gap: 2 },
});
