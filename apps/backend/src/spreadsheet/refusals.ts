import { formatCount } from "@copita/common/wording";
import {
  MAX_SPREADSHEET_MEGABYTES,
  MAX_SPREADSHEET_ROWS,
} from "@copita/validators/cellar-import";
import { Refusal } from "@/errors";

export function unreadable(message: string): Refusal {
  return new Refusal(422, "unreadable_file", message);
}

export function notASpreadsheet(): Refusal {
  return unreadable(
    "We can't read this kind of file. Save it as CSV UTF-8, or as an Excel workbook (.xlsx) with no password.",
  );
}

export function tooLarge(): Refusal {
  return new Refusal(
    413,
    "too_large",
    `This spreadsheet is too large. The limit is ${formatCount(MAX_SPREADSHEET_ROWS)} rows and ${MAX_SPREADSHEET_MEGABYTES} MB unpacked. Split it, or save it as CSV.`,
  );
}
