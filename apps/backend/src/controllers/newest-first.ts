import { idSchema } from "@copita/validators/fields";
import type { Page, PageQuery } from "@copita/validators/page";
import { type SelectQueryBuilder, type SqlBool, sql } from "kysely";
import { z } from "zod";
import { readCursor, toPage } from "./paging";

const keySchema = z.tuple([
  z.string().pipe(z.coerce.date<string>().min(new Date(0))),
  idSchema,
]);

interface Dated {
  id: string;
  createdAt: string;
}

/** Reads one page of `query`, ordered by when the rows of `table` were made. */
export async function readNewestFirst<
  Schema,
  Table extends keyof Schema & string,
  Row extends Dated,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: NoInfer<Table>,
  page: PageQuery,
): Promise<Page<Row>> {
  const rows = await newestFirst(query, table, page).execute();
  return toNewestFirstPage<Row>(rows, page);
}

/** For a page that is read as part of a larger query. Its rows then go to `toNewestFirstPage`. */
export function newestFirst<Schema, Table extends keyof Schema & string, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: NoInfer<Table>,
  { limit, cursor }: PageQuery,
): SelectQueryBuilder<Schema, Table, Row> {
  const createdAt = sql.id(table, "createdAt");
  const id = sql.id(table, "id");
  const ordered = query
    .orderBy(createdAt, "desc")
    .orderBy(id, "desc")
    .limit(limit + 1);

  const lastSeen = readCursor(cursor, keySchema);
  if (!lastSeen) return ordered;
  return ordered.where(
    sql<SqlBool>`(${createdAt}, ${id}) < (${sql.join(lastSeen)})`,
  );
}

export function toNewestFirstPage<Row extends Dated>(
  rows: Row[],
  { limit }: PageQuery,
): Page<Row> {
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
