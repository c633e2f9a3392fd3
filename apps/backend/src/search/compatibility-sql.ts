import { MIN_REVIEWS_FOR_SCORE } from "@copita/common/compatibility";
import { AROMA_FAMILIES, type Aroma } from "@copita/validators/aroma";
import { type RawBuilder, sql } from "kysely";

type Vector = RawBuilder<number>[];

const COMMUNITY_AROMA: Vector = AROMA_FAMILIES.map((family) =>
  sql.ref(`spirits.${family}Aroma`),
);

/** `compatibilityScore` for a row of `spirits`, so that the database can rank by it. A test holds the two equal. */
export function compatibilitySql(taste: Aroma): RawBuilder<number | null> {
  const weights: Vector = AROMA_FAMILIES.map(
    (family) => sql`${taste[family] ?? 0}::float8`,
  );
  const lengths = sql`sqrt(${sumOfProducts(weights, weights)} * ${sumOfProducts(COMMUNITY_AROMA, COMMUNITY_AROMA)})`;

  // Not round(), which takes a half to the even number where JavaScript takes it up.
  return sql`(CASE WHEN spirits."ratingCount" >= ${sql.lit(MIN_REVIEWS_FOR_SCORE)} THEN
    floor(100 * ${sumOfProducts(weights, COMMUNITY_AROMA)} / nullif(${lengths}, 0) + 0.5)::integer
  END)`;
}

function sumOfProducts(left: Vector, right: Vector): RawBuilder<number> {
  const products = left.map((value, index) => sql`${value} * ${right[index]}`);
  return sql`(${sql.join(products, sql` + `)})`;
}
