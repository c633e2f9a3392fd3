import type { Cocktail } from "@copita/validators/cocktail";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DrinkResponsibly } from "@/components/DrinkResponsibly";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Caption } from "@/components/Text";
import { useRecipes } from "@/hooks/cocktails/use-recipes";
import { IngredientRow } from "./IngredientRow";
import { RecipeHeader } from "./RecipeHeader";
import { RecipeSteps } from "./RecipeSteps";

export function RecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipes = useRecipes();
  const cocktail = recipes.data?.find((recipe) => recipe.id === id);

  return (
    <Screen title="Recipe">
      <Loaded query={recipes}>
        {() => (cocktail ? <Recipe cocktail={cocktail} /> : <NoSuchRecipe />)}
      </Loaded>
    </Screen>
  );
}

function Recipe({ cocktail }: { cocktail: Cocktail }): ReactElement {
  return (
    <Page>
      <RecipeHeader cocktail={cocktail} />
      <Card title="Ingredients" aside={<Caption>Tick what you have</Caption>}>
        <View>
          {cocktail.ingredients.map((line) => (
            <IngredientRow key={line.name} line={line} />
          ))}
        </View>
      </Card>
      <RecipeSteps cocktail={cocktail} />
      <DrinkResponsibly />
    </Page>
  );
}

function NoSuchRecipe(): ReactElement {
  return (
    <MessageView
      icon="glass-cocktail-off"
      title="We can't find that recipe"
      message="It may have a new name."
    >
      <Button
        kind="outlined"
        label="Go to Cocktails"
        onPress={() => router.replace("/cocktails")}
      />
    </MessageView>
  );
}
