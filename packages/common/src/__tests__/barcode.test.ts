import fc from "fast-check";
import { expect, test } from "vitest";
import { barcodeReadings, checkDigitOf, printedBarcode } from "../barcode";

const ean13 = fc
  .stringMatching(/^[1-9]\d{11}$/)
  .map((body) => body + checkDigitOf(body));

test.each([
  "012345678905",
  "0012345678905",
  "0 12345 67890 5",
  "0-12345-67890-5",
])("%s is stored as one barcode", (input) => {
  expect(barcodeReadings(input)).toEqual(["00012345678905"]);
});

test.each([
  ["04252614", "042100005264"],
  ["01234531", "012300000451"],
  ["01234543", "012340000053"],
  ["01234565", "012345000065"],
])("UPC-E %s expands to %s", (short, long) => {
  expect(barcodeReadings(short, "upc_e")).toEqual([`00${long}`]);
});

test("an EAN-8 is not expanded", () => {
  expect(barcodeReadings("12345670", "ean8")).toEqual(["00000012345670"]);
});

test("eight typed digits give each valid reading", () => {
  expect(barcodeReadings("12345670")).toEqual([
    "00123456000070",
    "00000012345670",
  ]);
});

test.each(["", "012345678904", "123", "abcdefghijkl", "000000000000"])(
  "%j has no reading",
  (input) => {
    expect(barcodeReadings(input)).toEqual([]);
  },
);

test("a barcode is printed as it was read", () => {
  fc.assert(
    fc.property(ean13, (barcode) => {
      expect(barcodeReadings(barcode).map(printedBarcode)).toEqual([barcode]);
    }),
    { seed: 1 },
  );
});

test("any one wrong digit is noticed", () => {
  fc.assert(
    fc.property(
      ean13,
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (barcode, place, shift) => {
        const mistyped = [...barcode]
          .with(place, String((Number(barcode[place]) + shift) % 10))
          .join("");
        expect(barcodeReadings(mistyped)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
