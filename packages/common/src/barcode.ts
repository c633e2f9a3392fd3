import type { Symbology } from "@copita/validators/scan";

export const MISTYPED_BARCODE_MESSAGE =
  "Check the number. It has 8, 12 or 13 digits, and one of these seems wrong.";

const STORED_LENGTH = 14;
const PRINTED_LENGTHS = [8, 12, 13, 14];

/** The 14-digit form that we store, or null if the check digit is wrong. */
export function toStoredBarcode(digits: string): string | null {
  if (!/^\d{8,14}$/.test(digits) || /^0+$/.test(digits)) return null;
  const padded = digits.padStart(STORED_LENGTH, "0");
  return padded.endsWith(checkDigitOf(padded.slice(0, -1))) ? padded : null;
}

/** Every stored form that a scanned or typed number can stand for. None means it is mistyped. */
export function barcodeReadings(
  input: string,
  symbology?: Symbology,
): string[] {
  const digits = input.replace(/[\s-]/g, "");
  if (!PRINTED_LENGTHS.includes(digits.length)) return [];

  const readings =
    digits.length === 8 ? eightDigitReadings(digits, symbology) : [digits];
  return readings.map(toStoredBarcode).filter((barcode) => barcode !== null);
}

/** A stored barcode without its padding, as it is printed under the bars. */
export function printedBarcode(stored: string): string {
  const significant = stored.replace(/^0+/, "").length;
  return stored.slice(
    -(PRINTED_LENGTHS.find((length) => length >= significant) ?? STORED_LENGTH),
  );
}

export function checkDigitOf(body: string): string {
  const sum = [...body]
    .reverse()
    .reduce(
      (total, digit, index) =>
        total + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return String((10 - (sum % 10)) % 10);
}

function eightDigitReadings(digits: string, symbology?: Symbology): string[] {
  const canBeUpcE = /^[01]\d{7}$/.test(digits) && symbology !== "ean8";
  if (!canBeUpcE) return [digits];
  return symbology === "upc_e"
    ? [expandUpcE(digits)]
    : [expandUpcE(digits), digits];
}

/** UPC-E is a UPC-A with a run of zeros cut out. Its seventh digit says where. */
function expandUpcE(digits: string): string {
  const marker = Number(digits[6]);
  const check = digits.slice(7);
  if (marker <= 2)
    return `${digits.slice(0, 3)}${marker}0000${digits.slice(3, 6)}${check}`;
  if (marker <= 4)
    return `${digits.slice(0, marker + 1)}00000${digits.slice(marker + 1, 6)}${check}`;
  return `${digits.slice(0, 6)}0000${marker}${check}`;
}
