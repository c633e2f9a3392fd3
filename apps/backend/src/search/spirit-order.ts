import type { Aroma } from "@copita/validators/aroma";
import type { SpiritSort } from "@copita/validators/catalog";
import { type RawBuilder, sql } from "kysely";
import { compatibilitySql } from "./compatibility-sql";
import { hasTerms, type TextQuery } from "./text-query";

/** A number to sort by. All of them ascend, so that one row comparison finds the next page. */
export type Rank = RawBuilder<number>;

// These are spelled as in the indexes that serve them.
export const BEST_KNOWN: Rank = sql`-popularity::float8`;
const BEST_RATED: Rank = sql`-coalesce("ratingAvg", 0)`;
const MOST_REVIEWED: Rank = sql`-"ratingCount"::float8`;

/** What a list is sorted by, before the name. */
export function ranksFor(
  sort: SpiritSort,
  text: TextQuery | null,
  taste: Aroma,
): Rank[] {
  switch (sort) {
    case "popularity":
      return text ? [closenessTo(text), BEST_KNOWN] : [BEST_KNOWN];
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

function closenessTo({ exactName, byName }: TextQuery): Rank {
  return sql`(CASE WHEN ${hasTerms(exactName)} THEN 0 WHEN ${hasTerms(byName)} THEN 1 ELSE 2 END)::float8`;
}
