import { sql } from "kysely";
import { applyMigrations } from "@/migrations";
import { connect } from "@/schema/connection";
import type { Db } from "@/schema/tables";
import { seedReferenceData } from "@/seeds";
import {
  createScratchDatabase,
  type ScratchDatabase,
} from "../../../../../dev/backend/databases";

/** Migrated, with the reference data and no spirits or members. */
export async function createSeededDatabase() {
  const database = await createScratchDatabase();
  const { db, close } = connect(database.url);
  try {
    await applyMigrations(db);
    await seedReferenceData(db);
  } finally {
    await close();
  }
  return database;
}

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

export async function openTestDatabase(database: ScratchDatabase) {
  const { db, pool, close } = connect(database.url);
  const tables = await emptyTablesOf(db);
  // As one statement, because foreign keys are then checked only at its end.
  const deletions = tables.map(
    (table) =>
      sql`${sql.id(`${table}Gone`)} AS (DELETE FROM ${sql.table(table)})`,
  );

  return {
    name: database.name,
    url: database.url,
    db,
    pool,
    /** Removes everything that a test added. */
    clear: () => sql`WITH ${sql.join(deletions)} SELECT`.execute(db),
    async drop() {
      await close();
      await database.drop();
    },
  };
}

async function emptyTablesOf(db: Db) {
  const empty = [];
  for (const { name, schema, isView } of await db.introspection.getTables()) {
    if (schema !== "public" || isView) continue;
    const { rows } =
      await sql`SELECT 1 FROM ${sql.table(name)} LIMIT 1`.execute(db);
    if (rows.length === 0) empty.push(name);
  }
  return empty;
}
