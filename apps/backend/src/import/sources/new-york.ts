import type { ListRow } from "./list-row";
import { abvOfProof } from "./measures";
import { type Cells, readCsv } from "./table";

// Its "domestic" column is not read, since it also marks imports that are bottled in the United States.
const HEADINGS = {
  code: ["Brand Label Serial Number"],
  name: ["Brand Label Name"],
  licence: ["License Type Code"],
  description: ["Product Description"],
};
const LIQUOR_LICENCE = "652";

const PROOF =
  /(?<![\d.])(\d{2,3}(?:[.,]\d*)?) ?(?:PF|PRF|PROOF|P\b|(?<=1[0-4]\d\.\d) )\.?/i;

export function readNewYork(file: Uint8Array): ListRow[] {
  return readCsv(file, HEADINGS).map(readLabel);
}

/** A label is its name, its proof and then its kind, broken anywhere across two columns. */
function readLabel(cell: Cells<keyof typeof HEADINGS>): ListRow {
  const label = `${cell("name")} ${cell("description")}`;
  const proof = PROOF.exec(label);
  const restOfName = proof
    ? cell("name").slice(proof.index + proof[0].length)
    : "";
  return {
    code: cell("code"),
    name: proof
      ? `${label.slice(0, proof.index)}${restOfName}`.trim()
      : cell("name"),
    category: cell("description"),
    isOtherDrink: cell("licence") !== LIQUOR_LICENCE,
    abvPct: abvOfProof(proof?.[1] ?? ""),
  };
}
