import type { Aroma } from "@copita/validators/aroma";
import type { SpiritSort } from "@copita/validators/catalog";
import { type RawBuilder, sql } from "kysely";
import { compatibilitySql } from "./compatibility-sql";
import type { Readings } from "./readings";
import { hasTerms } from "./tsquery";

/** A number to sort by. All of them ascend, so that one row comparison finds the next page. */
export type Rank = RawBuilder<number>;

// These are spelled as in the indexes that serve them.
export const BEST_KNOWN: Rank = sql`-popularity::float8`;
export const BEST_RATED: Rank = sql`-coalesce("ratingAvg", 0)`;
const MOST_REVIEWED: Rank = sql`-"ratingCount"::float8`;

/** What a list is sorted by, before the name. */
export function ranksFor(
  sort: SpiritSort,
  readings: Readings | null,
  taste: Aroma,
): Rank[] {
  switch (sort) {
    case "popularity":
      return readings ? [closestOf(readings), BEST_KNOWN] : [BEST_KNOWN];
    case "match":
      return [
        sql`-coalesce(${compatibilitySql(taste)}, -1)::float8`,
        BEST_KNOWN,
      ];
    case "rating":
      return [BEST_RATED, MOST_REVIEWED, BEST_KNOWN];
    case "name":
      return [];
  }
}

function closestOf({ exactName, byName, looser }: Readings): Rank {
  const cases = [exactName, byName, ...looser].map(
    (reading, index) => sql`WHEN ${hasTerms(reading)} THEN ${sql.lit(index)}`,
  );
  return sql`(CASE ${sql.join(cases, sql` `)} ELSE ${sql.lit(cases.length)} END)::float8`;
}
