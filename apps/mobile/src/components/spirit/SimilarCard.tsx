import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CardFrame } from "@/components/Card";
import { Heading } from "@/components/Text";
import { SPACE } from "@/styles/layout";
import { SpiritRow } from "./SpiritRow";

export function SimilarCard({
  spirits,
}: {
  spirits: SpiritSummary[];
}): ReactElement {
  return (
    <CardFrame>
      <Heading style={styles.title}>Similar bottles</Heading>
      <View style={styles.rows}>
        {spirits.map((spirit) => (
          <SpiritRow key={spirit.id} spirit={spirit} />
        ))}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACE.edge, paddingBottom: 0 },
  // Tucks the last row's line under the card's own border.
  rows: { marginBottom: -1 },
});
