import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CellarActions } from "@/components/cellar/CellarActions";
import { RoundAction } from "@/components/RoundAction";
import { layout, SPACE } from "@/styles/layout";

interface SpiritActionsProps {
  spirit: SpiritSummary;
  /** The size that a barcode gave. */
  bottleMl?: number;
}

export function SpiritActions({
  spirit,
  bottleMl,
}: SpiritActionsProps): ReactElement {
  return (
    <View style={[layout.wrappingRow, styles.actions]}>
      <CellarActions spirit={spirit} bottleMl={bottleMl} />
      {spirit.status === "active" && (
        <>
          <RoundAction
            icon="pencil-outline"
            label="Review"
            onPress={() => router.navigate(`/review/${spirit.id}`)}
          />
          <RoundAction
            icon="gift-outline"
            label="Gift"
            accessibleName="Give as gift"
            onPress={() => router.navigate(`/gift?spiritId=${spirit.id}`)}
          />
        </>
      )}
      <RoundAction
        icon="glass-cocktail"
        label="Cocktails"
        accessibleName="See cocktails"
        onPress={() => router.navigate(`/spirit/${spirit.id}/cocktails`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: SPACE.xs } });
