import { missingFor } from "@copita/common/cocktails/can-make";
import { searchTextOf } from "@copita/common/cocktails/other-names";
import type { Cocktail } from "@copita/validators/cocktail";
import { useMemo } from "react";
import { createFuzzySearch } from "@/lib/fuzzy-search";
import { selectStock } from "@/store/cocktails/selectors";
import { selectRecipes } from "@/store/cocktails/slice";
import { useAppSelector } from "@/store/hooks";

export type CocktailTab = "canMake" | "missingOne" | "all";

const BELONGS: Record<CocktailTab, (missingCount: number) => boolean> = {
  canMake: (missingCount) => missingCount === 0,
  missingOne: (missingCount) => missingCount === 1,
  all: () => true,
};

/** The recipes of a tab, narrowed to those with `text` in their name or ingredients. */
export function useCocktailList(tab: CocktailTab, text = ""): Cocktail[] {
  const recipes = useAppSelector(selectRecipes);
  const stock = useAppSelector(selectStock);
  const search = useMemo(
    () => createFuzzySearch(recipes ?? [], searchableText),
    [recipes],
  );

  return useMemo(
    () =>
      search(text).filter((cocktail) =>
        BELONGS[tab](missingFor(cocktail, stock).length),
      ),
    [search, text, tab, stock],
  );
}

function searchableText({ name, ingredients }: Cocktail): string {
  return [name, ...ingredients.map((line) => searchTextOf(line.name))].join(
    " ",
  );
}
