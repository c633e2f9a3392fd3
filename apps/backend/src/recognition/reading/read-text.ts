import { type Box, Image } from "paddleocr";
import sharp from "sharp";
import type { TextLine } from "../label-reading";
import type { OcrEngine } from "./ocr-engine";

interface Point {
  x: number;
  y: number;
}

const DETECTION_SIDE_PX = 800;
const MAX_LINES = 20;

export async function readText(
  engine: OcrEngine,
  jpeg: Uint8Array,
): Promise<TextLine[]> {
  const { data, info } = await sharp(jpeg)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const photo = new Image(info.width, info.height, info.channels, data);
  const boxes = await engine.detection.run(photo, {
    maxSideLength: DETECTION_SIDE_PX,
  });
  const tallest = boxes
    .toSorted((a, b) => heightOf(b) - heightOf(a))
    .slice(0, MAX_LINES);
  const results = await engine.recognition.run(photo, tallest);
  return results.map(({ text, confidence, box }) => ({
    text,
    confidence,
    height: heightOf(box),
  }));
}

function heightOf({ points, height }: Box): number {
  if (!points) return height;
  return Math.min(
    distance(points[0], points[1]),
    distance(points[0], points[3]),
  );
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
