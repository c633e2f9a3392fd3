import { familyOf, isSpecific, nounOf } from "../normalise/kind";
import { proofWordOf } from "../normalise/numbers";
import { hasDigit } from "../normalise/words";
import type { Bottling } from "./bottling";
import { essentialWords, marksExpression } from "./name-keys";

const ROUNDING_ABV = 0.55;
/** Tanqueray is 47.3% in one market and 40% in another. */
const BETWEEN_MARKETS_ABV = 7.5;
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
          theirs.source === ours.source &&
          theirs.bottleMl === ours.bottleMl &&
          theirs.code !== ours.code,
      ),
  );
}

/** For two bottlings of one name and different strengths. */
export function differOnlyByMarket(a: Bottling, b: Bottling): boolean {
  return (
    nounOf(a.kind) === nounOf(b.kind) &&
    Math.abs((a.abvPct ?? 0) - (b.abvPct ?? 0)) <= BETWEEN_MARKETS_ABV &&
    ![a, b].some((bottling) => isNamedForProof(bottling) || isVintage(bottling))
  );
}

/** For two bottlings that share a barcode or a publisher's number, either of which may have been reused. */
export function namesResemble(a: Bottling, b: Bottling): boolean {
  return (
    !numbersClash(a, b) &&
    a.names.some((ours) =>
      b.names.some((theirs) =>
        resemble(essentialWords(ours), essentialWords(theirs)),
      ),
    )
  );
}

function numbersClash(a: Bottling, b: Bottling): boolean {
  const [ours = [], theirs = []] = [a, b].map(({ names }) =>
    names.flat().filter(hasDigit),
  );
  return (
    ours.some((number) => !theirs.includes(number)) &&
    theirs.some((number) => !ours.includes(number))
  );
}

function resemble(ours: string[], theirs: string[]): boolean {
  const onlyIn = (name: string[], other: string[]): string[] =>
    name.filter(
      (word) =>
        !other.some(
          (match) => match.startsWith(word) || word.startsWith(match),
        ),
    );
  const [onlyOurs, onlyTheirs] = [onlyIn(ours, theirs), onlyIn(theirs, ours)];
  const shared = ours.length - onlyOurs.length;
  if (shared === 0) return false;
  if (onlyOurs.length === 0 || onlyTheirs.length === 0) return true;
  const differences = [...onlyOurs, ...onlyTheirs];
  return shared >= differences.length && !differences.some(marksExpression);
}

export function isNamedForProof({ listings }: Bottling): boolean {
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
    names.flat().some((word) => /^(19[5-9]|20\d)\d$/.test(word))
  );
}

function strengthsOf({ listings }: Bottling): number[] {
  return listings.flatMap(({ source, abvPct }) => {
    if (abvPct === null) return [];
    // Some of Iowa's proofs are ABVs.
    return source === "iowa" ? [abvPct, abvPct * 2] : [abvPct];
  });
}
