import { foldText } from "@copita/common/fold";
import { withoutFormulaGuard } from "@copita/common/spreadsheet/export-format";
import {
  type ColumnRole,
  MAX_SPREADSHEET_ROWS,
} from "@copita/validators/cellar-import";
import { findHeadingRow, rolesOf } from "./headings";
import { tooLarge, unreadable } from "./refusals";

const MAX_COLUMNS = 200;
const LONGEST_HEADING = 80;

const NAMING_ROLES: ColumnRole[] = ["name", "brand", "expression"];
const TOTAL =
  /^((grand |sub ?)?totals?|sum|summe|gesamt)( (\d+|bottles|value|spent|cost))*$/;

export interface Column {
  heading: string;
  role: ColumnRole;
  /** Its filled cells, which together show how the member writes numbers and dates. */
  values: string[];
}

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  columns: Column[];
  rows: TableRow[];
}

/** The bottles' rows of a sheet, without titles, headings, totals and empty rows. */
export function findTable(
  sheetRows: string[][],
  chosenRoles?: ColumnRole[],
): Table {
  const headingIndex = findHeadingRow(sheetRows);
  const filledRows = sheetRows.flatMap((cells, index) =>
    index > headingIndex && isFilled(cells)
      ? { rowNumber: index + 1, cells: cells.map(tidy) }
      : [],
  );
  const headings = headingsOf(sheetRows[headingIndex], filledRows);
  const roles = chosenRoles ?? guessRoles(headings, filledRows);

  const rows = filledRows.filter(
    ({ cells }) =>
      !isTotal(cells, roles) &&
      !cells.every((cell, place) => cell === headings[place]),
  );
  if (rows.length > MAX_SPREADSHEET_ROWS) throw tooLarge();

  const columns = headings.map((heading, place) => ({
    heading: heading.slice(0, LONGEST_HEADING) || `Column ${place + 1}`,
    role: roles[place] ?? "ignored",
    values: rows.flatMap(({ cells }) => cells[place] || []),
  }));
  return { columns, rows };
}

/** False also for a ruler such as "-----". */
export function isFilled(cells: string[]): boolean {
  return cells.some((cell) => /[\p{Letter}\p{Number}]/u.test(cell));
}

function tidy(cell: string): string {
  return withoutFormulaGuard(cell.replaceAll("\0", "").normalize().trim());
}

/** A sheet with no heading row gets an empty heading for each column. */
function headingsOf(
  headingRow: string[] | undefined,
  rows: TableRow[],
): string[] {
  const width =
    headingRow?.length ??
    rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  if (width > MAX_COLUMNS)
    throw unreadable(`This sheet has more than ${MAX_COLUMNS} columns.`);
  return headingRow?.map(tidy) ?? Array.from({ length: width }, () => "");
}

/** Where no heading says so, the names are in the first spare column that holds words. */
function guessRoles(headings: string[], [first]: TableRow[]): ColumnRole[] {
  const roles = rolesOf(headings);
  if (roles.some((role) => NAMING_ROLES.includes(role))) return roles;

  const place = roles.findIndex(
    (role, place) =>
      role === "ignored" && /\p{Letter}/u.test(first?.cells[place] ?? ""),
  );
  return place < 0 ? roles : roles.with(place, "name");
}

function isTotal(cells: string[], roles: ColumnRole[]): boolean {
  const saysTotal = (cell: string): boolean => TOTAL.test(foldText(cell));
  const names = cells.filter(
    (cell, place) =>
      /\p{Letter}/u.test(cell) &&
      NAMING_ROLES.includes(roles[place] ?? "ignored"),
  );
  return names.every(saysTotal) && cells.some(saysTotal);
}
