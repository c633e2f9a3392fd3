import { foldText } from "@copita/common/fold";
import Papa from "papaparse";

/** The headings that each column has had. The first is the one that errors name. */
type Headings<Column extends string> = Record<Column, string[]>;

/** Gives a row's trimmed text in a column. */
export type Cells<Column extends string> = (column: Column) => string;

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROWS = 10;

export function decodeUtf8(file: Uint8Array): string {
  return new TextDecoder("utf-8", { fatal: true }).decode(file);
}

export function readCsv<Column extends string>(
  file: Uint8Array,
  headings: Headings<Column>,
): Cells<Column>[] {
  const text = decodeUtf8(file).replace(/\r\n?/g, "\n");
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, headings),
  });
  const [error] = errors;
  if (error) throw new Error(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
  return readTable(data, headings);
}

/** The rows under the heading row, wherever that is and however its columns are ordered. */
export function readTable<Column extends string>(
  rows: string[][],
  headings: Headings<Column>,
): Cells<Column>[] {
  const { index, width, positions } = findHeadingRow(rows, headings);
  const missing = Object.entries<string[]>(headings)
    .filter(([column]) => !positions.has(column))
    .map(([, [heading]]) => `"${heading}"`);
  if (missing.length > 0)
    throw new Error(`No column is headed ${missing.join(", ")}`);

  return rows.flatMap((row, rowIndex) => {
    const filledCells = row.filter((cell) => cell.trim() !== "").length;
    if (rowIndex <= index || filledCells <= 1) return [];
    if (row.length < width || filledCells > width)
      throw new Error(
        `Row ${rowIndex + 1} has ${row.length} cells where ${width} are expected`,
      );
    return (column: Column) =>
      row[positions.get(column) ?? -1]
        ?.replace(/[\s\p{Control}]+/gu, " ")
        .trim() ?? "";
  });
}

// Papa's own guess goes by the first rows, which a title or decimal commas mislead.
function delimiterOf(text: string, headings: Headings<string>): string {
  const fitting = DELIMITERS.find((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_TITLE_ROWS,
    });
    return findHeadingRow(data, headings).positions.size > 1;
  });
  return fitting ?? ",";
}

interface HeadingRow {
  index: number;
  width: number;
  positions: Map<string, number>;
}

function findHeadingRow(
  rows: string[][],
  headings: Headings<string>,
): HeadingRow {
  let best: HeadingRow = { index: 0, width: 0, positions: new Map() };
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const cells = row.map(squash);
    const positions = new Map<string, number>();
    for (const [column, spellings] of Object.entries(headings)) {
      const found = spellings
        .map(squash)
        .find((heading) => cells.includes(heading));
      if (found) positions.set(column, cells.indexOf(found));
    }
    if (positions.size > best.positions.size)
      best = { index, width: cells.findLastIndex(Boolean) + 1, positions };
  }
  return best;
}

function squash(heading: string): string {
  return foldText(heading).replaceAll(" ", "");
}
