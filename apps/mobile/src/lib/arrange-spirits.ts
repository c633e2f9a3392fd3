import { compatibilityScore } from "@copita/common/compatibility";
import { foldText } from "@copita/common/fold";
import type { Aroma } from "@copita/validators/aroma";
import type { SpiritFilters, SpiritSort } from "@copita/validators/catalog";
import type { SpiritSummary } from "@copita/validators/spirit";

export interface SpiritArrangement {
  filters?: SpiritFilters;
  sort?: SpiritSort;
}

const BELOW_ANY = -1;

/** Explore's filters and orders for the spirits on the phone, which cannot tell the best known. */
export function arrangeSpirits(
  spirits: SpiritSummary[],
  { filters = {}, sort }: SpiritArrangement,
  taste: Aroma,
): SpiritSummary[] {
  const passing = spirits.filter((spirit) => passes(spirit, filters));

  switch (sort) {
    case "name":
      return passing.sort((a, b) =>
        foldText(a.name) < foldText(b.name) ? -1 : 1,
      );
    case "rating":
      return highestFirst(passing, ({ ratingAvg }) => ratingAvg);
    case "match":
      return highestFirst(passing, (spirit) =>
        compatibilityScore(taste, spirit),
      );
    default:
      return passing;
  }
}

function passes(
  spirit: SpiritSummary,
  { type, country, minAge, maxAge, minRating }: SpiritFilters,
): boolean {
  return (
    (!type || spirit.type === type) &&
    (!country || spirit.country === country) &&
    (!minAge || (spirit.ageYears ?? BELOW_ANY) >= minAge) &&
    (!maxAge || (spirit.ageYears ?? Infinity) <= maxAge) &&
    (!minRating || (spirit.ratingAvg ?? BELOW_ANY) >= minRating)
  );
}

function highestFirst(
  spirits: SpiritSummary[],
  figureOf: (spirit: SpiritSummary) => number | null,
): SpiritSummary[] {
  return spirits.sort(
    (a, b) => (figureOf(b) ?? BELOW_ANY) - (figureOf(a) ?? BELOW_ANY),
  );
}
