import { searchWords } from "@copita/common/search-words";
import type { Aroma } from "@copita/validators/aroma";
import type { SpiritQuery } from "@copita/validators/catalog";
import type { Page } from "@copita/validators/page";
import { SPIRIT_TYPES, type SpiritSummary } from "@copita/validators/spirit";
import { sql } from "kysely";
import type { Db } from "@/schema/tables";
import { findCorrections } from "@/search/corrections";
import { ranksFor } from "@/search/spirit-order";
import {
  ACTIVE_SPIRITS,
  readSpiritPage,
  spiritsWith,
  topMatchesOf,
} from "@/search/spirit-pages";
import {
  forgivingQuery,
  hasTerms,
  queryAsTyped,
  type TextQuery,
} from "@/search/text-query";
import { readUser } from "./users.controller";

const MAX_CORRECTED_WORDS = 8;
const LONGEST_BROAD_TEXT = 3;

type Results = Page<SpiritSummary>;
type Search = SpiritQuery & { taste: Aroma };

export async function listSpirits(
  db: Db,
  userId: string,
  query: SpiritQuery,
): Promise<Results> {
  const taste =
    query.sort === "match" ? (await readUser(db, userId)).taste : {};
  if (query.q === "")
    return readSpiritPage(
      db,
      ACTIVE_SPIRITS,
      ranksFor(query.sort, null, taste),
      query,
    );

  const words = searchWords(query.q);
  if (words.length === 0) return { items: [], nextCursor: null };
  return searchFor(db, words, { ...query, taste });
}

async function searchFor(
  db: Db,
  words: string[],
  search: Search,
): Promise<Results> {
  const typed = queryAsTyped(words);

  // When the best-known bottles alone fill the page, thousands of other matches need no sorting.
  if (search.sort === "popularity" && isBroad(words.join(" "))) {
    const ranks = ranksFor(search.sort, typed, search.taste);
    const top = await readSpiritPage(db, topMatchesOf(typed), ranks, search);
    if (top.nextCursor) return top;
  }

  const found = await readMatches(db, typed, search);
  // Words that only the filters rule out were not mistyped.
  if (found.items.length > 0 || (await countMatches(db, typed)) > 0)
    return found;

  const corrections = await Promise.all(
    words
      .slice(0, MAX_CORRECTED_WORDS)
      .map((word) => findCorrections(db, word)),
  );
  return readMatches(db, forgivingQuery(words, corrections), search);
}

function isBroad(text: string): boolean {
  return (
    text.length <= LONGEST_BROAD_TEXT ||
    SPIRIT_TYPES.some((type) => type === text)
  );
}

function readMatches(
  db: Db,
  text: TextQuery,
  search: Search,
): Promise<Results> {
  const ranks = ranksFor(search.sort, text, search.taste);
  return readSpiritPage(db, spiritsWith(text.byNameOrProducer), ranks, search);
}

async function countMatches(db: Db, text: TextQuery): Promise<number> {
  const { count } = await db
    .selectFrom("spirits")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("status", "=", sql.lit("active"))
    .where(hasTerms(text.byNameOrProducer))
    .executeTakeFirstOrThrow();
  return count;
}
