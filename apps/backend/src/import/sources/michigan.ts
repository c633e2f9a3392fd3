import { readSheet } from "read-excel-file/node";
import type { ListRow } from "./list-row";
import { abvOfProof, readBottleMl } from "./measures";
import { readTable } from "./table";

/** Where each field of the price book starts and ends. */
const FIELDS = {
  code: [0, 5],
  name: [5, 37],
  vendor: [65, 90],
  category: [90, 110],
  proof: [110, 115],
  size: [115, 122],
  firstBarcode: [158, 172],
  secondBarcode: [172, 186],
} as const;
const LINE_LENGTH = 194;
// The field holds 32 characters, but most names were cut at 30.
const CUT_LENGTHS = [30, 32];
const CRAMPED_LENGTH = 26;

const SHEET_HEADINGS = {
  code: ["Liquor Code", "Liqour Code"],
  name: ["Brand Name", "Brand Name - Final"],
  category: ["Liquor Type"],
  proof: ["Proof"],
  size: ["Bottle Size"],
};

export function readMichiganBook(file: Uint8Array): ListRow[] {
  const lines = new TextDecoder("windows-1252").decode(file).split(/\r?\n/);
  return lines.flatMap((line, index) => {
    const { length } = line.trimEnd();
    if (length === 0) return [];
    if (length !== LINE_LENGTH)
      throw new Error(
        `Line ${index + 1} has ${length} characters where ${LINE_LENGTH} are expected`,
      );
    return readBookLine(line);
  });
}

export async function readMichiganSheet(file: Uint8Array): Promise<ListRow[]> {
  const sheet = await readSheet(Buffer.from(file));
  const rows = sheet.map((row) => row.map((cell) => String(cell ?? "")));
  return readTable(rows, SHEET_HEADINGS).map(readProduct);
}

function readBookLine(line: string): ListRow {
  const field = (name: keyof typeof FIELDS): string =>
    line.slice(...FIELDS[name]).trim();
  return {
    ...readProduct(field),
    vendor: field("vendor"),
    barcodes: [field("firstBarcode"), field("secondBarcode")],
  };
}

function readProduct(
  cell: (column: keyof typeof SHEET_HEADINGS) => string,
): ListRow {
  return {
    code: cell("code").replace(/^0+/, ""),
    // PL marks a plastic bottle.
    name: cell("name")
      .replace(/\bPL\b/g, "")
      .trim(),
    isCut:
      CUT_LENGTHS.includes(cell("name").length) &&
      !/\d ?YR?$/.test(cell("name")),
    isCramped: cell("name").length >= CRAMPED_LENGTH,
    category: cell("category"),
    abvPct: abvOfProof(cell("proof")),
    bottleMl: readBottleMl(cell("size")),
  };
}
