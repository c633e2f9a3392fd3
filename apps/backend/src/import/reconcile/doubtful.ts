import { familyOf } from "../normalise/kind";
import { hasDigit } from "../normalise/words";
import { isCareless } from "../sources/publishers";
import { groupBy } from "../tally";
import {
  type Bottling,
  hasKnownBrand,
  hasOwnName,
  isBare,
  listCount,
} from "./bottling";
import { isFlavour, marksExpression, marksVariety } from "./name-keys";
import { compareNames, differOnlyByOmission, namesClash } from "./resemblance";
import {
  differOnlyByMarket,
  factsMatch,
  shareAList,
  soldSideBySide,
} from "./sameness";

/** A name that more lists than this agree on is a bottle of its own. */
const MOST_LISTS = 2;
const SMALL_RANGE = 4;
const NEARBY_ABV = 5;
const FULL_STRENGTH_ABV = 37.5;

/**
 * Bottlings that may well be a better known one, but not surely enough to join it.
 * Keeping one risks a twin and joining it risks a wrong merge, so it is left out.
 */
export function findDoubtful(
  bottlings: Bottling[],
  hasBarcode: (bottling: Bottling) => boolean,
): Set<Bottling> {
  const byWord = groupBy(bottlings, ({ fullestName }) => fullestName);
  const weakestFirst = bottlings
    .filter(
      (bottling) => !bottling.spiritId && listCount(bottling) <= MOST_LISTS,
    )
    .map((bottling) => ({
      bottling,
      evidence: evidenceFor(bottling, hasBarcode(bottling)),
    }))
    .sort((a, b) => a.evidence - b.evidence);

  const doubtful = new Set<Bottling>();
  for (const { bottling } of weakestFirst) {
    const relatives = (byWord.get(bottling.fullestName[0] ?? "") ?? []).filter(
      (other) =>
        other !== bottling &&
        !doubtful.has(other) &&
        shareABrand(bottling, other),
    );
    const lookalikes = relatives.filter(
      (other) =>
        addsLittleTo(bottling, other, relatives) &&
        !namesClash(bottling, other),
    );
    const isDoubtful = hasBarcode(bottling)
      ? isLikelyOneOf(bottling, lookalikes)
      : isPossiblyOneOf(bottling, lookalikes);
    if (isDoubtful) doubtful.add(bottling);
  }
  return doubtful;
}

function evidenceFor(bottling: Bottling, hasBarcode: boolean): number {
  const isOnCarefulList = bottling.listings.some(
    ({ source }) => !isCareless(source),
  );
  return (
    4 * listCount(bottling) + 2 * Number(hasBarcode) + Number(isOnCarefulList)
  );
}

/** A barcode of its own speaks for a bottle, so the case against it must be strong. */
function isLikelyOneOf(bottling: Bottling, lookalikes: Bottling[]): boolean {
  const matching = lookalikes.filter((other) => factsMatch(bottling, other));
  if (isBare(bottling) && matching.length > 1) return false;
  return matching.some(
    (other) =>
      !shareAList(bottling, other) &&
      listCount(other) >= listCount(bottling) &&
      differOnlyByOmission(other, bottling),
  );
}

function isPossiblyOneOf(bottling: Bottling, lookalikes: Bottling[]): boolean {
  if (bottling.abvPct === null && isBare(bottling)) return true;

  // Oregon's file and Michigan's sheet keep a product's old name beside its new one.
  const listings = bottling.listings.filter(
    ({ source, file }) => source !== "oregon" && !file.endsWith(".xlsx"),
  );
  return lookalikes.some((other) => {
    if (listCount(other) < listCount(bottling)) return false;
    if (factsMatch(bottling, other))
      return !soldSideBySide(
        isBare(bottling) ? bottling : { ...bottling, listings },
        other,
      );
    const gap = Math.abs((bottling.abvPct ?? 0) - (other.abvPct ?? 0));
    return (
      gap <= NEARBY_ABV &&
      differOnlyByMarket(bottling, other) &&
      !shareAList(bottling, other)
    );
  });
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
  if (
    onlyTheirs.length > 0 ||
    onlyOurs.some((word) => marksVariety(word) || hasDigit(word))
  )
    return false;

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
