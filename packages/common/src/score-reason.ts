import {
  type Aroma,
  AROMA_FAMILIES,
  type AromaFamily,
} from "@copita/validators/aroma";
import type { SpiritSummary } from "@copita/validators/spirit";
import {
  compatibilityScore,
  hasAroma,
  MIN_REVIEWS_FOR_SCORE,
} from "./compatibility";
import { capitalise } from "./wording";

const GOOD_MATCH = 65;

/** One line on why a spirit has its score, or why it has none. */
export function explainScore(
  taste: Aroma,
  spirit: Pick<SpiritSummary, "communityAroma" | "ratingCount">,
): string {
  if (!hasAroma(taste))
    return "Set your taste to see how well this bottle suits you.";
  if (spirit.ratingCount < MIN_REVIEWS_FOR_SCORE)
    return `No match score yet: ${spirit.ratingCount} of ${MIN_REVIEWS_FOR_SCORE} reviews.`;

  const score = compatibilityScore(taste, spirit);
  if (score === null)
    return "No match score yet: no review describes its aromas.";

  const liking = (family: AromaFamily): number => taste[family] ?? 0;
  const intensity = (family: AromaFamily): number =>
    spirit.communityAroma[family] ?? 0;
  if (score < GOOD_MATCH)
    return `Mostly ${nameStrongest(intensity)}, while you prefer ${nameStrongest(liking)}.`;

  const shared = nameStrongest((family) => liking(family) * intensity(family));
  return `${capitalise(shared)}, as you like it.`;
}

function nameStrongest(strengthOf: (family: AromaFamily) => number): string {
  return AROMA_FAMILIES.filter((family) => strengthOf(family) > 0)
    .sort((left, right) => strengthOf(right) - strengthOf(left))
    .slice(0, 2)
    .join(" and ");
}
