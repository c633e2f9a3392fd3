import { distance } from "fastest-levenshtein";
import { isContractionOf } from "../normalise/likeness";
import { hasDigit } from "../normalise/words";
import { type Bottling, isBare } from "./bottling";
import {
  ALTERNATIVES,
  marksExpression,
  marksVariety,
  onlyDescribes,
} from "./name-keys";

interface Comparison {
  shared: string[];
  onlyOurs: string[];
  onlyTheirs: string[];
}

const LETTERS_PER_SLIP = 4.5;
const DISTINCTIVE_LENGTH = 8;

/** Each says something that rules the other out: another number, say, or Irish against Canadian. */
export function namesClash(a: Bottling, b: Bottling): boolean {
  const [onlyOurs, onlyTheirs] = [wordsOnlyIn(a, b), wordsOnlyIn(b, a)];
  const subjects = [
    hasDigit,
    ...ALTERNATIVES.map((words) => (word: string) => words.has(word)),
  ];
  return subjects.some(
    (isAbout) => onlyOurs.some(isAbout) && onlyTheirs.some(isAbout),
  );
}

/** With only a brand in common, "Single Malt" and "Limited Edition" are no longer optional. */
export function differOnlyByOmission(a: Bottling, b: Bottling): boolean {
  return (
    !isBare(b) ||
    wordsOnlyIn(a, b).length === 0 ||
    wordsOnlyIn(b, a).length === 0
  );
}

export function differOnlyInDescription(a: Bottling, b: Bottling): boolean {
  const gist = (name: string[]): string =>
    name
      .filter((word) => !onlyDescribes(word))
      .sort()
      .join(" ");
  return a.names.some((ours) =>
    b.names.some((theirs) => gist(ours) === gist(theirs)),
  );
}

/** Enough beside a shared barcode or publisher's number, either of which may have been reused. */
export function namesResemble(a: Bottling, b: Bottling): boolean {
  return isMostlyShared(compareNames(a, b));
}

/** Enough beside a shared strength that is rare for the brand. */
export function namesDescribeAlike(a: Bottling, b: Bottling): boolean {
  const comparison = compareNames(a, b);
  const { shared, onlyOurs, onlyTheirs } = comparison;
  return (
    shared.length > 1 &&
    isMostlyShared(comparison) &&
    ![...onlyOurs, ...onlyTheirs].some(marksVariety)
  );
}

export function namesDifferByASlip(
  { fullestName: ours }: Bottling,
  { fullestName: theirs }: Bottling,
): boolean {
  const [word, ...more] = ours.filter((one) => !theirs.includes(one));
  const [other, ...others] = theirs.filter((one) => !ours.includes(one));
  if (!word || !other || more.length + others.length > 0) return false;
  // Brands as alike as Azul and Azur both make a reposado.
  const isAnchored = ours.some(
    (one) => one !== word && one.length > 3 && !marksExpression(one),
  );
  return (
    isSlip(word, other) && (isAnchored || word.length >= DISTINCTIVE_LENGTH)
  );
}

function isShortFor(short: string, long: string): boolean {
  return short.length > 1 && long.startsWith(short) && !marksExpression(short);
}

function isSlip(one: string, other: string): boolean {
  const [short = "", long = ""] = [one, other].sort(
    (a, b) => a.length - b.length,
  );
  if (long === short.replace(/y$/, "ie")) return true;
  if (short.length < 3 || hasDigit(one + other) || marksExpression(short))
    return false;
  return (
    long.startsWith(short) ||
    isContractionOf(short, long) ||
    distance(short, long) <= long.length / LETTERS_PER_SLIP
  );
}

function isMostlyShared({ shared, onlyOurs, onlyTheirs }: Comparison): boolean {
  if (shared.length === 0) return false;
  if (onlyOurs.length === 0 || onlyTheirs.length === 0) return true;
  const areOtherExpressions =
    onlyOurs.some(marksExpression) && onlyTheirs.some(marksExpression);
  return (
    shared.length >= onlyOurs.length + onlyTheirs.length && !areOtherExpressions
  );
}

export function compareNames(
  { fullestName: ours }: Bottling,
  { fullestName: theirs }: Bottling,
): Comparison {
  const has = (name: string[], word: string): boolean =>
    name.some(
      (other) =>
        other === word || isShortFor(word, other) || isShortFor(other, word),
    );
  return {
    shared: ours.filter((word) => has(theirs, word)),
    onlyOurs: ours.filter((word) => !has(theirs, word)),
    onlyTheirs: theirs.filter((word) => !has(ours, word)),
  };
}

function wordsOnlyIn(one: Bottling, other: Bottling): string[] {
  const theirs = other.names.flat();
  const unspaced = other.names.map((name) => name.join(""));
  return one.names
    .flat()
    .filter(
      (word) =>
        !theirs.includes(word) &&
        (hasDigit(word) || !unspaced.some((name) => name.includes(word))),
    );
}
