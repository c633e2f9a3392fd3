import { barcodeReadings } from "@copita/common/barcode";
import { joinName } from "./cells/names";
import { hasValue, type RowCells } from "./row-cells";

// One more than a name may have, so that an overlong one is still refused.
const LONGEST_PART = 201;

/** What a row says about which spirit it is. */
export interface Clues {
  name: string;
  /** "Eagle Rare" is made at Buffalo Trace, but does not carry that name. */
  nameWithoutBrand: string;
  /** The stored forms that its barcode can stand for. */
  barcodes: string[];
  catalogId: string;
}

export function cluesIn({ texts }: RowCells): Clues {
  const brand = nameParts(texts("brand"));
  const rest = nameParts([...texts("name"), ...texts("expression")]);
  const [age = ""] = texts("age");
  const [barcode = ""] = texts("barcode");
  const [catalogId = ""] = texts("catalogId");

  return {
    name: joinName([...brand, ...rest], age),
    nameWithoutBrand: joinName(rest, age),
    // A spreadsheet takes a UPC for a number, and drops its first zero.
    barcodes: barcodeReadings(barcode.replace(/^\d{11}$/, "0$&")),
    catalogId,
  };
}

function nameParts(texts: string[]): string[] {
  return texts.filter(hasValue).map((text) =>
    text
      .replace(/[\s\p{Control}]+/gu, " ")
      .trim()
      .slice(0, LONGEST_PART),
  );
}
