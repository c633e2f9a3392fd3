import { MAX_SPREADSHEET_ROWS } from "@copita/validators/cellar-import";
import chardet from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { findHeadingRow, MAX_TITLE_ROWS } from "./headings";
import { notASpreadsheet, tooLarge, unreadable } from "./refusals";
import { sheetsOfWorkbook } from "./workbook";
import { isFilled } from "./table";

// Room for empty rows among the bottles. Excel can also leave a million of them at the end.
const MAX_ROWS_PARSED = 3 * MAX_SPREADSHEET_ROWS;

// Room for notes of several lines.
const MAX_LINES_WITH_TEXT = 5 * MAX_SPREADSHEET_ROWS;

const ZIP_SIGNATURE = "PK\x03\x04";

// Given a free choice, chardet takes a short list's "Añejo" for the Polish "Ańejo".
const CERTAIN_ENCODINGS = ["ASCII", "UTF-8", "UTF-16LE", "UTF-16BE"];
const WESTERN_ENCODINGS = ["windows-1252", "ISO-8859-1"];
const ENCODINGS = [...CERTAIN_ENCODINGS, ...WESTERN_ENCODINGS];

export interface Sheet {
  name: string;
  rows: string[][];
}

interface OpenFile {
  sheets: Sheet[];
  hasGuessedAccents: boolean;
}

/** Goes by the content, because a phone's file picker often gives no extension. */
export async function openFile(bytes: Buffer): Promise<OpenFile> {
  const start = bytes.toString("latin1", 0, ZIP_SIGNATURE.length);
  return start === ZIP_SIGNATURE
    ? { sheets: await sheetsOfWorkbook(bytes), hasGuessedAccents: false }
    : openText(bytes);
}

function openText(bytes: Buffer): OpenFile {
  // Before decoding, which takes seconds on a large file.
  const linesWithText = bytes.toString("latin1").match(/\w.*/g) ?? [];
  if (linesWithText.length > MAX_LINES_WITH_TEXT) throw tooLarge();

  const encoding = chardet
    .analyse(bytes)
    .find(({ name }) => ENCODINGS.includes(name))?.name;
  if (!encoding) throw notASpreadsheet();

  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n");
  if (text.includes("\0\0")) throw notASpreadsheet();

  return {
    sheets: [{ name: "", rows: rowsOfText(text) }],
    hasGuessedAccents: WESTERN_ENCODINGS.includes(encoding),
  };
}

function rowsOfText(text: string): string[][] {
  // Papa finds the separator in the heading row, where no title or decimal comma misleads it.
  const firstLines = text
    .split("\n", MAX_TITLE_ROWS)
    .map((line) => Papa.parse<string[]>(line));
  const headingRow = findHeadingRow(firstLines.map(({ data }) => data.flat()));

  const { data, errors, meta } = Papa.parse<string[]>(text.trimEnd(), {
    delimiter: firstLines[headingRow]?.meta.delimiter,
    preview: MAX_ROWS_PARSED,
    // Its fast mode leaves the cursor one row past the last that it gives.
    fastMode: false,
  });
  if (meta.truncated && isFilled([text.slice(meta.cursor)])) throw tooLarge();

  const misquoted = errors.find(({ type }) => type === "Quotes");
  if (misquoted) {
    throw unreadable(
      `Row ${(misquoted.row ?? 0) + 1} has a quotation mark out of place. Remove it, or save the file again from your spreadsheet program.`,
    );
  }
  return data;
}
