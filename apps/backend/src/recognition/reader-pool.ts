import { Piscina } from "piscina";
import { Refusal } from "@/errors";
import type { ReadLabel } from "./label-reading";

/** A worker clears this many in a few seconds, which is as long as a member will wait. */
export const SCANS_PER_WORKER = 8;
const RETRY_AFTER_SECONDS = 3;

/** Workers yield a busy core to other requests. Only Linux is asked: macOS would slow the whole server. */
const WORKER_NICENESS = process.platform === "linux" ? 5 : 0;

interface PoolOptions {
  workerFile: URL;
  workers: number;
  /** When the member is told to try again. */
  timeLimitMs: number;
  /**
   * When the scan's worker is ended and replaced. Keep it far beyond any scan that is merely
   * slow: onnxruntime aborts the whole process if its thread is ended in mid-inference.
   */
  stuckAfterMs: number;
}

interface ReaderPool {
  /** Runs one scan, which may read several times. It is refused at once if the pool is full. */
  admit<Result>(scan: (read: ReadLabel) => Promise<Result>): Promise<Result>;
  /** Lets the photos in hand be read first. */
  close(): Promise<void>;
}

/** Reads photos in worker threads, because inference would block the server's own. */
export function startReaderPool({
  workerFile,
  workers,
  timeLimitMs,
  stuckAfterMs,
}: PoolOptions): ReaderPool {
  const pool = new Piscina({
    filename: workerFile.href,
    execArgv: workerFile.pathname.endsWith(".ts") ? ["--import", "tsx"] : [],
    minThreads: workers,
    maxThreads: workers,
    niceIncrement: WORKER_NICENESS,
    stricterFIFO: true,
  });
  // Piscina replaces a worker that crashes. If it was idle, the pool also emits "error",
  // and unheard that ends the process.
  pool.on("error", () => {});
  let scansInHand = 0;

  return {
    async admit(scan) {
      // Piscina's own maxQueue does not count tasks that have a signal.
      if (scansInHand >= workers * SCANS_PER_WORKER) throw tooBusy();
      scansInHand++;

      const signal = AbortSignal.timeout(stuckAfterMs);
      const result = scan((task) => pool.run(task, { signal })).finally(
        () => scansInHand--,
      );
      return withinLimit(result, timeLimitMs);
    },
    close: () => pool.close(),
  };
}

function withinLimit<Result>(
  result: Promise<Result>,
  limitMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(tooSlow()), limitMs);
    result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function tooBusy(): Refusal {
  return new Refusal(
    503,
    "scanner_busy",
    "The scanner is busy. Try again in a moment.",
    RETRY_AFTER_SECONDS,
  );
}

function tooSlow(): Refusal {
  return new Refusal(
    503,
    "scan_timed_out",
    "Reading that label took too long. Try again.",
    RETRY_AFTER_SECONDS,
  );
}
