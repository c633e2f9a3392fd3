import pg from "pg";
import { destination, type Logger, pino } from "pino";

// The SQLSTATE class of errors whose message quotes the value at fault.
const DATA_EXCEPTION_CLASS = "22";

/** JSON lines on standard output, written in batches so that a request never waits for its line. */
export function createLogger(level: string): Logger {
  return pino(
    { level },
    destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
  );
}

/** The stack alone, because pg puts the offending row's values in an error's other fields. */
export function loggableStack(error: unknown): string | undefined {
  if (
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return error.stack?.replace(error.message, `SQLSTATE ${error.code}`);
  }
  return error instanceof Error ? error.stack : undefined;
}
