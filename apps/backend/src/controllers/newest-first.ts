import { idSchema } from "@copita/validators/fields";
import type { Page, PageQuery } from "@copita/validators/page";
import { type SelectQueryBuilder, type SqlBool, sql } from "kysely";
import { z } from "zod";
import { readCursor, toPage } from "./paging";

const keySchema = z.tuple([
  z.string().pipe(z.coerce.date<string>().min(new Date(0))),
  idSchema,
]);

/** Reads one page of `query`, ordered by when the rows of `table` were made. */
export async function readNewestFirst<
  Schema,
  Table extends keyof Schema & string,
  Row extends { id: string; createdAt: string },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: NoInfer<Table>,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const createdAt = sql.id(table, "createdAt");
  const id = sql.id(table, "id");
  const lastSeen = readCursor(cursor, keySchema);
  const unseen = lastSeen
    ? query.where(sql<SqlBool>`(${createdAt}, ${id}) < (${sql.join(lastSeen)})`)
    : query;

  const rows = await unseen
    .orderBy(createdAt, "desc")
    .orderBy(id, "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
