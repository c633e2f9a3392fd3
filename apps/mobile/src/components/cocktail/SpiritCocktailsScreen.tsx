import { ingredientOf } from "@copita/common/cocktails/bottle-ingredient";
import { recipesUsing } from "@copita/common/cocktails/can-make";
import { countOf } from "@copita/common/wording";
import type { Cocktail } from "@copita/validators/cocktail";
import type { SpiritSummary } from "@copita/validators/spirit";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { Loaded, MessageView } from "@/components/StatusViews";
import { useRecipes } from "@/hooks/cocktails/use-recipes";
import { useSpiritPage } from "@/hooks/use-spirit-page";
import { selectStock } from "@/store/cocktails/selectors";
import { useAppSelector } from "@/store/hooks";
import { CocktailList } from "./CocktailList";

export function SpiritCocktailsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const page = useSpiritPage(id);
  const recipesQuery = useRecipes();

  return (
    <Screen title="Cocktails">
      <Loaded query={{ ...page, data: page.spirit }}>
        {(spirit) => (
          <Loaded query={recipesQuery}>
            {(recipes) => <SpiritCocktails spirit={spirit} recipes={recipes} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

interface SpiritCocktailsProps {
  spirit: SpiritSummary;
  recipes: Cocktail[];
}

function SpiritCocktails({
  spirit,
  recipes,
}: SpiritCocktailsProps): ReactElement {
  const stock = useAppSelector(selectStock);
  const ingredient = ingredientOf(spirit);
  const cocktails = ingredient ? recipesUsing(ingredient, recipes, stock) : [];

  return (
    <CocktailList
      cocktails={cocktails}
      header={
        <Banner
          icon="glass-cocktail"
          message={`${spirit.name} counts as ${ingredient}, and goes into ${countOf(cocktails.length, "recipe")}.`}
        />
      }
      empty={
        <MessageView
          icon="glass-tulip"
          title="One to sip as it is"
          message={`None of our recipes calls for ${spirit.name}.`}
        >
          <Button
            kind="outlined"
            label="Go to Cocktails"
            onPress={() => router.navigate("/cocktails")}
          />
        </MessageView>
      }
    />
  );
}
