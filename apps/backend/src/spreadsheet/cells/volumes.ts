import { toMl } from "@copita/common/volume";
import { CellProblem } from "./cell-problem";
import { readNumber } from "./numbers";

export type Unit = "ml" | "cl" | "l" | "oz";

const UNIT_SPELLINGS: [Unit, RegExp][] = [
  ["ml", /(?<![a-z])(mls?|millilit(re|er)s?)\b\.?/i],
  ["cl", /(?<![a-z])(cl|centilit(re|er)s?)\b\.?/i],
  ["l", /(?<![a-z])(l|ltr?|lit(re|er)s?)\b\.?/i],
  ["oz", /(?<![a-z])(fl\.? ?)?(oz|ounces?)\b\.?/i],
];
const ML_PER_UNIT = { ml: 1, cl: 10, l: 1000 };

const NAMED_SIZES = new Map([
  ["mini", 50],
  ["miniature", 50],
  ["fifth", 750],
  ["litre", 1000],
  ["liter", 1000],
  ["magnum", 1500],
  ["handle", 1750],
]);
const SIZES_ONLY_IN_CL = [5, 35, 37.5, 70, 72, 75];

/** The unit that a cell or a heading names. */
export function unitIn(text: string): Unit | undefined {
  return UNIT_SPELLINGS.find(([, spelling]) => spelling.test(text))?.[0];
}

/** "70 cl", "0,7 l" or "1,750 ml", in ml. A bare number is in `usualUnit`. */
export function readVolume(text: string, usualUnit: Unit): number {
  const [unit, spelling] = UNIT_SPELLINGS.find(([, spelling]) =>
    spelling.test(text),
  ) ?? [usualUnit, ""];
  const digits = text.replace(spelling, "").trim();
  if (unit === "oz") return toMl(readNumber(digits), unit);

  const amount = readNumber(
    unit === "ml"
      ? digits.replace(/^([1-9]\d?)[.,\s](\d{3})\b/, "$1$2")
      : digits,
  );
  // "0.7" under a heading of ml is a slip, and must not pass for a bottle of 1 ml.
  const ml = amount * ML_PER_UNIT[unit];
  return ml > 0 && ml < 1 ? NaN : Math.round(ml);
}

/** Whether a column's bare numbers are ml or cl, if the unmistakable ones agree. */
export function unitOfSizes(sizes: string[]): Unit | undefined {
  const units = new Set(sizes.map(evidentUnit));
  if (units.has("ml") === units.has("cl")) return undefined;
  return units.has("ml") ? "ml" : "cl";
}

export interface SizeUnits {
  /** What the heading says. */
  stated?: Unit;
  /** What the column's other sizes suggest. */
  usual?: Unit;
}

export function readSize(text: string, { stated, usual }: SizeUnits): number {
  const named = NAMED_SIZES.get(text.toLowerCase());
  if (named) return named;

  const unit = unitIn(text) ?? stated ?? evidentUnit(text) ?? usual;
  const ml = unit ? readVolume(text, unit) : NaN;
  if (Number.isNaN(ml))
    throw new CellProblem(
      "Write the size with its unit, such as 50 ml or 50 cl.",
    );
  return ml;
}

/** 0.7, 70 and 700 each have one sensible unit. 50 could be a miniature or half a litre. */
function evidentUnit(text: string): Unit | undefined {
  const number = readNumber(text.replace(/\s(?=\d{3}$)/, ""));
  if (number < 5) return "l";
  if (SIZES_ONLY_IN_CL.includes(number)) return "cl";
  return number > 175 ? "ml" : undefined;
}

/** The size in a name such as "Lagavulin 16 (20cl)". */
export function sizeInName(name: string): number | null {
  const [size] = /\b\d+([.,]\d+)? ?(ml|cl|l|litre|liter)\b/i.exec(name) ?? [];
  return size ? readVolume(size, "ml") : null;
}
