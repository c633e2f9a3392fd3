import { missingFor } from "@copita/common/cocktails/can-make";
import { countOf } from "@copita/common/wording";
import type { Cocktail } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { selectStock } from "@/store/cocktails/selectors";
import { useAppSelector } from "@/store/hooks";
import { layout } from "@/styles/layout";

const MOST_MISSING_NAMED = 2;

export function Readiness({ cocktail }: { cocktail: Cocktail }): ReactElement {
  const missing = missingFor(cocktail, useAppSelector(selectStock));
  const isReady = missing.length === 0;
  const colour = isReady ? "tertiary" : "primary";

  return (
    <View style={layout.tightRow}>
      <Icon
        name={isReady ? "check-circle" : "basket-outline"}
        size={18}
        colour={colour}
      />
      <Text variant="labelMedium" colour={colour} style={layout.shrink}>
        {isReady ? "You have everything" : `Missing ${listBriefly(missing)}`}
      </Text>
    </View>
  );
}

function listBriefly(ingredients: string[]): string {
  if (ingredients.length > MOST_MISSING_NAMED)
    return countOf(ingredients.length, "ingredient");
  return ingredients.join(" and ");
}
