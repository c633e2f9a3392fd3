import { searchWords } from "@copita/common/search-words";
import type { Aroma } from "@copita/validators/aroma";
import type { SpiritQuery } from "@copita/validators/catalog";
import type { Page } from "@copita/validators/page";
import { SPIRIT_TYPES, type SpiritSummary } from "@copita/validators/spirit";
import { sql } from "kysely";
import type { Db } from "@/schema/tables";
import { readAsMistyped, readAsTyped, type Readings } from "@/search/readings";
import { ranksFor } from "@/search/spirit-order";
import {
  ACTIVE_SPIRITS,
  matchesOf,
  readPageOfSpirits,
  topMatchesOf,
} from "@/search/spirit-pages";
import { hasTerms, startOf } from "@/search/tsquery";
import { readUser } from "@/controllers/accounts/users.controller";

// So few letters begin thousands of names.
const LONGEST_BROAD_TEXT = 3;
// Each word that is corrected costs two queries.
const MAX_CORRECTED_WORDS = 8;
const MOST_CHANCE_MATCHES = 3;
const WELL_KNOWN_POPULARITY = 60;

type Results = Page<SpiritSummary>;
type Search = SpiritQuery & { taste: Aroma };

export async function listSpirits(
  db: Db,
  userId: string,
  query: SpiritQuery,
): Promise<Results> {
  const taste =
    query.sort === "match" ? (await readUser(db, userId)).taste : {};
  if (query.q === "") {
    const ranks = ranksFor(query.sort, null, taste);
    return readPageOfSpirits(db, ACTIVE_SPIRITS, ranks, query);
  }

  const words = searchWords(query.q);
  if (words.length === 0) return { items: [], nextCursor: null };
  return searchFor(db, words, { ...query, taste });
}

/** Looks wider at each step. All steps rank a row alike, so a cursor from one holds for the next. */
async function searchFor(
  db: Db,
  words: string[],
  search: Search,
): Promise<Results> {
  const typed = readAsTyped(words);

  // When the best-known bottles alone fill the page, thousands of other matches need no sorting.
  if (search.sort === "popularity" && isBroad(words.join(" "))) {
    const ranks = ranksFor(search.sort, typed, search.taste);
    const rows = topMatchesOf(typed, search.limit + 1);
    const top = await readPageOfSpirits(db, rows, ranks, search);
    if (top.nextCursor) return top;
  }

  const found = await readMatches(db, typed, search);
  if (
    found.items.length > MOST_CHANCE_MATCHES ||
    words.length > MAX_CORRECTED_WORDS
  )
    return found;
  if (await seemsSpelledRight(db, typed)) return found;

  return readMatches(db, await readAsMistyped(db, words), search);
}

function isBroad(text: string): boolean {
  return (
    text.length <= LONGEST_BROAD_TEXT ||
    SPIRIT_TYPES.some((type) => type === text)
  );
}

function readMatches(
  db: Db,
  readings: Readings,
  search: Search,
): Promise<Results> {
  const ranks = ranksFor(search.sort, readings, search.taste);
  return readPageOfSpirits(db, matchesOf(readings), ranks, search);
}

/**
 * A mistake can match a few obscure bottles by chance, as "bullet bourbon" does.
 * This asks the whole catalog, since words that only a filter rules out are no mistake.
 */
async function seemsSpelledRight(db: Db, typed: Readings): Promise<boolean> {
  const beginsName = hasTerms(startOf(typed.exactName));
  const { rows } = await sql`
    SELECT FROM (${matchesOf(typed)}) AS spirits
    HAVING count(*) > ${MOST_CHANCE_MATCHES}
      OR bool_or(popularity >= ${WELL_KNOWN_POPULARITY} OR ${beginsName})
  `.execute(db);
  return rows.length > 0;
}
