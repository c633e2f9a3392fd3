import { extname } from "node:path";
import sharp from "sharp";
import type { CatalogMatcher } from "./catalog-matcher";
import {
  isLegible,
  type LabelReading,
  letterCount,
  type ReadLabel,
} from "./label-reading";
import { sum } from "./matching/sum";
import { startReaderPool } from "./reader-pool";
import type { Recognition, Recognizer } from "./recognizer";

/** Several times what the last scan in a full pool needs. */
const TIME_LIMIT_MS = 20_000;
const STUCK_AFTER_MS = 120_000;

/** More than it takes to open a page, since a glance skips the smaller words that set a sibling apart. */
const SURE_AT_A_GLANCE = 0.9;

/** About a brand and a kind of spirit. With fewer, a better photo is likely to help. */
const ENOUGH_LETTERS = 12;

/** It lies beside this module: as source in development, and as its own bundle in a build. */
const WORKER_FILE = new URL(
  `label-worker${extname(import.meta.url)}`,
  import.meta.url,
);

interface RecognizerOptions {
  matcher: CatalogMatcher;
  workers: number;
}

interface LabelRecognizer extends Recognizer {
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
    stuckAfterMs: STUCK_AFTER_MS,
  });
  const scan = (jpeg: Buffer): Promise<Recognition> =>
    pool.admit((read) => recognize(matcher, read, jpeg));

  // Loads the catalog and the models, so that no member waits for them and a broken install fails now.
  await matcher.matchLabel([]);
  await scan(await blankPhoto());
  return { recognize: ({ bytes }) => scan(bytes), close: pool.close };
}

/** A closer look doubles the cost, so it is taken only when a glance leaves doubt. */
async function recognize(
  matcher: CatalogMatcher,
  read: ReadLabel,
  jpeg: Buffer,
): Promise<Recognition> {
  const glance = await read({ jpeg });
  const atAGlance = await interpret(matcher, glance);
  const [best] = atAGlance.matches;
  if (best && best.confidence >= SURE_AT_A_GLANCE) return atAGlance;
  return interpret(matcher, await read({ jpeg, glance }));
}

async function interpret(
  matcher: CatalogMatcher,
  { lines, barcode }: LabelReading,
): Promise<Recognition> {
  const matches = await matcher.matchLabel(lines);
  const letters = sum(lines.filter(isLegible).map(letterCount));
  return {
    matches,
    barcode,
    tooLittleText: matches.length === 0 && letters < ENOUGH_LETTERS,
  };
}

function blankPhoto(): Promise<Buffer> {
  return sharp({
    create: { width: 32, height: 32, channels: 3, background: "white" },
  })
    .jpeg()
    .toBuffer();
}
