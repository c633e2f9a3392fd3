import { familyOf } from "../normalise/families";
import { hasDigit } from "../normalise/words";
import {
  type Bottling,
  hasKnownBrand,
  hasOwnName,
  isBare,
  listCount,
} from "./bottling";
import { isFlavour, marksExpression, marksVariety } from "./name-keys";
import { compareNames, namesClash } from "./resemblance";
import { isUnusualStrength, shareAList } from "./sameness";

const SMALL_RANGE = 4;
const FULL_STRENGTH_ABV = 37.5;

/** The bottlings whose names are this one's with a few words added or left off. */
export function lookalikesOf(
  bottling: Bottling,
  others: Bottling[],
): Bottling[] {
  const relatives = others.filter((other) => shareABrand(bottling, other));
  return relatives.filter(
    (other) =>
      addsLittleTo(bottling, other, relatives) && !namesClash(bottling, other),
  );
}

function shareABrand(bottling: Bottling, other: Bottling): boolean {
  const shared = bottling.fullestName.filter((word) =>
    other.fullestName.includes(word),
  );
  if (shared.length === 1)
    return (
      hasKnownBrand(bottling) === hasKnownBrand(other) &&
      shared[0] === other.fullestName[0]
    );
  return (
    shared.includes(other.fullestName[0] ?? "") ||
    (shared.length === bottling.fullestName.length &&
      !marksExpression(shared[0] ?? ""))
  );
}

function addsLittleTo(
  bottling: Bottling,
  other: Bottling,
  relatives: Bottling[],
): boolean {
  const { shared, onlyOurs, onlyTheirs } = compareNames(bottling, other);
  if (onlyOurs.length === 0) return couldLeaveOff(bottling, onlyTheirs);
  if (onlyTheirs.length > 0 || onlyOurs.some(marksVariety)) return false;

  // A list that lacks a widely listed bottle more likely has it under a longer name.
  const standsIn = listCount(other) > 1 && !shareAList(bottling, other);
  if (onlyOurs.some(hasDigit))
    return (
      standsIn &&
      !isBare(other) &&
      isUnusualStrength(bottling.abvPct) &&
      bottling.abvPct === other.abvPct &&
      onlyOurs.length === 1
    );
  if (standsIn && !onlyOurs.some(marksExpression)) return true;

  // A list with one bottle of a small range nearly always has the one that other lists have.
  const range = relatives.filter(
    ({ kind }) => familyOf(kind) === familyOf(bottling.kind),
  );
  if (
    range.length < SMALL_RANGE &&
    !range.some((relative) => shareAList(bottling, relative))
  )
    return true;
  return (
    !onlyOurs.some(marksExpression) &&
    !isBare(other) &&
    shared.length >= onlyOurs.length
  );
}

function couldLeaveOff(bottling: Bottling, words: string[]): boolean {
  if (!isBare(bottling))
    return hasOwnName(bottling) || !words.some(marksVariety);
  // A plain vodka is a bottle of its own beside its flavours, but there is no plain liqueur.
  const isPlainSpirit =
    bottling.kind.type !== "other" &&
    (bottling.abvPct ?? 0) >= FULL_STRENGTH_ABV;
  return !(isPlainSpirit && words.some(isFlavour));
}
