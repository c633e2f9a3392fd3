import { extname } from "node:path";
import type { CatalogMatcher } from "./catalog-matcher";
import { startReaderPool } from "./reader-pool";
import type { Recognizer } from "./recognizer";

/** Far more than a full queue needs, so only a stuck worker reaches it. */
const TIME_LIMIT_MS = 20_000;

/** The worker lies beside this module: as source in development, as its own bundle in a build. */
const WORKER_FILE = new URL(
  `label-worker${extname(import.meta.url)}`,
  import.meta.url,
);

interface RecognizerOptions {
  matcher: CatalogMatcher;
  workers: number;
}

export interface LabelRecognizer extends Recognizer {
  close(): Promise<void>;
}

export async function startLabelRecognizer({
  matcher,
  workers,
}: RecognizerOptions): Promise<LabelRecognizer> {
  const pool = startReaderPool({
    workerFile: WORKER_FILE,
    workers,
    timeLimitMs: TIME_LIMIT_MS,
  });

  return {
    async recognize({ bytes }) {
      const { lines, barcode } = await pool.read(bytes);
      const matches = await matcher.matchLabel(lines);
      return { matches, barcode, tooLittleText: lines.length === 0 };
    },
    close: pool.close,
  };
}
