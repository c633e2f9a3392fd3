import { distance } from "fastest-levenshtein";
import { isContractionOf } from "../normalise/likeness";
import { hasDigit } from "../normalise/words";
import type { Bottling } from "./bottling";
import { essentialWords, marksExpression, marksVariety } from "./name-keys";

interface Comparison {
  shared: string[];
  onlyOurs: string[];
  onlyTheirs: string[];
}

/** Enough beside a shared barcode or publisher's number, either of which may have been reused. */
export function namesResemble(a: Bottling, b: Bottling): boolean {
  return !numbersClash(a, b) && compareNames(a, b).some(isMostlyShared);
}

/** Enough beside a shared strength that is rare for the brand. */
export function namesDescribeAlike(a: Bottling, b: Bottling): boolean {
  return (
    !numbersClash(a, b) &&
    compareNames(a, b).some(
      (comparison) =>
        comparison.shared.length > 1 &&
        isMostlyShared(comparison) &&
        ![...comparison.onlyOurs, ...comparison.onlyTheirs].some(marksVariety),
    )
  );
}

export function namesDifferByASlip(a: Bottling, b: Bottling): boolean {
  return a.names.map(essentialWords).some((ours) =>
    b.names.map(essentialWords).some((theirs) => {
      const [word, ...more] = ours.filter((one) => !theirs.includes(one));
      const [other, ...others] = theirs.filter((one) => !ours.includes(one));
      if (!word || !other || more.length + others.length > 0) return false;
      // Brands as alike as Azul and Azur both make a reposado.
      const isAnchored = ours.some(
        (one) => one !== word && one.length > 3 && !marksExpression(one),
      );
      return isSlip(word, other) && (isAnchored || word.length > 7);
    }),
  );
}

function isSlip(one: string, other: string): boolean {
  const [short = "", long = ""] = [one, other].sort(
    (a, b) => a.length - b.length,
  );
  if (short.length < 3 || hasDigit(one + other) || marksExpression(short))
    return false;
  return (
    long.startsWith(short) ||
    isContractionOf(short, long) ||
    distance(short, long) <= Math.floor(long.length / 4.5)
  );
}

function isMostlyShared({ shared, onlyOurs, onlyTheirs }: Comparison): boolean {
  if (shared.length === 0) return false;
  if (onlyOurs.length === 0 || onlyTheirs.length === 0) return true;
  const differences = [...onlyOurs, ...onlyTheirs];
  return (
    shared.length >= differences.length &&
    !(onlyOurs.some(marksExpression) && onlyTheirs.some(marksExpression))
  );
}

function compareNames(a: Bottling, b: Bottling): Comparison[] {
  const isIn = (name: string[]) => (word: string) =>
    name.some((other) =>
      hasDigit(word)
        ? other === word
        : other.startsWith(word) || word.startsWith(other),
    );
  return a.names.map(essentialWords).flatMap((ours) =>
    b.names.map(essentialWords).map((theirs) => ({
      shared: ours.filter(isIn(theirs)),
      onlyOurs: ours.filter((word) => !isIn(theirs)(word)),
      onlyTheirs: theirs.filter((word) => !isIn(ours)(word)),
    })),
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
