import { extname } from "node:path";
import type { ReadingOptions } from "@copita/validators/cellar-import";
import { Piscina } from "piscina";
import { Refusal } from "@/errors";
import { tooLarge } from "./refusals";
import type { Outcome, Spreadsheet, Task } from "./spreadsheet-worker";

const TIME_LIMIT_MS = 30_000;
const RETRY_AFTER_SECONDS = 10;

// ".ts" when run from source, and ".js" once built.
const EXTENSION = extname(import.meta.url);

// A thread of its own, because parsing cannot pause for other requests, and because a small
// workbook with one cell in its far corner unfolds into gigabytes. It ends when it is idle.
const pool = new Piscina<Task, Outcome>({
  filename: new URL(`spreadsheet-worker${EXTENSION}`, import.meta.url).href,
  execArgv: EXTENSION === ".ts" ? ["--import", "tsx"] : [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});
// Piscina replaces a worker that crashes. If it was idle, the pool also emits "error",
// and unheard that ends the process.
pool.on("error", () => {});

export async function openSpreadsheet(
  file: File,
  options: ReadingOptions,
): Promise<Spreadsheet> {
  const outcome = await run({ ...options, content: await file.arrayBuffer() });
  if ("reason" in outcome)
    throw new Refusal(outcome.status, outcome.reason, outcome.message);
  return outcome;
}

async function run(task: Task): Promise<Outcome> {
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  try {
    return await pool.run(task, { signal });
  } catch (error) {
    if (signal.aborted) throw tooSlow();
    throw isOutOfMemory(error) ? tooLarge() : error;
  }
}

function isOutOfMemory(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_WORKER_OUT_OF_MEMORY"
  );
}

function tooSlow(): Refusal {
  return new Refusal(
    503,
    "reading_timed_out",
    "Reading that file took too long. Try again in a moment.",
    RETRY_AFTER_SECONDS,
  );
}
