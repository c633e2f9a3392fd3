import { familyOf, isSpecific, nounOf } from "../normalise/families";
import { isYear, proofWordOf } from "../normalise/numbers";
import { isCaskStrength } from "../normalise/strength";
import { isCareless } from "../sources/publishers";
import { type Bottling, isBare } from "./bottling";

const ROUNDING_ABV = 0.55;
/** Tanqueray is 47.3% in one market and 40% in another. */
const BETWEEN_MARKETS_ABV = 7.5;
/** An earlier year in a name is a founding date. */
const OLDEST_LABEL_YEAR = 1950;
const COMMON_STRENGTHS = [
  15, 17, 20, 21, 25, 30, 35, 37.5, 38, 40, 42, 43, 45, 46, 50,
];
const EXPORT_STRENGTHS = [37.5, 38, 40, 43];
const FULL_STRENGTH_ABV = 40;
/** One list's liqueur or moonshine is another's flavoured whisky. */
const LOOSE_FAMILIES = ["liqueur", "moonshine", "neutral spirit"];

export function factsMatch(a: Bottling, b: Bottling): boolean {
  return strengthsMatch(a, b) && kindsFit(a, b);
}

/** An unknown strength matches any. */
function strengthsMatch(a: Bottling, b: Bottling): boolean {
  if (a.abvPct === null || b.abvPct === null) return true;
  const theirs = strengthsOf(b);
  return strengthsOf(a).some((one) =>
    theirs.some((other) => Math.abs(one - other) <= ROUNDING_ABV),
  );
}

function kindsFit(a: Bottling, b: Bottling): boolean {
  const families = [familyOf(a.kind), familyOf(b.kind)];
  if (nounOf(a.kind) === nounOf(b.kind) || families.includes("other"))
    return true;
  const shareUnusualStrength =
    a.abvPct === b.abvPct && isUnusualStrength(a.abvPct);
  if (
    families[0] === families[1] &&
    shareUnusualStrength &&
    !(isSpecific(a.kind) && isSpecific(b.kind))
  )
    return true;
  if (soldSideBySide(a, b)) return false;
  if (families[0] === families[1]) return [a, b].some(couldBeNarrower);

  const isSweetened = [a, b].every(
    ({ abvPct }) => abvPct !== null && abvPct < FULL_STRENGTH_ABV,
  );
  return (
    families.some((family) => LOOSE_FAMILIES.includes(family)) &&
    (isSweetened || !a.isKindNamed || !b.isKindNamed)
  );
}

/** "Pellehaut Réserve Brandy" may be an armagnac, but a brand's plain "Whiskey" is not its bourbon. */
function couldBeNarrower(bottling: Bottling): boolean {
  const { kind, isKindNamed } = bottling;
  return (
    !isKindNamed ||
    (!isSpecific(kind) && !(kind.type === "whisky" && isBare(bottling)))
  );
}

/** A list that carries both in one size is selling two different bottles. */
export function soldSideBySide(a: Bottling, b: Bottling): boolean {
  return a.listings.some(
    (ours) =>
      !isCareless(ours.source) &&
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
  const areOneKind =
    nounOf(a.kind) === nounOf(b.kind) ||
    (familyOf(a.kind) === familyOf(b.kind) &&
      !(a.isKindNamed && b.isKindNamed));
  return (
    areOneKind &&
    (strengthGap(a, b) <= BETWEEN_MARKETS_ABV ||
      hasNoFixedStrength(a) ||
      hasUnsureStrength(b)) &&
    ![a, b].some((bottling) => isNamedForProof(bottling) || isVintage(bottling))
  );
}

export function strengthGap(a: Bottling, b: Bottling): number {
  return Math.abs((a.abvPct ?? 0) - (b.abvPct ?? 0));
}

/** A starter bottle's strength is left out where it varies. */
function hasNoFixedStrength({ listings }: Bottling): boolean {
  return listings.some(
    ({ source, abvPct }) => source === "catalog" && abvPct === null,
  );
}

function hasUnsureStrength({ listings }: Bottling): boolean {
  return listings.every(
    ({ words, source }) => isCaskStrength(words) || source === "iowa",
  );
}

/** The narrower form of that, for names that are only alike: 40% at home and 43% abroad, say. */
export function haveExportStrengths(a: Bottling, b: Bottling): boolean {
  return (
    [a, b].every(({ abvPct }) => EXPORT_STRENGTHS.includes(abvPct ?? 0)) &&
    differOnlyByMarket(a, b) &&
    !shareAList(a, b)
  );
}

function isNamedForProof({ listings }: Bottling): boolean {
  const silent = listings.filter(
    ({ words, abvPct }) => !proofWordOf(words, abvPct),
  );
  return (
    silent.length < listings.length &&
    silent.every(({ source }) => isCareless(source))
  );
}

/** Casks of one year differ in little but their strength. */
function isVintage({ names, kind, spiritId }: Bottling): boolean {
  return (
    !spiritId &&
    kind.type === "whisky" &&
    names
      .flat()
      .some((word) => isYear(word) && Number(word) >= OLDEST_LABEL_YEAR)
  );
}

function strengthsOf({ listings }: Bottling): number[] {
  return listings.flatMap(({ source, abvPct }) => {
    if (abvPct === null) return [];
    // Some of Iowa's proofs are ABVs.
    return source === "iowa" ? [abvPct, abvPct * 2] : [abvPct];
  });
}
