import {
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  sql,
} from "kysely";
import pg from "pg";

// Each connection keeps what it prepares, so bulk writes, whose text differs every time, are left out.
const MAX_PARAMETERS = 40;
const MAX_STATEMENTS = 1000;

// "Cached plan must not change result type", after another instance has migrated.
const STALE_STATEMENT_CODE = "0A000";

const UNPREPARED_MARK = "/* planned each time */";

/** Ends a query whose best plan depends on its values. Prepared, it would soon get one plan for all of them. */
export const PLAN_EACH_TIME = sql.raw(UNPREPARED_MARK);

const names = new Map<string, string>();
let namesGiven = 0;

/** Names Kysely's statements, so that PostgreSQL parses and plans each once per connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => new PreparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}

class PreparingClient implements PostgresPoolClient {
  constructor(private readonly client: pg.PoolClient) {}

  query<Row>(
    text: string,
    values: readonly unknown[],
  ): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== "string") throw new Error("Cursors are not set up");

    return this.client
      .query({ name: nameOf(text, values), text, values: [...values] })
      .catch((error: unknown) => {
        if (
          error instanceof pg.DatabaseError &&
          error.code === STALE_STATEMENT_CODE
        )
          names.clear();
        throw error;
      });
  }

  release(destroy?: boolean): void {
    this.client.release(destroy);
  }
}

function nameOf(text: string, values: readonly unknown[]): string | undefined {
  // Text with no parameters may hold several statements, which cannot be prepared.
  if (values.length === 0 || values.length > MAX_PARAMETERS) return undefined;
  if (text.endsWith(UNPREPARED_MARK)) return undefined;

  if (!names.has(text) && names.size < MAX_STATEMENTS) {
    namesGiven += 1;
    names.set(text, `statement-${namesGiven}`);
  }
  return names.get(text);
}
