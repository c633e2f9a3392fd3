import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/styles/layout";
import { Text } from "./Text";

interface FactLinesProps {
  /** By label. One with no value is left out. */
  facts: Record<string, string | null>;
}

export function FactLines({ facts }: FactLinesProps): ReactElement[] {
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} accessible style={[layout.wrappingRow, styles.line]}>
        <Text colour="onSurfaceVariant">{label}</Text>
        <Text style={layout.shrink}>{value}</Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  line: { justifyContent: "space-between", rowGap: 0 },
});
