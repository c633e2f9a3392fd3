import type { Ingredient } from "@copita/common/cocktails/shelves";
import { capitalise } from "@copita/common/wording";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { usePantryTick } from "@/hooks/cocktails/use-pantry-tick";
import { layout } from "@/styles/layout";

interface ShelfCardProps {
  title: string;
  ingredients: Ingredient[];
}

export function ShelfCard({
  title,
  ingredients,
}: ShelfCardProps): ReactElement | null {
  if (ingredients.length === 0) return null;

  return (
    <Card title={title}>
      <View style={layout.wrappingRow}>
        {ingredients.map((name) => (
          <IngredientChip key={name} name={name} />
        ))}
      </View>
    </Card>
  );
}

function IngredientChip({ name }: { name: Ingredient }): ReactElement {
  const { isTicked, toggle } = usePantryTick(name);
  return (
    <Chip
      role="checkbox"
      label={capitalise(name)}
      isChosen={isTicked}
      onPress={toggle}
    />
  );
}
