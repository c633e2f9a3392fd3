import type { Category, Origin } from "@copita/validators/catalog";
import type { List } from "@copita/validators/page";
import { SPIRIT_TYPES } from "@copita/validators/spirit";
import { type NotNull, sql } from "kysely";
import type { Db } from "@/schema/tables";

/** Keeps the counts until any instance changes the catalog, so they are never out of date. */
export function createCategoryLister(db: Db): () => Promise<List<Category>> {
  let kept: { revision: number; items: Category[] } | undefined;

  return async () => {
    const { revision } = await db
      .selectFrom("catalogRevision")
      .select("revision")
      .executeTakeFirstOrThrow();
    if (kept?.revision !== revision)
      kept = { revision, items: await countCategories(db) };
    return { items: kept.items };
  };
}

/** The countries that the catalog has, those with the most spirits first. */
export async function listOrigins(db: Db): Promise<List<Origin>> {
  const items = await db
    .selectFrom("spirits")
    .select((eb) => ["country", eb.fn.countAll<number>().as("count")])
    .where("status", "=", sql.lit("active"))
    .where("country", "is not", null)
    .$narrowType<{ country: NotNull }>()
    .groupBy("country")
    .orderBy("count", "desc")
    .orderBy("country")
    .execute();
  return { items };
}

async function countCategories(db: Db): Promise<Category[]> {
  const counted = await db
    .selectFrom("spirits")
    .select((eb) => ["type", eb.fn.countAll<number>().as("count")])
    .where("status", "=", sql.lit("active"))
    .groupBy("type")
    .execute();
  return SPIRIT_TYPES.map(
    (type) =>
      counted.find((category) => category.type === type) ?? { type, count: 0 },
  );
}
