import type { ReadingOptions } from "@copita/validators/cellar-import";
import { Refusal } from "@/errors";
import { type Habits, habitsOf } from "./habits";
import { findHeadingRow } from "./headings";
import { openFile, type Sheet } from "./open-file";
import { unreadable } from "./refusals";
import { findTable, isFilled, type Table } from "./table";

export interface Task extends ReadingOptions {
  content: ArrayBuffer;
}

export interface Spreadsheet extends Table {
  habits: Habits;
  sheet: string;
  sheets: string[];
  hasGuessedAccents: boolean;
}

/** A thrown error loses its class between threads, so a refusal travels as data. */
export type Outcome =
  Spreadsheet | Pick<Refusal, "status" | "reason" | "message">;

export default async function runTask(task: Task): Promise<Outcome> {
  try {
    return await readSpreadsheet(task);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, reason, message } = error;
    return { status, reason, message };
  }
}

async function readSpreadsheet(task: Task): Promise<Spreadsheet> {
  const file = await openFile(Buffer.from(task.content));
  const sheets = file.sheets.filter(hasRowsUnderHeadings);
  const sheet =
    sheets.find(({ name }) => name === task.sheet) ??
    sheets.find(({ rows }) => findHeadingRow(rows) >= 0) ??
    sheets[0];
  if (!sheet) throw unreadable("This file has no bottles in it.");

  const table = findTable(sheet.rows, task.roles);
  return {
    ...table,
    habits: habitsOf(table.columns, task.dateOrder),
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    hasGuessedAccents: file.hasGuessedAccents,
  };
}

function hasRowsUnderHeadings({ rows }: Sheet): boolean {
  return rows.findLastIndex(isFilled) > findHeadingRow(rows);
}
