import { Image } from "paddleocr";
import sharp from "sharp";
import type { ReadLabel } from "./label-reading";
import { loadOcrEngine } from "./reading/ocr-engine";
import { loadBarcodeReader, readBarcode } from "./reading/read-barcode";
import { glanceAtText, lookCloserAtText } from "./reading/read-text";

async function prepareToRead(): Promise<ReadLabel> {
  const engine = await loadOcrEngine();
  await loadBarcodeReader();

  return async ({ jpeg, glance }) => {
    const photo = await decode(jpeg);
    if (glance) {
      return {
        ...glance,
        lines: await lookCloserAtText(engine, photo, glance.lines),
      };
    }
    return {
      lines: await glanceAtText(engine, photo),
      barcode: await readBarcode(photo),
    };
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
