import { DEFAULT_POUR_ML } from "@copita/common/bottle";
import {
  type Entry,
  ENTRY_FIELDS as FIELDS,
  type FaultyRow,
} from "@copita/validators/cellar-import";
import type { z } from "zod";
import { CellProblem } from "./cells/cell-problem";
import { readDate } from "./cells/dates";
import { conditionOf, readLevel, readStatus } from "./cells/levels";
import { typeOf } from "./cells/names";
import { readAbv, readPrice, readQuantity } from "./cells/numbers";
import { readSize, readVolume, sizeInName } from "./cells/volumes";
import type { Habits } from "./habits";
import { adviceIn, cellsByRole, type RowCells, shorten } from "./row-cells";
import type { Column, TableRow } from "./table";

interface RowSetting {
  columns: Column[];
  habits: Habits;
  name: string;
  /** The size to take if the row gives none. */
  usualMl: number;
}

/** What a row says, or the first reason why it cannot be read. */
export function readRow(
  row: TableRow,
  setting: RowSetting,
): Entry | Omit<FaultyRow, "rowNumber" | "candidates"> {
  try {
    refuseDamage(row, setting.columns);
    return readEntry(cellsByRole(setting.columns, row.cells), setting);
  } catch (error) {
    return {
      name: shorten(setting.name),
      quantity: null,
      bottleMl: null,
      error: `Row ${row.rowNumber}: ${adviceIn(error)}`,
    };
  }
}

function refuseDamage({ cells }: TableRow, columns: Column[]): void {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new CellProblem(
      "It has more cells than there are headings. Look for a stray comma or semicolon.",
    );
  }
  const garbled = columns.find(
    ({ role }, place) => role !== "ignored" && cells[place]?.includes("\uFFFD"),
  );
  if (garbled) {
    throw new CellProblem(
      `${garbled.heading} has an unreadable letter. Type it again, and save the file as CSV UTF-8.`,
    );
  }
}

function readEntry(
  cells: RowCells,
  { name, habits, usualMl }: RowSetting,
): Entry {
  if (!name) throw new CellProblem("It has no name.");
  checked("Name", FIELDS.name, name);

  const [quantity = 1] = cells.read("quantity", (text) =>
    FIELDS.quantity.parse(readQuantity(text)),
  );
  const [abvPct] = cells.read("abv", readAbv);
  const namedMl = FIELDS.bottleMl
    .nullable()
    .catch(null)
    .parse(sizeInName(name));

  return {
    name,
    quantity,
    type: typeOf(name, shorten(cells.texts("type").join(" "))),
    // Only a private spirit takes its strength from the sheet, so "cask strength" stops no row.
    abvPct: FIELDS.abvPct.catch(null).parse(abvPct ?? null),
    ...readContents(cells, habits, namedMl ?? usualMl),
    ...readPrivateFields(cells, habits),
  };
}

function readContents(
  cells: RowCells,
  { sizeUnits, levelUnit, pourUnit }: Habits,
  usualMl: number,
): Pick<Entry, "list" | "state" | "bottleMl" | "remainingMl" | "pourMl"> {
  const [bottleMl = usualMl] = cells.read("size", (text) =>
    FIELDS.bottleMl.parse(readSize(text, sizeUnits)),
  );
  const [pourMl = DEFAULT_POUR_ML] = cells.read("pour", (text) =>
    FIELDS.pourMl.parse(readVolume(text, pourUnit)),
  );
  const levels = [
    ...cells.read("level", (text) => readLevel(text, bottleMl, levelUnit)),
    ...cells.read("status", readStatus),
  ];
  return { bottleMl, pourMl, ...conditionOf(levels, bottleMl) };
}

function readPrivateFields(
  cells: RowCells,
  { decimalMark, dateOrder }: Habits,
): Pick<Entry, "price" | "purchaseDate" | "shelf" | "note"> {
  const [price = null] = cells.read("price", (text) =>
    FIELDS.price.parse(readPrice(text, decimalMark)),
  );
  const [purchaseDate = null] = cells.read("purchaseDate", (text) =>
    FIELDS.purchaseDate.parse(readDate(text, dateOrder)),
  );
  const shelf = cells.texts("shelf").join(", ") || null;
  const note = cells.texts("note").join("\n") || null;

  return {
    price,
    purchaseDate,
    shelf: checked("Shelf", FIELDS.shelf, shelf),
    note: checked("Note", FIELDS.note, note),
  };
}

/** For text that may come from several columns, so that no one heading can be quoted. */
function checked<Text>(label: string, rule: z.ZodType<Text>, text: Text): Text {
  const { error } = rule.safeParse(text);
  if (error) throw new CellProblem(`${label}: ${adviceIn(error)}`);
  return text;
}
