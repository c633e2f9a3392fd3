import type { LabelReading } from "./label-reading";
import { loadOcrEngine } from "./reading/ocr-engine";
import { loadBarcodeReader, readBarcode } from "./reading/read-barcode";
import { readText } from "./reading/read-text";

async function prepareReader(): Promise<
  (jpeg: Uint8Array) => Promise<LabelReading>
> {
  const engine = await loadOcrEngine();
  await loadBarcodeReader();
  return async (jpeg) => ({
    lines: await readText(engine, jpeg),
    barcode: await readBarcode(jpeg),
  });
}

// Piscina waits for this promise before it hands the worker a photo.
export default prepareReader();
