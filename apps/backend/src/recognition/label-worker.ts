import { Image } from "paddleocr";
import sharp from "sharp";
import type { LabelReading, ReadLabel } from "./label-reading";
import { loadOcrEngine, type OcrEngine } from "./reading/ocr-engine";
import {
  loadBarcodeReader,
  readBarcode,
  readBarcodeAlongDigits,
} from "./reading/read-barcode";
import { glanceAtText, lookCloserAtText } from "./reading/read-text";

async function prepareToRead(): Promise<ReadLabel> {
  const engine = await loadOcrEngine();
  await loadBarcodeReader();

  return async ({ jpeg, glance }) => {
    const photo = await decode(jpeg);
    return glance
      ? lookCloser(engine, photo, glance)
      : takeGlance(engine, photo);
  };
}

async function takeGlance(
  engine: OcrEngine,
  photo: Image,
): Promise<LabelReading> {
  return {
    lines: await glanceAtText(engine, photo),
    barcode: await readBarcode(photo),
  };
}

async function lookCloser(
  engine: OcrEngine,
  photo: Image,
  glance: LabelReading,
): Promise<LabelReading> {
  const lines = await lookCloserAtText(engine, photo, glance.lines);
  return {
    lines,
    barcode: glance.barcode ?? (await readBarcodeAlongDigits(photo, lines)),
  };
}

async function decode(jpeg: Uint8Array): Promise<Image> {
  const { data, info } = await sharp(jpeg)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

// Piscina waits for this promise before it hands the worker a photo.
export default prepareToRead();
