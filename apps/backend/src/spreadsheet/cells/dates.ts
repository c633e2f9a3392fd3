import type { DateOrder } from "@copita/validators/cellar-import";
import { addDays } from "date-fns/addDays";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { CellProblem } from "./cell-problem";

const TIME_OF_DAY = /[T ]\d{1,2}:\d\d.*$/;
const DAY_AND_MONTH = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;

/** A date that has lost its formatting shows as the days since this one. */
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
/** A two-digit year is taken to be within 50 years of this. */
const CENTURY_PIVOT = new Date(2000, 0);

const ORDERED_FORMATS: Record<DateOrder, string[]> = {
  dayFirst: ["d M yy", "d M yyyy"],
  monthFirst: ["M d yy", "M d yyyy"],
};
const WORDED_FORMATS = ["d MMMM yy", "d MMMM yyyy", "MMMM d yy", "MMMM d yyyy"];

/** The order of a column's dates, if those that can be read only one way agree. */
export function dateOrderOf(dates: string[]): DateOrder | undefined {
  const orders = new Set(dates.flatMap((date) => evidentOrder(date) ?? []));
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Whether day and month could be either way round, as in 03/04/2025. */
export function isAmbiguousDate(text: string): boolean {
  const [, first, second] = DAY_AND_MONTH.exec(partsOf(text)) ?? [];
  if (!first) return false;
  return Number(first) !== Number(second) && !evidentOrder(text);
}

/** "2025-04-03", "3 Apr 2025", "April 3rd, 2025", "03.04.25" or 45750, as 2025-04-03. */
export function readDate(text: string, columnOrder?: DateOrder): string {
  if (!columnOrder && isAmbiguousDate(text))
    throw new CellProblem("Say whether the day or the month comes first.");

  const date = toDate(partsOf(text), evidentOrder(text) ?? columnOrder);
  if (!date) throw new CellProblem("Write a whole date, such as 3 Apr 2025.");
  return lightFormat(date, "yyyy-MM-dd");
}

function toDate(
  parts: string,
  order: DateOrder = "dayFirst",
): Date | undefined {
  const [, serial] = /^(\d{5})( \d+)?$/.exec(parts) ?? [];
  if (serial) return addDays(SPREADSHEET_EPOCH, Number(serial));

  return formatsFor(parts, order)
    .map((format) => parse(parts, format, CENTURY_PIVOT))
    .find(isValid);
}

function formatsFor(parts: string, order: DateOrder): string[] {
  if (/^\d{8}$/.test(parts)) return ["yyyyMMdd"];
  if (/^\d{4} /.test(parts)) return ["yyyy M d"];
  return DAY_AND_MONTH.test(parts) ? ORDERED_FORMATS[order] : WORDED_FORMATS;
}

/** The day, month and year as they were written, with one space between them. */
function partsOf(text: string): string {
  return text
    .replace(TIME_OF_DAY, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, "")
    .replace(/[\s,./-]+/g, " ")
    .trim();
}

function evidentOrder(text: string): DateOrder | undefined {
  const [, first, second] = DAY_AND_MONTH.exec(partsOf(text)) ?? [];
  if (Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : undefined;
}
