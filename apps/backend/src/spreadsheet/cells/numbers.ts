import { parseDecimal } from "@copita/common/decimal";
import { CellProblem } from "./cell-problem";

export type DecimalMark = "." | ",";

const CURRENCY =
  /[a-z]{0,2}\p{Currency_Symbol}|eur(os?)?|usd|gbp|chf|cad|aud|nzd|jpy|sek|nok|dkk|pln|czk|zar|inr|zł|kr\.?|[.,]-$/giu;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;

/** A number with no thousands in it, or NaN. */
export function readNumber(text: string): number {
  if (/^\d([.,]\d+)?e[+-]?\d+$/i.test(text))
    return Number(text.replace(",", "."));
  return parseDecimal(text) ?? NaN;
}

/** "3", "3x" or "3 bottles". */
export function readQuantity(text: string): number {
  return readNumber(text.replace(/^[x×]|([x×]|bottles?|btls?|pcs)\.?$/i, ""));
}

/** "46,3", "46.3% vol", or 0.463 from a cell that is formatted as a percentage. */
export function readAbv(text: string): number {
  const number = readNumber(text.replace(/%|abv|vol\.?/gi, ""));
  return number < 1 ? toHundredths(number * 100) : number;
}

/** The mark that a column's prices have before their cents, if they agree on one. */
export function decimalMarkOf(prices: string[]): DecimalMark | undefined {
  const marks = new Set(
    prices.map(digitsOf).flatMap((digits) => evidentMark(digits) ?? []),
  );
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** "54.90", "€ 1.234,50" or "1'234 CHF". */
export function readPrice(
  text: string,
  columnMark?: DecimalMark,
): number | null {
  if (/^(gift(ed)?|present|free)$/i.test(text)) return null;

  const digits = digitsOf(text);
  const mark = evidentMark(digits) ?? columnMark;
  if (!mark && /^\d+\.\d{3}$/.test(digits)) {
    throw new CellProblem(
      "The point could mark thousands or decimals. Write the price with two decimals.",
    );
  }

  const [whole = "", ...decimals] = digits.split(mark ?? ".");
  const ungrouped = GROUPED_DIGITS.test(whole)
    ? whole.replace(/\D/g, "")
    : whole;
  return toHundredths(readNumber([ungrouped, ...decimals].join(".")));
}

function digitsOf(price: string): string {
  return price.replace(CURRENCY, "").replace(/[\s'’]/g, "");
}

/** "1,234" alone does not show its decimal mark, but "12,5" and "1.234.567" do. */
function evidentMark(digits: string): DecimalMark | undefined {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return undefined;

  const [last, earlier] = digits.match(/[.,]/g)?.reverse() ?? [];
  if (!last) return undefined;
  const marksThousands = last === earlier;
  if (marksThousands) return last === "." ? "," : ".";
  return last === "." ? "." : ",";
}

function toHundredths(number: number): number {
  return Number(number.toFixed(2));
}
