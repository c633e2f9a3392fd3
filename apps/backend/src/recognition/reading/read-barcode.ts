import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { toStoredBarcode } from "@copita/common/barcode";
import { Image } from "paddleocr";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import type { TextLine } from "../label-reading";
import { cutStrip } from "./cut-strip";
import { wholeOf } from "./strip";

/** zxing reads along rows, so we cut rows in this many directions. One then crosses every bar. */
const DIRECTIONS = 8;

interface Sweep {
  rows: number;
  rowsThatMustAgree: number;
  samplesPerPixel: number;
}

/** Most photos hold no barcode, and a few rows settle that cheaply. */
const QUICK_SWEEP: Sweep = {
  rows: 40,
  rowsThatMustAgree: 1,
  samplesPerPixel: 1,
};

/** One row alone can misread, and thin bars need more than one sample a pixel. */
const CAREFUL_SWEEP: Sweep = {
  rows: 440,
  rowsThatMustAgree: 2,
  samplesPerPixel: 2,
};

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

/** A product barcode that lies at any angle in the photo, as 14 digits. */
export async function readBarcode(photo: Image): Promise<string | null> {
  const grey = redChannelOf(photo);
  for (let direction = 0; direction < DIRECTIONS; direction++) {
    const angle = (Math.PI * direction) / DIRECTIONS;
    if (!(await sweep(grey, angle, QUICK_SWEEP))) continue;
    const barcode = await sweep(grey, angle, CAREFUL_SWEEP);
    if (barcode) return barcode;
  }
  return null;
}

/** For a barcode that the quick sweeps passed over. Its printed number shows which way it lies. */
export async function readBarcodeAlongDigits(
  photo: Image,
  lines: TextLine[],
): Promise<string | null> {
  const digits = lines.find(({ text }) => /\d{5}/.test(text));
  return digits
    ? sweep(redChannelOf(photo), digits.angle, CAREFUL_SWEEP)
    : null;
}

async function sweep(
  photo: Image,
  angle: number,
  { rows, rowsThatMustAgree, samplesPerPixel }: Sweep,
): Promise<string | null> {
  const wholePhoto = {
    ...wholeOf(photo),
    angle,
    length: reachAcross(photo, angle),
    height: reachAcross(photo, angle + Math.PI / 2),
  };
  const cut = cutStrip(photo, wholePhoto, {
    width: Math.ceil(wholePhoto.length * samplesPerPixel),
    height: rows,
  });

  const [found] = await readBarcodes(asPgmFile(cut), {
    formats: ["EAN13", "EAN8", "UPCA", "UPCE"],
    minLineCount: rowsThatMustAgree,
    maxNumberOfSymbols: 1,
    tryRotate: false,
    tryDownscale: false,
  });
  return found ? toStoredBarcode(found.text) : null;
}

/** How far the photo reaches in a direction, leaving out its corners. */
function reachAcross({ width, height }: Image, angle: number): number {
  return Math.hypot(width * Math.cos(angle), height * Math.sin(angle));
}

/** Barcodes are printed to be read in a till's red light. */
function redChannelOf({ width, height, channels, data }: Image): Image {
  const red = new Uint8Array(width * height);
  for (let pixel = 0; pixel < red.length; pixel++)
    red[pixel] = data[pixel * channels] ?? 0;
  return new Image(width, height, 1, red);
}

/** The simplest file of grey pixels. zxing takes bare pixels only in colour, at four times the work. */
function asPgmFile({ width, height, data }: Image): Uint8Array {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
}
