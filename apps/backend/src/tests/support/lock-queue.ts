import { sql } from "kysely";
import { vi } from "vitest";
import type { Db, Tables } from "@/schema/tables";

/** Stages a race: holds every row of `table` until each call in turn waits for a lock, then lets them all go. */
export async function queuedBehind<Reply>(
  db: Db,
  table: keyof Tables,
  calls: (() => Promise<Reply>)[],
) {
  const replies: Promise<Reply>[] = [];
  await db.transaction().execute(async (trx) => {
    await sql`SELECT FROM ${sql.table(table)} FOR NO KEY UPDATE`.execute(trx);
    for (const call of calls) {
      replies.push(call());
      await vi.waitUntil(
        async () => (await countWaiting(db)) === replies.length,
        { timeout: 20_000 },
      );
    }
  });
  return Promise.all(replies);
}

async function countWaiting(db: Db) {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}
