import type { ListRow } from "./list-row";
import { readBottleMl, readNumber } from "./measures";
import { readCsv } from "./table";

const HEADINGS = {
  code: ["nr"],
  name: ["Namn"],
  expression: ["Namn2"],
  group: ["Varugrupp"],
  category: ["Typ"],
  ml: ["Volymiml"],
  region: ["Ursprung"],
  country: ["Ursprunglandnamn"],
  producer: ["Producent"],
  vintage: ["Argang"],
  abv: ["Alkoholhalt"],
};

export function readSystembolaget(file: Uint8Array): ListRow[] {
  return readCsv(file, HEADINGS).map((cell) => ({
    code: cell("code"),
    name: `${cell("name").replace(/^AB /, "")} ${cell("expression")}`.trim(),
    category: cell("category") || cell("group"),
    abvPct: readNumber(cell("abv")),
    vintage: readNumber(cell("vintage")),
    country: cell("country"),
    region: cell("region"),
    producer: cell("producer"),
    bottleMl: readBottleMl(`${cell("ml")} ml`),
  }));
}
