import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { withPreparedStatements } from "./prepared-statements";
import type { Db, Tables } from "./tables";

const { builtins, getTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(
  builtins.TIMESTAMPTZ,
);

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
// A day has no time zone, which a Date would give it.
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) =>
  parseTimestamp(text).toISOString(),
);

export interface Connection {
  db: Db;
  /** For libraries that take a pool. */
  pool: pg.Pool;
  close(): Promise<void>;
}

export function connect(databaseUrl: string): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Compiling a query takes longer than any of ours runs.
    options: "-c jit=off",
    types,
  });

  // A dropped connection rejects its query and leaves the pool. It also emits
  // "error", on the pool if idle and on the client if not, and unheard that ends the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
  });
  return { db, pool, close: () => pool.end() };
}
