import { parseDecimal } from "@copita/common/decimal";
import { fromMl, toMl, type VolumeUnit } from "@copita/common/volume";

const STEP: Record<VolumeUnit, number> = { ml: 5, oz: 0.25 };
const GROUPED = /^[1-9]\d{0,2}([.,\s]\d{3})+([.,]\d{1,2})?$/;
const GROUP_SEPARATOR = /[.,\s](?=\d{3})/g;

/** For prices and ml, which never have three decimals, so that "1,750" is not read as 1.75. */
export function parseGrouped(text: string): number | null {
  const isGrouped = GROUPED.test(text.trim());
  return parseDecimal(isGrouped ? text.replace(GROUP_SEPARATOR, "") : text);
}

/** In whole ml. Null unless the text is a number. */
export function parseVolume(text: string, unit: VolumeUnit): number | null {
  const amount = unit === "ml" ? parseGrouped(text) : parseDecimal(text);
  return amount === null || Number.isNaN(amount) ? null : toMl(amount, unit);
}

/** One step up or down from a typed amount, landing on a round figure. */
export function stepVolume(
  text: string,
  unit: VolumeUnit,
  direction: 1 | -1,
): string {
  const amount = fromMl(parseVolume(text, unit) ?? 0, unit);
  const steps = Math.round(amount / STEP[unit]) + direction;
  return String(Math.max(steps, 0) * STEP[unit]);
}
