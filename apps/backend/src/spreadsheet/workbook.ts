import { MAX_SPREADSHEET_MEGABYTES } from "@copita/validators/cellar-import";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";
import { Refusal } from "@/errors";
import type { Sheet } from "./open-file";
import { notASpreadsheet, tooLarge } from "./refusals";

const ERROR_CELL = /(<c [^<>]*)t="e"/g;

export async function sheetsOfWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (unpackedBytesOf(bytes) > MAX_SPREADSHEET_MEGABYTES * 1024 * 1024)
      throw tooLarge();
    return (await readWorkbook(withErrorsAsText(bytes))).map(
      ({ sheet, data }) => ({
        name: sheet,
        rows: data.map((cells) => cells.map(textOfCell)),
      }),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : notASpreadsheet();
  }
}

/** From the archive's own list, without unpacking. fflate gives no file more room than is listed. */
function unpackedBytesOf(archive: Buffer): number {
  let total = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** The reader takes a cell such as #DIV/0! for an empty one, which would pass for a sealed bottle. */
function withErrorsAsText(archive: Buffer): Blob {
  const parts = Object.entries(unzipSync(archive)).map(([path, xml]) => [
    path,
    strToU8(strFromU8(xml).replace(ERROR_CELL, '$1t="str"')),
  ]);
  return new Blob([zipSync(Object.fromEntries(parts), { level: 0 })]);
}

function textOfCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? "#DATE!";
  // Excel shows 15 digits, and stores 46.3% as 0.46299999999999997.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  return String(cell ?? "");
}
