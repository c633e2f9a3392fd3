import type { Image } from "paddleocr";
import { cutStrip } from "./cut-strip";
import type { OcrEngine } from "./ocr-engine";
import { type Point, pointOn, type Strip, stripAround, turned } from "./strip";

/** The detector's time grows with the pixels that it sees. This many show a label's main lines. */
const VIEW_PIXELS = 200_000;

/** The detector takes images whose sides are multiples of this. */
const SIDE_STEP_PX = 32;

/** Where lines of text lie in an area of the photo. */
export async function findLines(
  { detection }: OcrEngine,
  photo: Image,
  area: Strip,
): Promise<Strip[]> {
  const scale = Math.min(
    1,
    Math.sqrt(VIEW_PIXELS / (area.length * area.height)),
  );
  const view = cutStrip(photo, area, {
    width: inWholeSteps(area.length * scale),
    height: inWholeSteps(area.height * scale),
  });
  const inPhoto = ({ x, y }: Point): Point =>
    pointOn(
      area,
      (x / view.width - 0.5) * area.length,
      (y / view.height - 0.5) * area.height,
    );

  const boxes = await detection.run(view);
  return boxes.flatMap(({ points }) => {
    if (!points) return [];
    const strip = stripAround(
      points.map(inPhoto),
      angleBetween(inPhoto(points[0]), inPhoto(points[1])),
    );
    return strip.length >= strip.height ? strip : turned(strip, 1);
  });
}

function inWholeSteps(side: number): number {
  return Math.max(1, Math.round(side / SIDE_STEP_PX)) * SIDE_STEP_PX;
}

function angleBetween(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}
