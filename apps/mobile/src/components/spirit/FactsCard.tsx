import { describeKind } from "@copita/common/styles";
import { countOf } from "@copita/common/wording";
import type { SpiritFacts } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { layout } from "@/styles/layout";
import { describeOrigin } from "./origin";

export function FactsCard({ spirit }: { spirit: SpiritFacts }): ReactElement {
  const { producer, abvPct, ageYears } = spirit;
  const knownFacts = Object.entries({
    Type: describeKind(spirit),
    Producer: producer,
    Origin: describeOrigin(spirit),
    ABV: abvPct && `${abvPct}%`,
    Age: ageYears && countOf(ageYears, "year"),
  }).filter(([, value]) => value);

  return (
    <Card title="Details">
      {knownFacts.map(([name, value]) => (
        <View key={name} accessible style={[layout.wrappingRow, styles.fact]}>
          <Text colour="onSurfaceVariant">{name}</Text>
          <Text style={layout.shrink}>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: "space-between", rowGap: 0 },
});
