import { type Entry, hasWord } from "./catalog-index";
import type { Clues } from "./label-clues";
import { sum } from "./sum";
import { OTHER_KINDS, RIVAL_KINDS, SPIRIT_KINDS } from "./word-lists";
import { isOnAnyLabel } from "./words";

/** A producer or a region is shared by a whole range, so it counts for less than the name. */
const FACT_SHARE = 0.75;

/** Only about one word of a name in twelve goes unprinted or unread, and this is that surprise. */
const UNSEEN_WORD_COST = 2.5;

/** Labels often leave out "the" or "year old", or print them too small to read. */
const UNSEEN_FILLER_COST = 0.3;

/** A gin's label rules out the same brand's vodka. Not outright: a whisky can mention rum casks. */
const WRONG_KIND_COST = 4;

/** For a label that says "lager" or "juice", and names no spirit. It outweighs any one word. */
const NOT_A_SPIRIT_COST = 12;

/** Only a word that was read this surely may count against a spirit. */
export const PLAINLY_PRINTED = 0.75;

export interface LabelFit {
  entry: Entry;
  /** The weight of the clues that speak for it. */
  support: number;
  /** The cost of what its label should say and this one does not. */
  doubt: number;
}

export function fitEntries(entries: Entry[], clues: Clues): LabelFit[] {
  const clashOf = kindClashWith(clues);
  return entries.map((entry) => ({
    entry,
    support: supportFor(entry, clues),
    doubt:
      sum(entry.nameWords.map((word) => unseenCost(word, clues))) +
      clashOf(entry),
  }));
}

function supportFor({ nameWords, factWords }: Entry, clues: Clues): number {
  const weightOf = (word: string): number => clues.get(word)?.weight ?? 0;
  return (
    sum(nameWords.map(weightOf)) + FACT_SHARE * sum(factWords.map(weightOf))
  );
}

/** Squared, so that a word which was half read is mostly forgiven. */
function unseenCost(word: string, clues: Clues): number {
  const unseen = 1 - (clues.get(word)?.certainty ?? 0);
  return (
    unseen ** 2 * (isOnAnyLabel(word) ? UNSEEN_FILLER_COST : UNSEEN_WORD_COST)
  );
}

export function printsAny(clues: Clues, words: string[]): boolean {
  return words.some(
    (word) => (clues.get(word)?.certainty ?? 0) >= PLAINLY_PRINTED,
  );
}

function kindClashWith(clues: Clues): (entry: Entry) => number {
  if (printsAny(clues, OTHER_KINDS) && !printsAny(clues, SPIRIT_KINDS))
    return () => NOT_A_SPIRIT_COST;

  const stated = RIVAL_KINDS.filter((rivals) => printsAny(clues, rivals));
  return (entry) => {
    const clashes = stated
      .map((rivals) => rivals.filter((kind) => hasWord(entry, kind)))
      .some((ownKinds) => ownKinds.length > 0 && !printsAny(clues, ownKinds));
    return clashes ? WRONG_KIND_COST : 0;
  };
}
