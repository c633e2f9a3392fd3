import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** The calendar day that a date falls on where the phone is. toISOString would give UTC's. */
export function toDay(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** "7 Jan 2027", from a day or an instant. */
export function formatDay(iso: string): string {
  return format(parseISO(iso), "d MMM yyyy");
}

/** Puts a typed date in year-month-day order. Unfinished text is left as it is, for the form to refuse. */
export function typedDay(text: string, isMonthFirst: boolean): string {
  const [, first, second, year] =
    /^(\d\d)(\d\d)(\d{4})$/.exec(text) ??
    /^(\d\d?)\D(\d\d?)\D(\d{4})$/.exec(text) ??
    [];
  if (!first || !second || !year) return text;

  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}
