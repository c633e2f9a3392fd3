import { nounOf } from "../normalise/families";
import type { Listing } from "../normalise/listing";
import { textOf } from "../normalise/words";
import { groupBy } from "../tally";
import { type Bottling, toBottling } from "./bottling";
import { joinFullerNames } from "./fuller-names";
import { joinWhere } from "./join";
import { essentialWords, keysOfName, marksExpression } from "./name-keys";
import {
  differOnlyByOmission,
  differOnlyInDescription,
  namesClash,
  namesDescribeAlike,
  namesDifferByASlip,
  namesResemble,
} from "./resemblance";
import {
  differOnlyByMarket,
  factsMatch,
  haveExportStrengths,
  isUnusualStrength,
  shareAList,
  soldSideBySide,
} from "./sameness";

const MOST_AT_A_RARE_STRENGTH = 3;

const SUREST_FIRST = [
  joinSameNames,
  joinSameCodes,
  joinAcrossMarkets,
  joinSimilarNames,
  joinMisspeltNames,
  joinSameRareStrengths,
  joinFullerNames,
];

export function foldListings(listings: Listing[]): Bottling[] {
  const identical = groupBy(
    listings,
    ({ source, code, words, kind, abvPct }) =>
      source === "catalog"
        ? code
        : `${textOf(words)} ${nounOf(kind)} ${abvPct}`,
  );
  return SUREST_FIRST.reduce(
    (bottlings, join) => join(bottlings),
    [...identical.values()].map(toBottling),
  );
}

export function joinByProperName(bottlings: Bottling[]): Bottling[] {
  return joinWhere(
    bottlings,
    ({ properName }) => (properName ? [properName] : []),
    () => true,
  );
}

function joinSameNames(bottlings: Bottling[]): Bottling[] {
  return joinWhere(bottlings, nameKeysOf, factsMatch);
}

function joinSameCodes(bottlings: Bottling[]): Bottling[] {
  // A barcode that one list puts on several bottles proves nothing.
  const carriers = groupBy(bottlings, ({ listings }) => [
    ...new Set(
      listings.flatMap(({ source, barcodes }) =>
        barcodes.map((barcode) => `${source} ${barcode}`),
      ),
    ),
  ]);
  const codesOf = ({ source, code, barcodes }: Listing): string[] => [
    `${source} ${code}`,
    ...barcodes.filter(
      (barcode) => carriers.get(`${source} ${barcode}`)?.length === 1,
    ),
  ];
  return joinWhere(
    bottlings,
    ({ listings }) => listings.flatMap(codesOf),
    (a, b) => namesResemble(a, b) && couldBeOne(a, b),
  );
}

function joinAcrossMarkets(bottlings: Bottling[]): Bottling[] {
  return joinWhere(
    bottlings,
    nameKeysOf,
    (a, b) => factsMatch(a, b) || differOnlyByMarket(a, b),
  );
}

function joinSimilarNames(bottlings: Bottling[]): Bottling[] {
  return joinWhere(
    bottlings,
    ({ names }) => names.map(essentialWords).flatMap(keysOfName),
    (a, b) =>
      differOnlyByOmission(a, b) &&
      (factsMatch(a, b) || haveExportStrengths(a, b)) &&
      !namesClash(a, b) &&
      (!soldSideBySide(a, b) || differOnlyInDescription(a, b)),
  );
}

function joinMisspeltNames(bottlings: Bottling[]): Bottling[] {
  const withOneWordAsInitial = ({ fullestName: name }: Bottling): string[] =>
    name.length < 2
      ? []
      : name.map((word, index) =>
          name.with(index, word.charAt(0)).sort().join(" "),
        );
  return joinWhere(
    bottlings,
    withOneWordAsInitial,
    (a, b) => namesDifferByASlip(a, b) && couldBeOne(a, b) && !shareAList(a, b),
  );
}

function joinSameRareStrengths(bottlings: Bottling[]): Bottling[] {
  const keysOf = ({ fullestName, abvPct }: Bottling): string[] =>
    fullestName
      .filter((word) => isUnusualStrength(abvPct) && !marksExpression(word))
      .map((word) => `${word} ${abvPct}`);
  const sharers = groupBy(bottlings, keysOf);
  return joinWhere(
    bottlings,
    (bottling) =>
      keysOf(bottling).filter(
        (key) => (sharers.get(key)?.length ?? 0) <= MOST_AT_A_RARE_STRENGTH,
      ),
    (a, b) => namesDescribeAlike(a, b) && couldBeOne(a, b) && !shareAList(a, b),
  );
}

function couldBeOne(a: Bottling, b: Bottling): boolean {
  return factsMatch(a, b) && !namesClash(a, b) && !soldSideBySide(a, b);
}

function nameKeysOf({ names }: Bottling): string[] {
  return names.flatMap(keysOfName);
}
