import type { ColumnType } from "kysely";

/** Read as an ISO string, ready for a reply. */
export type Instant = ColumnType<string, Date | string, Date | string>;

export type InstantDefaultingToNow = ColumnType<
  string,
  Date | string | undefined,
  Date | string
>;
