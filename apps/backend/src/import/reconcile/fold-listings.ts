import { nounOf } from "../normalise/kind";
import type { Listing } from "../normalise/listing";
import { textOf } from "../normalise/words";
import { groupBy } from "../tally";
import { type Bottling, joinBottlings, toBottling } from "./bottling";
import { joinFullerNames } from "./fuller-names";
import { essentialWords, keysOfName, marksExpression } from "./name-keys";
import {
  namesDescribeAlike,
  namesDifferByASlip,
  namesResemble,
} from "./resemblance";
import {
  differOnlyByMarket,
  isUnusualStrength,
  kindsFit,
  shareAList,
  soldSideBySide,
  strengthsMatch,
} from "./sameness";

const MOST_AT_A_RARE_STRENGTH = 3;

/** Folds listings into bottlings, on the surest evidence first. */
export function foldListings(listings: Listing[]): Bottling[] {
  const identical = groupBy(
    listings,
    ({ source, code, words, kind, abvPct }) =>
      source === "catalog"
        ? code
        : `${textOf(words)} ${nounOf(kind)} ${abvPct}`,
  );
  const steps = [
    joinSameNames,
    joinSameCodes,
    joinAcrossMarkets,
    joinSimilarNames,
    joinMisspeltNames,
    joinSameRareStrengths,
    joinFullerNames,
  ];
  return steps.reduce(
    (bottlings, step) => step(bottlings),
    [...identical.values()].map(toBottling),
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
    (a, b) => factsMatch(a, b) && namesResemble(a, b) && !soldSideBySide(a, b),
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
    (a, b) => factsMatch(a, b) && !soldSideBySide(a, b),
  );
}

function joinMisspeltNames(bottlings: Bottling[]): Bottling[] {
  const withOneWordAsInitial = (name: string[]): string[] =>
    name.map((word, index) =>
      name.with(index, word.charAt(0)).sort().join(" "),
    );
  return joinWhere(
    bottlings,
    ({ names }) =>
      names
        .map(essentialWords)
        .filter((name) => name.length > 1)
        .flatMap(withOneWordAsInitial),
    (a, b) => namesDifferByASlip(a, b) && factsMatch(a, b) && !shareAList(a, b),
  );
}

function joinSameRareStrengths(bottlings: Bottling[]): Bottling[] {
  const keysOf = ({ names, abvPct }: Bottling): string[] =>
    isUnusualStrength(abvPct)
      ? [
          ...new Set(
            names
              .flat()
              .filter((word) => !marksExpression(word))
              .map((word) => `${word} ${abvPct}`),
          ),
        ]
      : [];
  const sharers = groupBy(bottlings, keysOf);
  return joinWhere(
    bottlings,
    (bottling) =>
      keysOf(bottling).filter(
        (key) => (sharers.get(key)?.length ?? 0) <= MOST_AT_A_RARE_STRENGTH,
      ),
    (a, b) => kindsFit(a, b) && namesDescribeAlike(a, b) && !shareAList(a, b),
  );
}

function factsMatch(a: Bottling, b: Bottling): boolean {
  return strengthsMatch(a, b) && kindsFit(a, b);
}

function nameKeysOf({ names }: Bottling): string[] {
  return names.flatMap(keysOfName);
}

/** Each bottling joins the best known one that shares a key with it and passes the test. */
function joinWhere(
  bottlings: Bottling[],
  keysOf: (bottling: Bottling) => string[],
  areSame: (host: Bottling, guest: Bottling) => boolean,
): Bottling[] {
  const hosts: { bottling: Bottling }[] = [];
  const hostsByKey = new Map<string, typeof hosts>();
  for (const guest of bottlings.toSorted(bestKnownFirst)) {
    const keys = [...new Set(keysOf(guest))];
    // Only a moderator merges two spirits of the catalog.
    const candidates = guest.spiritId
      ? []
      : keys.flatMap((key) => hostsByKey.get(key) ?? []);
    const match = candidates.find(({ bottling }) => areSame(bottling, guest));
    const host = match ?? { bottling: guest };
    if (match) match.bottling = joinBottlings(match.bottling, guest);
    else hosts.push(host);
    for (const key of keys)
      hostsByKey.set(key, [...new Set(hostsByKey.get(key)).add(host)]);
  }
  return hosts.map(({ bottling }) => bottling);
}

function bestKnownFirst(a: Bottling, b: Bottling): number {
  return (
    Number(b.spiritId !== null) - Number(a.spiritId !== null) ||
    b.listings.length - a.listings.length
  );
}
