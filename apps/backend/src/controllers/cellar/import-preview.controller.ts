import { sureCandidate } from "@copita/common/candidates";
import { defaultBottleMl } from "@copita/common/volume";
import type {
  SpreadsheetPreview,
  ReadingOptions,
} from "@copita/validators/cellar-import";
import { mapInTurns } from "@/recognition/matching/map-in-turns";
import type { Services } from "@/services";
import { cluesIn } from "@/spreadsheet/clues";
import { openSpreadsheet } from "@/spreadsheet/open-spreadsheet";
import { readRow } from "@/spreadsheet/read-row";
import { cellsByRole, shorten } from "@/spreadsheet/row-cells";
import type { Spreadsheet } from "@/spreadsheet/spreadsheet-worker";
import { lookUpCandidates } from "./import-candidates";
import { countTry, type RateLimit } from "@/controllers/rate-limits";
import { readUser } from "@/controllers/accounts/users.controller";

const PREVIEWS_PER_MEMBER: RateLimit = {
  name: "import-previews",
  tries: 300,
  perMinutes: 60,
};

/** Reads a file and matches its rows. Nothing is saved. */
export async function previewSpreadsheet(
  services: Services,
  userId: string,
  { file, ...options }: ReadingOptions & { file: File },
): Promise<SpreadsheetPreview> {
  await countTry(services, PREVIEWS_PER_MEMBER, userId);
  const spreadsheet = await openSpreadsheet(file, options);

  return {
    rows: await previewRows(services, userId, spreadsheet),
    columns: spreadsheet.columns.map(({ heading, role, values }) => ({
      heading,
      role,
      example: shorten(values[0] ?? ""),
    })),
    sheet: spreadsheet.sheet,
    sheets: spreadsheet.sheets,
    hasAmbiguousDates: spreadsheet.habits.hasAmbiguousDates,
    hasGuessedAccents: spreadsheet.hasGuessedAccents,
  };
}

async function previewRows(
  services: Services,
  userId: string,
  { rows, columns, habits }: Spreadsheet,
): Promise<SpreadsheetPreview["rows"]> {
  const { country } = await readUser(services.db, userId);
  const namedRows = await mapInTurns(rows, (row) => ({
    ...row,
    ...cluesIn(cellsByRole(columns, row.cells)),
  }));
  const candidatesFor = await lookUpCandidates(services, userId, namedRows);

  return mapInTurns(namedRows, (row) => {
    const { rowNumber, name } = row;
    const candidates = candidatesFor(row);
    const usualMl =
      sureCandidate(candidates)?.bottleMl ?? defaultBottleMl(country);
    return {
      rowNumber,
      ...readRow(row, { columns, habits, name, usualMl }),
      candidates: candidates.map(({ spirit, confidence }) => ({
        spirit,
        confidence,
      })),
    };
  });
}
