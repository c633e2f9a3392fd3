import type { Db } from "@/schema/tables";
import { parseRecipes } from "./parse-recipes";
import { AGAVE } from "./recipes/agave";
import { BRANDY } from "./recipes/brandy";
import { GIN } from "./recipes/gin";
import { LIQUEURS_AND_WINE } from "./recipes/liqueurs-and-wine";
import { RUM } from "./recipes/rum";
import { VODKA } from "./recipes/vodka";
import { WHISKY } from "./recipes/whisky";

export const COCKTAILS = [
  AGAVE,
  BRANDY,
  GIN,
  LIQUEURS_AND_WINE,
  RUM,
  VODKA,
  WHISKY,
].flatMap(parseRecipes);

/** Makes the table match this release's recipes. */
export async function seedCocktails(db: Db): Promise<void> {
  await db
    .insertInto("cocktails")
    .values(
      COCKTAILS.map((cocktail) => ({
        ...cocktail,
        ingredients: JSON.stringify(cocktail.ingredients),
      })),
    )
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(({ ref }) => ({
        name: ref("excluded.name"),
        glass: ref("excluded.glass"),
        tint: ref("excluded.tint"),
        garnish: ref("excluded.garnish"),
        ingredients: ref("excluded.ingredients"),
        steps: ref("excluded.steps"),
      })),
    )
    .execute();

  const ids = COCKTAILS.map(({ id }) => id);
  await db.deleteFrom("cocktails").where("id", "not in", ids).execute();
}
