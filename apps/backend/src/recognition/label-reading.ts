import type { Strip } from "./reading/strip";

/** Below this, a line is mostly a crest or a border that was taken for letters. */
const MIN_LEGIBLE_CONFIDENCE = 0.6;

export interface TextLine extends Strip {
  text: string;
  /** How sure the engine is of the letters, from 0 to 1. */
  confidence: number;
}

/** What a worker finds in a photo, before the catalog is consulted. */
export interface LabelReading {
  lines: TextLine[];
  /** As 14 digits. */
  barcode: string | null;
}

interface ReadingTask {
  jpeg: Uint8Array;
  /** What a first glance found. With it, the worker takes a closer look and adds to it. */
  glance?: LabelReading;
}

export type ReadLabel = (task: ReadingTask) => Promise<LabelReading>;

export function isLegible({ text, confidence }: TextLine): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE && /[a-z\d]/i.test(text);
}

export function letterCount({ text }: TextLine): number {
  return text.replace(/[^a-z]/gi, "").length;
}
