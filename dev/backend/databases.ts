import { randomUUID } from "node:crypto";
import pg from "pg";

export const DEV_DATABASE_URL =
  "postgres://postgres:postgres@localhost:5432/copita_dev";

/** The address of another database on the server that DATABASE_URL names. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs a statement, such as CREATE DATABASE, that cannot run inside the database it is about. */
export async function runOnServer(
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(siblingDatabaseUrl("postgres"));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

const undropped = new Set<ScratchDatabase>();

/** A database of its own for one test file or benchmark, copied from `template`. */
export async function createScratchDatabase(
  template = "template0",
): Promise<ScratchDatabase> {
  const name = `copita_scratch_${randomUUID().slice(0, 8)}`;
  await runOnServer(
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
  const database = {
    name,
    url: siblingDatabaseUrl(name),
    async drop() {
      await runOnServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
      undropped.delete(database);
    },
  };
  undropped.add(database);
  return database;
}

/** Drops those that this process has made. */
export async function dropScratchDatabases(): Promise<void> {
  for (const database of undropped) await database.drop();
}
