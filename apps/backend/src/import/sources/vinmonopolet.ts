import type { ListRow } from "./list-row";
import { readBottleMl, readNumber } from "./measures";
import { readCsv } from "./table";

const HEADINGS = {
  code: ["Varenummer"],
  name: ["Varenavn"],
  category: ["Varetype"],
  litres: ["Volum"],
  nose: ["Lukt"],
  palate: ["Smak"],
  country: ["Land"],
  region: ["Distrikt"],
  abv: ["Alkohol"],
  producer: ["Produsent"],
  barcode: ["HovedGTIN"],
};

export function readVinmonopolet(file: Uint8Array): ListRow[] {
  return readCsv(file, HEADINGS).map((cell) => ({
    code: cell("code"),
    name: cell("name"),
    // Only the district tells cognac from other grape spirit.
    category: `${cell("category")} ${cell("region")}`,
    abvPct: readNumber(cell("abv")),
    country: cell("country"),
    region: cell("region"),
    producer: cell("producer"),
    bottleMl: readBottleMl(`${cell("litres")} l`),
    barcodes: [cell("barcode")],
    nose: cell("nose"),
    palate: cell("palate"),
  }));
}
