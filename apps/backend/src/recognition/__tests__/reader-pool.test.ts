import { expect, onTestFinished, test } from "vitest";
import { SCANS_PER_WORKER, startReaderPool } from "../reader-pool";

const BLANK = { lines: [], barcode: null };

function startScanner({ timeLimitMs = 30_000, stuckAfterMs = 30_000 } = {}) {
  const workerFile = new URL("unreliable-worker.ts", import.meta.url);
  const pool = startReaderPool({
    workerFile,
    workers: 1,
    timeLimitMs,
    stuckAfterMs,
  });
  onTestFinished(pool.close);
  return (order: "read" | "crash" | "hang") =>
    pool.admit((read) => read({ jpeg: Buffer.from(order) }));
}

test("a full pool refuses one more scan, and says when to try again", async () => {
  const scan = startScanner();
  const admitted = Array.from({ length: SCANS_PER_WORKER }, () => scan("read"));

  await expect(scan("read")).rejects.toMatchObject({
    status: 503,
    reason: "scanner_busy",
    retryAfterSeconds: 3,
  });
  await Promise.all(admitted);
});

test("a pool that was full takes scans again", async () => {
  const scan = startScanner();
  await Promise.allSettled(
    Array.from({ length: 2 * SCANS_PER_WORKER }, () => scan("read")),
  );

  expect(await scan("read")).toEqual(BLANK);
});

test("a crash fails its own scan and not the one waiting behind it", async () => {
  const scan = startScanner();

  const outcomes = await Promise.allSettled([scan("crash"), scan("read")]);

  expect(outcomes.map(({ status }) => status)).toEqual([
    "rejected",
    "fulfilled",
  ]);
});

test("a scan that hangs ends with a message", async () => {
  await expect(
    startScanner({ timeLimitMs: 10, stuckAfterMs: 500 })("hang"),
  ).rejects.toMatchObject({
    status: 503,
    message: "Reading that label took too long. Try again.",
  });
});

test("a worker that hangs is replaced", async () => {
  const scan = startScanner({ stuckAfterMs: 1000 });
  const readsSoon = () =>
    expect.poll(() => scan("read"), { timeout: 25_000 }).toEqual(BLANK);
  await readsSoon();

  await expect(scan("hang")).rejects.toThrow();

  await readsSoon();
});
