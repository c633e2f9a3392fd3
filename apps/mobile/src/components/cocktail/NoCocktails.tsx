import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/StatusViews";
import type { CocktailTab } from "@/hooks/cocktails/use-cocktail-list";

interface NoCocktailsProps {
  tab: CocktailTab;
  isSearching: boolean;
  onShowAll: () => void;
}

export function NoCocktails({
  tab,
  isSearching,
  onShowAll,
}: NoCocktailsProps): ReactElement {
  if (tab === "all") {
    return (
      <MessageView
        icon="magnify"
        title="No recipe matches"
        message="Try a cocktail's name, or one ingredient such as gin."
      />
    );
  }

  if (isSearching) {
    return (
      <MessageView
        icon="magnify"
        title="No match in this list"
        message="It may need something that you don't have yet."
      >
        <Button
          kind="outlined"
          label="Search all recipes"
          onPress={onShowAll}
        />
      </MessageView>
    );
  }

  return (
    <MessageView
      icon="glass-cocktail"
      title={
        tab === "canMake" ? "What's in your kitchen?" : "No recipe is one short"
      }
      message="The bottles in your cellar count already. Tick the lemons, syrups and mixers that you keep."
    >
      <Button
        label="Fill your pantry"
        onPress={() => router.navigate("/pantry")}
      />
    </MessageView>
  );
}
