import pg from "pg";
import { destination, type Logger, pino } from "pino";

/** JSON lines on standard output, written in batches so that a request never waits for its line. */
export function createLogger(level: string): Logger {
  return pino(
    { level },
    destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
  );
}

/** The stack alone: an error's other fields, and what PostgreSQL quotes in its message, can hold a member's data. */
export function loggableStack(error: Error): string | undefined {
  const quotesInput =
    error instanceof pg.DatabaseError && error.code?.startsWith("22");
  return quotesInput
    ? error.stack?.replace(error.message, `invalid data (${error.code})`)
    : error.stack;
}
