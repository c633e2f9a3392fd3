import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { toStoredBarcode } from "@copita/common/barcode";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

/** zxing scans along rows and columns only, which misses bars that lean by more than about 12°. */
const TILTS_DEGREES = [0, 45, 22, 67];

/** Left alone, zxing would fetch its binary from a CDN. */
export async function loadBarcodeReader(): Promise<void> {
  const binary = await readFile(
    createRequire(import.meta.url).resolve(
      "zxing-wasm/reader/zxing_reader.wasm",
    ),
  );
  await prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(binary).buffer },
    fireImmediately: true,
  });
}

export async function readBarcode(jpeg: Uint8Array): Promise<string | null> {
  for (const tilt of TILTS_DEGREES) {
    const { data, info } = await sharp(jpeg)
      .rotate(tilt, { background: "white" })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const [found] = await readBarcodes(
      {
        data: new Uint8ClampedArray(data),
        width: info.width,
        height: info.height,
      },
      { formats: ["EAN13", "EAN8", "UPCA", "UPCE"], maxNumberOfSymbols: 1 },
    );
    if (found) return toStoredBarcode(found.text);
  }
  return null;
}
