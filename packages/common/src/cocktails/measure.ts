import type { RecipeLine } from "@copita/validators/cocktail";
import { formatVolume, type VolumeUnit } from "../volume";

// A bar's ounce is a round 30 ml, and a jigger is marked in quarters and thirds of it.
const BAR_OUNCE_ML = 30;
const TEASPOON_ML = 5;
const JIGGER_MARKS = [
  { ml: 0, fraction: "" },
  { ml: 7.5, fraction: "¼" },
  { ml: 10, fraction: "⅓" },
  { ml: 15, fraction: "½" },
  { ml: 20, fraction: "⅔" },
  { ml: 22.5, fraction: "¾" },
  { ml: 30, fraction: "" },
];

/** "22.5 ml", "¾ oz" or "2 dashes". */
export function formatMeasure(
  { amountMl, measure = "" }: RecipeLine,
  unit: VolumeUnit,
): string {
  if (amountMl === null) return measure;
  if (unit === "ml") return formatVolume(amountMl, unit);
  if (amountMl <= TEASPOON_ML) return `${amountMl / TEASPOON_ML} tsp`;

  const rest = amountMl % BAR_OUNCE_ML;
  const mark = JIGGER_MARKS.reduce((nearest, next) =>
    Math.abs(next.ml - rest) <= Math.abs(nearest.ml - rest) ? next : nearest,
  );
  const ounces = Math.floor((amountMl - rest + mark.ml) / BAR_OUNCE_ML);
  return `${ounces || ""}${mark.fraction} oz`;
}
