import { bestPurchase } from "@copita/common/cocktails/can-make";
import { capitalise, countOf } from "@copita/common/wording";
import type { Cocktail } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Button } from "@/components/Button";
import { Caption, Heading } from "@/components/Text";
import { useNotice } from "@/contexts/notices";
import { selectStock } from "@/store/cocktails/selectors";
import { changePantry } from "@/store/cocktails/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { layout, SPACE } from "@/styles/layout";

export function BestPurchaseCard({
  cocktails,
}: {
  cocktails: Cocktail[];
}): ReactElement | null {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const purchase = bestPurchase(cocktails, useAppSelector(selectStock));
  if (!purchase) return null;

  const { ingredient, unlocks } = purchase;

  function addToPantry(): void {
    void dispatch(changePantry({ ingredient, isStocked: true }));
    showNotice(`${capitalise(ingredient)} added to your pantry.`, {
      label: "Undo",
      onPress: () => dispatch(changePantry({ ingredient, isStocked: false })),
    });
  }

  return (
    <View
      style={[
        layout.wrappingRow,
        layout.page,
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <View style={styles.wording}>
        <Heading colour="onPrimaryContainer">
          {capitalise(ingredient)} would unlock{" "}
          {countOf(unlocks.length, "recipe")}
        </Heading>
        <Caption colour="onPrimaryContainer" numberOfLines={2}>
          {unlocks.map(({ name }) => name).join(", ")}
        </Caption>
      </View>
      <Button isCompact label="I have it" onPress={addToPantry} />
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { flexGrow: 1, flexBasis: 240, gap: SPACE.xs },
});
