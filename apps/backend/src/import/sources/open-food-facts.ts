import { toStoredBarcode } from "@copita/common/barcode";
import { foldText } from "@copita/common/fold";
import type { NamedBarcode, Readers } from "./list-row";
import { readBottleMl } from "./measures";
import { readCsv } from "./table";

export const OPEN_FOOD_FACTS_FOLDER = "open-food-facts";

export const OPEN_FOOD_FACTS_READERS: Readers<NamedBarcode> = {
  ".csv": readOpenFoodFacts,
};

const HEADINGS = {
  barcode: ["code"],
  name: ["product_name"],
  brands: ["brands"],
  quantity: ["quantity"],
};

function readOpenFoodFacts(file: Uint8Array): NamedBarcode[] {
  return readCsv(file, HEADINGS).flatMap((cell) => {
    const barcode = toStoredBarcode(cell("barcode"));
    const name = withBrand(cell("name"), cell("brands"));
    if (!barcode || name === "") return [];
    return { barcode, name, bottleMl: readBottleMl(cell("quantity")) };
  });
}

function withBrand(name: string, brands: string): string {
  const [brand = ""] = brands.split(",");
  return foldText(name).includes(foldText(brand))
    ? name
    : `${brand} ${name}`.trim();
}
