export type VolumeUnit = "ml" | "oz";

const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, oz: 29.5735295625 };
const COUNTRIES_OF_750_ML = ["US", "CA"];
const AMOUNT_FORMAT = new Intl.NumberFormat("en", { maximumFractionDigits: 1 });

/** The size of a bottle whose barcode did not tell it, for a member in `country`. */
export function defaultBottleMl(country: string): number {
  return COUNTRIES_OF_750_ML.includes(country) ? 750 : 700;
}

/** Amounts are kept in whole ml. An ounce is the US fluid ounce. */
export function toMl(amount: number, unit: VolumeUnit): number {
  return Math.round(amount * ML_PER_UNIT[unit]);
}

/** To two decimals, which is fine enough for `toMl` to give the same ml back. */
export function fromMl(ml: number, unit: VolumeUnit): number {
  return Number((ml / ML_PER_UNIT[unit]).toFixed(2));
}

/** "1,750" or "59.2". */
export function formatAmount(ml: number, unit: VolumeUnit): string {
  return AMOUNT_FORMAT.format(ml / ML_PER_UNIT[unit]);
}

/** "1,750 ml" or "59.2 oz". */
export function formatVolume(ml: number, unit: VolumeUnit): string {
  return `${formatAmount(ml, unit)} ${unit}`;
}
