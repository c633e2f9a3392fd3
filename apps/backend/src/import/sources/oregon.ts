import type { ListRow } from "./list-row";
import { abvOfProof, readBottleMl } from "./measures";
import { readCsv } from "./table";

const HEADINGS = {
  code: ["ItemCode"],
  name: ["Description"],
  category: ["Category"],
  size: ["Size"],
  proof: ["Proof"],
  country: ["CountryOfOrigin"],
  container: ["ContainerType"],
};

const CRAMPED_LENGTH = 30;
/** Oregon files each tequila as gold or white, after its name. */
const TEQUILA_CLASS =
  /(ANEJO|REPOSADO|SILVER|BLANCO|PLATA)( TEQ\w*\.?)? (GOLD|WHITE)( TEQUILA)?$/;

export function readOregon(file: Uint8Array): ListRow[] {
  // The full export repeats every item for each month.
  const items = new Map(
    readCsv(file, HEADINGS).map((cell) => [
      `${cell("code")} ${cell("name")}`,
      cell,
    ]),
  );
  return [...items.values()].map((cell) => ({
    code: cell("code"),
    name: cell("name").replace(TEQUILA_CLASS, "$1"),
    isCramped: cell("name").length >= CRAMPED_LENGTH,
    category: cell("category"),
    // VAP is a value-added pack: a bottle with glasses or the like.
    isPack: /pack|vap|can/i.test(cell("container")),
    abvPct: abvOfProof(cell("proof")),
    country: cell("country"),
    bottleMl: readBottleMl(cell("size").replace(/^LITER$/i, "1 L")),
  }));
}
