import {
  isAlwaysAtHand,
  isMissing,
  type Supply,
} from "@copita/common/cocktails/can-make";
import { formatMeasure } from "@copita/common/cocktails/measure";
import { capitalise } from "@copita/common/wording";
import type { RecipeLine } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Caption, Text } from "@/components/Text";
import { usePantryTick } from "@/hooks/cocktails/use-pantry-tick";
import { selectStock } from "@/store/cocktails/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectUnit } from "@/store/settings";
import { layout, SPACE, TOUCH_TARGET } from "@/styles/layout";

export function IngredientRow({ line }: { line: RecipeLine }): ReactElement {
  const unit = useAppSelector(selectUnit);
  const stock = useAppSelector(selectStock);
  const { isTicked, toggle } = usePantryTick(line.name);

  return (
    <Tappable
      role="checkbox"
      aria-checked={isTicked}
      onPress={toggle}
      style={[layout.row, styles.row]}
    >
      <Icon
        name={isTicked ? "check-circle" : "circle-outline"}
        colour={isTicked ? "tertiary" : "outline"}
      />
      <View style={layout.fill}>
        <View style={styles.nameAndMeasure}>
          <Text>{capitalise(line.name)}</Text>
          <Text variant="titleMedium">{formatMeasure(line, unit)}</Text>
        </View>
        <Caption colour={isMissing(line, stock) ? "error" : "onSurfaceVariant"}>
          {describeLine(line, stock.get(line.name))}
        </Caption>
      </View>
    </Tappable>
  );
}

function describeLine(
  { name, isOptional }: RecipeLine,
  supply: Supply | undefined,
): string {
  if (isAlwaysAtHand(name)) return "Always at hand";
  if (!supply) return isOptional ? "Optional" : "Missing";

  const source = describeSupply(name, supply);
  return isOptional ? `Optional · ${source}` : source;
}

function describeSupply(name: string, { ingredient, bottle }: Supply): string {
  if (bottle) return bottle.spirit.name;
  return ingredient === name ? "In your pantry" : `From your ${ingredient}`;
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, minHeight: TOUCH_TARGET, paddingVertical: SPACE.xs },
  nameAndMeasure: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
