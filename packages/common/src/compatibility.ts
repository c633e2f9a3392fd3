import { AROMA_FAMILIES, type Aroma } from "@copita/validators/aroma";
import type { SpiritSummary } from "@copita/validators/spirit";

export const MIN_REVIEWS_FOR_SCORE = 3;

/** How well a spirit suits a taste, from 0 to 100, or null when there is too little to go on. */
export function compatibilityScore(
  taste: Aroma,
  {
    communityAroma,
    ratingCount,
  }: Pick<SpiritSummary, "communityAroma" | "ratingCount">,
): number | null {
  if (ratingCount < MIN_REVIEWS_FOR_SCORE) return null;

  const lengths = Math.sqrt(
    sumOfProducts(taste, taste) * sumOfProducts(communityAroma, communityAroma),
  );
  if (lengths === 0) return null;
  return Math.round((100 * sumOfProducts(taste, communityAroma)) / lengths);
}

export function hasAroma(aroma: Aroma): boolean {
  return Object.values(aroma).some((intensity) => intensity > 0);
}

function sumOfProducts(left: Aroma, right: Aroma): number {
  return AROMA_FAMILIES.reduce(
    (sum, family) => sum + (left[family] ?? 0) * (right[family] ?? 0),
    0,
  );
}
