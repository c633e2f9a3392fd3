import { isLegible, type TextLine } from "../label-reading";
import { cornersOf, type Strip, stripAround, wholeOf } from "./strip";

/**
 * How far a label may reach past the text that was read, as shares of the photo's longer side.
 * A bottle is tall, so more of it lies above and below.
 */
const MARGINS = { beside: 0.1, aboveAndBelow: 0.22 };

/** With no text to go by, the bottle is taken to stand in this share of each side, in the middle. */
const MIDDLE_SHARE = 0.7;

/** The part of the photo that holds the label, lying the way that its main line reads. */
export function labelArea(
  lines: TextLine[],
  photo: { width: number; height: number },
): Strip {
  const legible = lines.filter(
    (line) => isLegible(line) && line.text.length > 2,
  );
  const [main] = legible.toSorted((a, b) => prominence(b) - prominence(a));
  if (!main) {
    return {
      ...wholeOf(photo),
      length: MIDDLE_SHARE * photo.width,
      height: MIDDLE_SHARE * photo.height,
    };
  }

  const side = Math.max(photo.width, photo.height);
  const corners = legible.flatMap((line) =>
    cornersOf({
      ...line,
      length: line.length + 2 * MARGINS.beside * side,
      height: line.height + 2 * MARGINS.aboveAndBelow * side,
    }),
  );
  const inside = corners.map(({ x, y }) => ({
    x: Math.max(0, Math.min(x, photo.width)),
    y: Math.max(0, Math.min(y, photo.height)),
  }));
  return stripAround(inside, main.angle);
}

/** Confidence weighs heavily, since it alone tells a line from the same line read upside down. */
function prominence({ text, height, confidence }: TextLine): number {
  return text.length * height * confidence ** 4;
}
