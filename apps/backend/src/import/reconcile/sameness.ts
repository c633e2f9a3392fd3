import { familyOf, isSpecific, nounOf } from "../normalise/kind";
import { isYear, proofWordOf } from "../normalise/numbers";
import { isCaskStrength } from "../normalise/strength";
import type { Bottling } from "./bottling";

const ROUNDING_ABV = 0.55;
/** Tanqueray is 47.3% in one market and 40% in another. */
const BETWEEN_MARKETS_ABV = 7.5;
/** An earlier year in a name is a founding date. */
const EARLIEST_VINTAGE = 1950;
const COMMON_STRENGTHS = [
  15, 17, 20, 21, 25, 30, 35, 37.5, 38, 40, 42, 43, 45, 46, 50,
];
const FULL_STRENGTH_ABV = 40;
/** One list's liqueur or moonshine is another's flavoured whisky. */
const LOOSE_FAMILIES = ["liqueur", "moonshine", "neutral spirit"];
const LISTS_WITH_DUPLICATES = ["iowa", "new-york"];

/** An unknown strength matches any. */
export function strengthsMatch(a: Bottling, b: Bottling): boolean {
  if (a.abvPct === null || b.abvPct === null) return true;
  const theirs = strengthsOf(b);
  return strengthsOf(a).some((one) =>
    theirs.some((other) => Math.abs(one - other) <= ROUNDING_ABV),
  );
}

export function kindsFit(a: Bottling, b: Bottling): boolean {
  const families = [familyOf(a.kind), familyOf(b.kind)];
  if (nounOf(a.kind) === nounOf(b.kind) || families.includes("other"))
    return true;
  if (soldSideBySide(a, b)) return false;
  if (families[0] === families[1])
    return [a, b].some(
      ({ kind, isKindNamed }) => !isKindNamed || !isSpecific(kind),
    );

  const isSweetened = [a, b].every(
    ({ abvPct }) => abvPct !== null && abvPct < FULL_STRENGTH_ABV,
  );
  return (
    families.some((family) => LOOSE_FAMILIES.includes(family)) &&
    (isSweetened || !a.isKindNamed || !b.isKindNamed)
  );
}

/** A list that carries both in one size is selling two different bottles. */
export function soldSideBySide(a: Bottling, b: Bottling): boolean {
  return a.listings.some(
    (ours) =>
      !LISTS_WITH_DUPLICATES.includes(ours.source) &&
      b.listings.some(
        (theirs) =>
          theirs.file === ours.file &&
          theirs.bottleMl === ours.bottleMl &&
          theirs.code !== ours.code,
      ),
  );
}

/** A stricter guard, for joins on weaker evidence. */
export function shareAList(a: Bottling, b: Bottling): boolean {
  return a.listings.some((ours) =>
    b.listings.some((theirs) => theirs.file === ours.file),
  );
}

export function isUnusualStrength(abvPct: number | null): boolean {
  return abvPct !== null && !COMMON_STRENGTHS.includes(abvPct);
}

/** For two bottlings of one name and different strengths. */
export function differOnlyByMarket(a: Bottling, b: Bottling): boolean {
  const variesByBatch = b.listings.some(({ words }) => isCaskStrength(words));
  return (
    familyOf(a.kind) === familyOf(b.kind) &&
    (nounOf(a.kind) === nounOf(b.kind) || !a.isKindNamed || !b.isKindNamed) &&
    (variesByBatch ||
      Math.abs((a.abvPct ?? 0) - (b.abvPct ?? 0)) <= BETWEEN_MARKETS_ABV) &&
    ![a, b].some((bottling) => isNamedForProof(bottling) || isVintage(bottling))
  );
}

function isNamedForProof({ listings }: Bottling): boolean {
  // New York gives every label's proof apart from its name.
  const named = listings.filter(({ source }) => source !== "new-york");
  return (
    named.length > 0 &&
    named.every(({ words, abvPct }) => proofWordOf(words, abvPct))
  );
}

/** Casks of one year differ in little but their strength. */
function isVintage({ names, kind, spiritId }: Bottling): boolean {
  return (
    !spiritId &&
    kind.type === "whisky" &&
    names
      .flat()
      .some((word) => isYear(word) && Number(word) >= EARLIEST_VINTAGE)
  );
}

function strengthsOf({ listings }: Bottling): number[] {
  return listings.flatMap(({ source, abvPct }) => {
    if (abvPct === null) return [];
    // Some of Iowa's proofs are ABVs.
    return source === "iowa" ? [abvPct, abvPct * 2] : [abvPct];
  });
}
