import type { Image } from "paddleocr";
import type { TextLine } from "../label-reading";
import { findLines } from "./find-lines";
import { labelArea } from "./label-area";
import type { OcrEngine } from "./ocr-engine";
import { isClear, readLines } from "./read-lines";
import { isSamePlace, type Strip, turned, wholeOf } from "./strip";

interface Look {
  area: Strip;
  /** What earlier looks have read. */
  known: TextLine[];
  /** How much text to read, in line heights. Each holds about two letters. */
  textLength: number;
  /** Widening the letters costs time, and saves narrow ones from being skipped. */
  widening: number;
}

/** Enough for the brand, the expression and the kind, which are the largest text. */
const GLANCE = { textLength: 22, widening: 1 };

/** Reading more than this adds only small print. */
const CLOSER_LOOK = { textLength: 32, widening: 1.2 };

/** A line that was read this surely is not worth reading again. */
const SETTLED_CONFIDENCE = 0.93;

/** The detector misses much of a label that lies on its side, so fewer lines than this suggest one. */
const MIN_CLEAR_LINES = 2;

/** The largest text anywhere in the photo. */
export function glanceAtText(
  engine: OcrEngine,
  photo: Image,
): Promise<TextLine[]> {
  return takeLook(engine, photo, {
    ...GLANCE,
    area: wholeOf(photo),
    known: [],
  });
}

/** The glance's lines, and what else shows when the label fills the view. */
export async function lookCloserAtText(
  engine: OcrEngine,
  photo: Image,
  glance: TextLine[],
): Promise<TextLine[]> {
  const area = labelArea(glance, photo);
  const lines = await takeLook(engine, photo, {
    ...CLOSER_LOOK,
    area,
    known: glance,
  });
  if (lines.filter(isClear).length >= MIN_CLEAR_LINES) return lines;
  return takeLook(engine, photo, {
    ...CLOSER_LOOK,
    area: turned(area, 1),
    known: lines,
  });
}

async function takeLook(
  engine: OcrEngine,
  photo: Image,
  look: Look,
): Promise<TextLine[]> {
  const strips = await findLines(engine, photo, look.area);
  const settled = look.known.filter(
    ({ confidence }) => confidence >= SETTLED_CONFIDENCE,
  );
  const unread = strips.filter(
    (strip) => !settled.some((line) => isSamePlace(line, strip)),
  );
  return readLines(engine, photo, tallest(unread, look.textLength), look);
}

function tallest(strips: Strip[], textLength: number): Strip[] {
  const chosen: Strip[] = [];
  let lengthLeft = textLength;
  for (const strip of strips.toSorted((a, b) => b.height - a.height)) {
    if (lengthLeft <= 0) break;
    chosen.push(strip);
    lengthLeft -= strip.length / strip.height;
  }
  return chosen;
}
