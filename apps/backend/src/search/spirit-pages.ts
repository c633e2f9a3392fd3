import type { SpiritFilters } from "@copita/validators/catalog";
import { idSchema, textSchema } from "@copita/validators/fields";
import type { Page, PageQuery } from "@copita/validators/page";
import type { SpiritSummary } from "@copita/validators/spirit";
import {
  type Expression,
  expressionBuilder,
  type RawBuilder,
  type Selectable,
  type SqlBool,
  sql,
} from "kysely";
import { z } from "zod";
import { readCursor, toPage } from "@/controllers/paging";
import { SPIRIT_SUMMARY_COLUMNS } from "@/controllers/catalog/spirits.controller";
import { PLAN_EACH_TIME } from "@/schema/prepared-statements";
import type { Db, Tables } from "@/schema/tables";
import type { Readings } from "./readings";
import { BEST_KNOWN, BEST_RATED, type Rank } from "./spirit-order";
import { hasTerms } from "./tsquery";

const BEST_KNOWN_COUNT = 2500;

type SpiritRow = Selectable<Tables["spirits"]>;
type SpiritRows = RawBuilder<SpiritRow>;

const eb = expressionBuilder<{ spirits: SpiritRow }, "spirits">();

export const ACTIVE_SPIRITS: SpiritRows = sql`SELECT * FROM spirits WHERE status = 'active'`;

export function matchesOf({ lookup, widest }: Readings): SpiritRows {
  // IS TRUE keeps the second test away from the index.
  return sql`${ACTIVE_SPIRITS} AND ${hasTerms(lookup)} AND ${hasTerms(widest)} IS TRUE`;
}

/** The head of a search's results: any exact name, and the first `count` matches among the best-known bottles. */
export function topMatchesOf(
  { exactName, byName }: Readings,
  count: number,
): SpiritRows {
  const bestKnown = sql`
    SELECT *, ${BEST_KNOWN} AS rank FROM (${ACTIVE_SPIRITS}) AS spirits
    ORDER BY rank, "searchText", id LIMIT ${sql.lit(BEST_KNOWN_COUNT)}`;
  const firstMatches = sql`
    SELECT id FROM (${bestKnown}) AS spirits WHERE ${hasTerms(byName)}
    ORDER BY rank, "searchText", id LIMIT ${count}`;
  return sql`${ACTIVE_SPIRITS} AND (${hasTerms(exactName)} OR id = ANY(ARRAY(${firstMatches})))`;
}

/** One page of the `rows` that pass the filters, sorted by `ranks` and then by name. */
export async function readPageOfSpirits(
  db: Db,
  rows: SpiritRows,
  ranks: Rank[],
  { limit, cursor, ...filters }: SpiritFilters & PageQuery,
): Promise<Page<SpiritSummary>> {
  const order = sql.join([...ranks, sql.ref("searchText"), sql.ref("id")]);
  const conditions = conditionsFor(filters);
  let query = db
    .selectFrom(sql<SpiritRow>`(${rows})`.as("spirits"))
    .select([
      ...SPIRIT_SUMMARY_COLUMNS,
      "searchText",
      sql<number[]>`ARRAY[${sql.join(ranks)}]::float8[]`.as("ranks"),
    ])
    .orderBy(order)
    .limit(limit + 1);

  const last = cursor && readCursor(cursor, keySchemaFor(ranks));
  if (last)
    query = query.where(sql<SqlBool>`(${order}) > (${sql.join(last.flat())})`);

  // A common filter is best met by walking the list's order, and a rare one by its own index.
  if (conditions.length > 0)
    query = query.where(eb.and(conditions)).modifyEnd(PLAN_EACH_TIME);

  const page = toPage(await query.execute(), limit, (row) => [
    row.ranks,
    row.searchText,
    row.id,
  ]);
  return {
    ...page,
    items: page.items.map(({ ranks, searchText, ...spirit }) => spirit),
  };
}

function keySchemaFor(ranks: Rank[]): z.ZodType<[number[], string, string]> {
  return z.tuple([
    z.array(z.number()).length(ranks.length),
    textSchema(1000),
    idSchema,
  ]);
}

function conditionsFor({
  type,
  country,
  minAge,
  maxAge,
  minRating,
}: SpiritFilters): Expression<SqlBool>[] {
  const conditions = [];
  if (type) conditions.push(eb("type", "=", type));
  if (country) conditions.push(eb("country", "=", country));
  if (minAge) conditions.push(eb("ageYears", ">=", minAge));
  if (maxAge !== undefined) conditions.push(eb("ageYears", "<=", maxAge));
  if (minRating) conditions.push(eb(BEST_RATED, "<=", -minRating));
  return conditions;
}
