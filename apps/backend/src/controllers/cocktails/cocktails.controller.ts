import { isIngredient } from "@copita/common/cocktails/ingredients";
import type { Cocktail, PantryChange } from "@copita/validators/cocktail";
import type { List } from "@copita/validators/page";
import { notFound } from "@/errors";
import type { Db } from "@/schema/tables";

export async function listCocktails(db: Db): Promise<List<Cocktail>> {
  return {
    items: await db.selectFrom("cocktails").selectAll().orderBy("id").execute(),
  };
}

export async function listPantry(
  db: Db,
  userId: string,
): Promise<List<string>> {
  const rows = await db
    .selectFrom("pantryItems")
    .select("ingredient")
    .where("userId", "=", userId)
    .orderBy("ingredient")
    .execute();
  return { items: rows.map(({ ingredient }) => ingredient) };
}

/** One ingredient at a time, so that changes from two phones both stay. */
export async function changePantry(
  db: Db,
  userId: string,
  { ingredient, isStocked }: PantryChange,
): Promise<void> {
  if (!isIngredient(ingredient)) throw notFound("ingredient");

  if (isStocked) {
    await db
      .insertInto("pantryItems")
      .values({ userId, ingredient })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await db
      .deleteFrom("pantryItems")
      .where("userId", "=", userId)
      .where("ingredient", "=", ingredient)
      .execute();
  }
}
