import pg from "pg";
import { runOnServer } from "./databases";

/** Creates the database if it is missing. Where that cannot be done, says why and ends the process. */
export async function requireDatabase(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  try {
    await createIfMissing(decodeURIComponent(pathname.slice(1)));
  } catch (error) {
    console.error(
      error instanceof pg.DatabaseError
        ? `PostgreSQL at ${host} refused: ${error.message}.`
        : `No PostgreSQL server answers at ${host}.`,
    );
    console.error(
      "Start one (`docker compose up -d` will do), or put your server's address in .env as DATABASE_URL.",
    );
    process.exit(1);
  }
}

async function createIfMissing(name: string): Promise<void> {
  const { rowCount } = await runOnServer(
    "SELECT FROM pg_database WHERE datname = $1",
    [name],
  );
  if (rowCount) return;

  await runOnServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  console.log(`Created the database ${name}`);
}
