import type { Cocktail, RecipeLine } from "@copita/validators/cocktail";
import type { JSONColumnType } from "kysely";

export interface CocktailTables {
  cocktails: Omit<Cocktail, "ingredients"> & {
    ingredients: JSONColumnType<RecipeLine[]>;
  };
  pantryItems: { userId: string; ingredient: string };
}
