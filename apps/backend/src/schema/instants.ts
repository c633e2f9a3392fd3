import { type RawBuilder, sql } from "kysely";

/** An instant spelled as in every other reply. Within JSON, PostgreSQL would use its own time zone. */
export function isoTextOf(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Where daily limits start afresh. */
export function startOfUtcDay(now: Date): RawBuilder<string> {
  return sql`date_trunc('day', ${now}::timestamptz, 'UTC')`;
}
