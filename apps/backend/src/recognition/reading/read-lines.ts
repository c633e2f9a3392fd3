import type { Image } from "paddleocr";
import { letterCount, type TextLine } from "../label-reading";
import { cutStrip } from "./cut-strip";
import { LINE_HEIGHT_PX, type OcrEngine } from "./ocr-engine";
import { type Strip, turned, turnedTowards } from "./strip";

/** The detector often clips a line's first or last letter. In line heights, for both ends together. */
const END_MARGIN = 0.5;

/** A shorter strip, such as "12", could be read along either side. */
const MIN_LINE_PROPORTIONS = 1.5;

/** Text that is upside down still reads as letters, but seldom as this many with this confidence. */
const CLEAR_LINE = { letters: 5, confidence: 0.84 };

export function isClear(line: TextLine): boolean {
  return (
    line.confidence >= CLEAR_LINE.confidence &&
    letterCount(line) >= CLEAR_LINE.letters
  );
}

/** Reads the strips, and adds them to the lines that are known. */
export async function readLines(
  engine: OcrEngine,
  photo: Image,
  strips: Strip[],
  { known, widening }: { known: TextLine[]; widening: number },
): Promise<TextLine[]> {
  const lines = [...known];
  // Long lines come first, since they show which way up the short ones are.
  const shortStrips = strips.filter((strip) => !isLong(strip));
  for (const strip of [...strips.filter(isLong), ...shortStrips]) {
    for (const direction of directionsToTry(strip, lines.filter(isClear))) {
      const line = await readLine(engine, photo, direction, widening);
      lines.push(line);
      if (isClear(line)) break;
    }
  }
  return lines;
}

function isLong({ length, height }: Strip): boolean {
  return length >= MIN_LINE_PROPORTIONS * height;
}

/** A strip runs the same way as a clear line beside it. Until there is one, it could run either way. */
function directionsToTry(strip: Strip, clearLines: TextLine[]): Strip[] {
  const alignedWith = ({ angle }: { angle: number }): Strip =>
    turnedTowards(strip, angle);
  if (!isLong(strip)) return [alignedWith(clearLines[0] ?? { angle: 0 })];

  const parallel = clearLines.map(alignedWith).find(isLong);
  return parallel ? [parallel] : [strip, turned(strip, 2)];
}

async function readLine(
  { recognition }: OcrEngine,
  photo: Image,
  strip: Strip,
  widening: number,
): Promise<TextLine> {
  const length = strip.length + END_MARGIN * strip.height;
  const size = {
    width: Math.round((widening * LINE_HEIGHT_PX * length) / strip.height),
    height: LINE_HEIGHT_PX,
  };
  const cut = cutStrip(photo, { ...strip, length }, size);

  const [result] = await recognition.run(cut, [{ x: 0, y: 0, ...size }]);
  return {
    ...strip,
    text: result?.text ?? "",
    confidence: result?.confidence ?? 0,
  };
}
