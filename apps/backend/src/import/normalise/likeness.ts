import { distance } from "fastest-levenshtein";

const SHORTEST_TYPO = 6;

/** One letter wrong, or two swapped. A plural is no typo. */
export function isTypoOf(key: string, meant: string): boolean {
  if (key.length < SHORTEST_TYPO || Math.abs(key.length - meant.length) > 1)
    return false;
  if (key === `${meant}s` || meant === `${key}s`) return false;
  const edits = distance(key, meant);
  return (
    edits === 1 || (edits === 2 && sortLetters(key) === sortLetters(meant))
  );
}

/** DANCNG for DANCING. */
export function isContractionOf(key: string, meant: string): boolean {
  return (
    key.length < meant.length &&
    hasLettersInOrder(meant, key) &&
    consonantsOf(key) === consonantsOf(meant)
  );
}

/** CARIB for CARIBBEAN. */
export function isStartOf(key: string, meant: string): boolean {
  return meant.startsWith(key) && meant !== key && meant !== `${key}s`;
}

function hasLettersInOrder(text: string, letters: string): boolean {
  let found = 0;
  for (const letter of text) if (letter === letters[found]) found++;
  return found === letters.length;
}

function consonantsOf(key: string): string {
  return key.replace(/[aeiou]/g, "").replace(/(.)\1+/g, "$1");
}

function sortLetters(key: string): string {
  return [...key].sort().join("");
}
