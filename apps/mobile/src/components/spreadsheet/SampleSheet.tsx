import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { CardFrame } from "@/components/Card";
import { Caption } from "@/components/Text";
import { SPACE } from "@/styles/layout";

const ROWS = [
  ["Bottle", "Size", "Level"],
  ["Lagavulin 16", "70 cl", "3/4"],
  ["Plantation XO", "0.7 l", "sealed"],
  ["Hendrick's", "750", "40%"],
];

/** A picture of a spreadsheet, which is why it does not grow with the text. */
export function SampleSheet(): ReactElement {
  const { colors } = useTheme();

  return (
    <CardFrame>
      <View
        aria-hidden
        style={[styles.grid, { backgroundColor: colors.outlineVariant }]}
      >
        {ROWS.map((cells, row) => (
          <View key={cells[0]} style={styles.row}>
            {cells.map((cell, column) => (
              <Caption
                key={cell}
                allowFontScaling={false}
                numberOfLines={1}
                variant={row === 0 ? "labelMedium" : "bodyMedium"}
                style={[
                  styles.cell,
                  column === 0 && styles.name,
                  {
                    backgroundColor:
                      row === 0 ? colors.surfaceVariant : colors.surface,
                  },
                ]}
              >
                {cell}
              </Caption>
            ))}
          </View>
        ))}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 1 },
  row: { flexDirection: "row", gap: 1 },
  cell: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  name: { flex: 2.2 },
});
