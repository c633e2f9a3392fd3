import { checkDigitOf } from "@copita/common/barcode";
import { normaliseLists } from "../normalise/normalise-lists";
import { buildCatalog } from "../reconcile/build-catalog";
import type { ListRow } from "../sources/list-row";
import type { Publisher } from "../sources/publishers";

/** A valid 14-digit barcode from the range that is kept for use inside a company. */
export function barcode(serial: number) {
  const body = `002${String(serial).padStart(10, "0")}`;
  return body + checkDigitOf(body);
}

interface MadeUpRow extends Partial<ListRow> {
  name: string;
  list?: Publisher;
}

/** Runs rows through the importer's rules. Unless it says otherwise, a row is a 43% Scotch in Michigan's list. */
export function catalogOf(...rows: MadeUpRow[]) {
  const { listings, drops } = normaliseLists(
    rows.map(({ list = "michigan", ...row }, index) => ({
      publisher: list,
      file: list,
      rows: [
        {
          code: String(index),
          category: "SCOTCH",
          abvPct: 43,
          bottleMl: 750,
          ...row,
        },
      ],
    })),
  );
  const built = buildCatalog(listings, []);
  const spirits = built.entries.map(({ description, barcodes }) => ({
    ...description,
    barcodes,
  }));
  return {
    spirits,
    names: spirits.map(({ name }) => name).sort(),
    rowsKept: built.entries.flatMap(({ listingKeys }) => listingKeys).length,
    drops: [...drops, ...built.drops],
    looseBarcodes: built.looseBarcodes,
  };
}

export function michiganLine({
  code = 1,
  name = "GLEN TEST-12 YR",
  proof = "086.0",
  upc = barcode(code),
} = {}) {
  return [
    String(code).padStart(5, "0"),
    name.padEnd(32),
    "100AGENT".padEnd(28),
    "TEST IMPORTS LLC".padEnd(25),
    "SCOTCH".padEnd(20),
    proof,
    " 750 ML012",
    "00000001.00".repeat(3),
    upc,
    "0".repeat(14),
    "01012030\r\n",
  ].join("");
}

export const BRITISH_COLUMBIA_CSV = `ITEM_CATEGORY_NAME,ITEM_SUBCATEGORY_NAME,ITEM_CLASS_NAME,PRODUCT_COUNTRY_ORIGIN_NAME,PRODUCT_SKU_NO,PRODUCT_LONG_NAME,PRODUCT_BASE_UPC_NO,PRODUCT_LITRES_PER_CONTAINER,PRD_CONTAINER_PER_SELL_UNIT,PRODUCT_ALCOHOL_PERCENT
Spirits,Whisky,Single Malt Scotch Whisky,UNITED KINGDOM,7,GLEN TEST - 12 YEAR OLD,200000000028,0.7,1,43
`;
