import { isCareless } from "../sources/publishers";
import { groupBy } from "../tally";
import { type Bottling, isBare, isVouchedFor, listCount } from "./bottling";
import { lookalikesOf } from "./lookalikes";
import { differOnlyByOmission } from "./resemblance";
import {
  differOnlyByMarket,
  factsMatch,
  shareAList,
  soldSideBySide,
  strengthGap,
} from "./sameness";

/** A name that more lists than this agree on is a bottle of its own. */
const MOST_LISTS = 2;
const NEARBY_ABV = 5;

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
      (bottling) =>
        !isVouchedFor(bottling) && listCount(bottling) <= MOST_LISTS,
    )
    .map((bottling) => ({
      bottling,
      evidence: evidenceFor(bottling, hasBarcode(bottling)),
    }))
    .sort((a, b) => a.evidence - b.evidence);

  const doubtful = new Set<Bottling>();
  for (const { bottling } of weakestFirst) {
    const others = (byWord.get(bottling.fullestName[0] ?? "") ?? []).filter(
      (other) => other !== bottling && !doubtful.has(other),
    );
    const lookalikes = lookalikesOf(bottling, others);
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

    return (
      strengthGap(bottling, other) <= NEARBY_ABV &&
      differOnlyByMarket(bottling, other) &&
      !shareAList(bottling, other)
    );
  });
}
