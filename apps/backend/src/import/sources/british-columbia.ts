import { foldText } from "@copita/common/fold";
import type { ListRow } from "./list-row";
import { readBottleMl, readNumber } from "./measures";
import { readCsv } from "./table";

const HEADINGS = {
  code: ["PRODUCT_SKU_NO"],
  name: ["PRODUCT_LONG_NAME"],
  department: ["ITEM_CATEGORY_NAME", "PRODUCT_CLASS_NAME"],
  category: ["ITEM_CLASS_NAME", "PRODUCT_MINOR_CLASS_NAME"],
  aisle: ["ITEM_SUBCATEGORY_NAME", "PRODUCT_SUB_CLASS_NAME"],
  country: ["PRODUCT_COUNTRY_ORIGIN_NAME"],
  barcode: ["PRODUCT_BASE_UPC_NO"],
  litres: ["PRODUCT_LITRES_PER_CONTAINER"],
  containers: ["PRD_CONTAINER_PER_SELL_UNIT"],
  abv: ["PRODUCT_ALCOHOL_PERCENT"],
};

const NAME_LENGTH = 60;

export function readBritishColumbia(file: Uint8Array): ListRow[] {
  return readCsv(file, HEADINGS).map((cell) => ({
    code: cell("code"),
    name: cell("name").replace(/^\W*REPACK\W*/, ""),
    isCut: cell("name").length === NAME_LENGTH,
    category: `${cell("aisle")} ${cell("category")}`,
    isOtherDrink: foldText(cell("department")) !== "spirits",
    isPack: Number(cell("containers")) > 1,
    abvPct: readNumber(cell("abv")),
    country: cell("country"),
    bottleMl: readBottleMl(`${cell("litres")} l`),
    barcodes: [cell("barcode")],
  }));
}
