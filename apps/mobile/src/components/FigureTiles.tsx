import { formatCount } from "@copita/common/wording";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACE } from "@/styles/layout";
import { Caption, Text } from "./Text";

interface Figure {
  value: string;
  label: string;
}

/** "1 Review", "1,200 Reviews". */
export function countFigure(count: number, singular: string): Figure {
  return {
    value: formatCount(count),
    label: count === 1 ? singular : `${singular}s`,
  };
}

export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.tiles}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
        >
          <Text variant="headlineSmall">{value}</Text>
          <Caption>{label}</Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
