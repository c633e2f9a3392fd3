import { parseDecimal } from "@copita/common/decimal";

const ML_PER_UNIT: Record<string, number> = { ml: 1, cl: 10, l: 1000 };
const LARGEST_BOTTLE_ML = 20_000;

/** Lists write an unknown number as a blank, a zero or a word. */
export function readNumber(text: string): number | null {
  return parseDecimal(text.replace("%", "")) || null;
}

export function abvOfProof(text: string): number | null {
  const proof = readNumber(text);
  return proof && proof / 2;
}

/** Reads "750 ML", "70cl" or "1,75 L". */
export function readBottleMl(text: string): number | null {
  const [, amount = "", unit = ""] =
    /(?<![\d.,+-])([\d.,]+)\s*(ml|cl|l)/.exec(text.toLowerCase()) ?? [];
  const ml = Math.round((readNumber(amount) ?? 0) * (ML_PER_UNIT[unit] ?? 0));
  return ml > 0 && ml <= LARGEST_BOTTLE_ML ? ml : null;
}
