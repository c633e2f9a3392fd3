import { Piscina } from "piscina";
import { Refusal } from "@/errors";
import type { LabelReading } from "./label-reading";

/** A worker clears this many photos in a few seconds, which is as long as a member will wait. */
const PHOTOS_PER_WORKER = 8;
const RETRY_AFTER_SECONDS = 3;

interface PoolOptions {
  workerFile: URL;
  workers: number;
  timeLimitMs: number;
}

export interface ReaderPool {
  read(jpeg: Uint8Array): Promise<LabelReading>;
  close(): Promise<void>;
}

/** Reads photos in worker threads. Piscina replaces a worker that crashes or is cut off. */
export function startReaderPool({
  workerFile,
  workers,
  timeLimitMs,
}: PoolOptions): ReaderPool {
  const pool = new Piscina<Uint8Array, LabelReading>({
    filename: workerFile.href,
    execArgv: workerFile.pathname.endsWith(".ts") ? ["--import", "tsx"] : [],
    minThreads: workers,
    maxThreads: workers,
  });
  let photosInHand = 0;

  return {
    async read(jpeg) {
      if (photosInHand >= workers * PHOTOS_PER_WORKER) throw tooBusy();
      const signal = AbortSignal.timeout(timeLimitMs);
      photosInHand++;
      try {
        return await pool.run(jpeg, { signal });
      } catch (error) {
        throw signal.aborted ? tooSlow() : error;
      } finally {
        photosInHand--;
      }
    },
    close: () => pool.close(),
  };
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
