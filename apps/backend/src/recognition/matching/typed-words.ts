import type { CatalogIndex } from "./catalog-index";
import { sightingsAt, spellingsStartingWith } from "./vocabulary";
import { FILLER_WORDS } from "./word-lists";
import { isNumber, spellingsOf, withoutMeasures, wordFor } from "./words";

/** More than any name has. It bounds the work that a pasted paragraph can cause. */
const MAX_TYPED_WORDS = 20;

/** "Bunna" may be Bunnahabhain, but two letters begin too many words. */
const MIN_SHORT_FORM_LETTERS = 3;

/** How well a word is meant by its first letters, or by a spelling with one slip. Exact is 1. */
const SHORT_FORM_FIT = 0.75;
const FIT_PER_SLIP = 0.75;

export interface TypedWord {
  word: string;
  /** The catalog's words that it could stand for, and how well, from 0 to 1. */
  meanings: Map<string, number>;
}

export function typedWordsOf(index: CatalogIndex, name: string): TypedWord[] {
  const spellings = spellingsOf(withoutMeasures(name)).slice(
    0,
    MAX_TYPED_WORDS,
  );

  return spellings.map((spelling, position) => {
    const meanings = looseMeanings(index, spelling);
    meanings.set(wordFor(spelling), 1);
    // "Glen Dronach" is GlenDronach.
    for (const first of [position - 1, position]) {
      const pair = spellings.slice(Math.max(0, first), first + 2);
      if (!pair.some(isNumber)) meanings.set(wordFor(pair.join("")), 1);
    }
    return { word: wordFor(spelling), meanings };
  });
}

function looseMeanings(
  { vocabulary }: CatalogIndex,
  spelling: string,
): Map<string, number> {
  const meanings = new Map<string, number>();
  if (
    spelling.length < MIN_SHORT_FORM_LETTERS ||
    isNumber(spelling) ||
    FILLER_WORDS.has(wordFor(spelling))
  )
    return meanings;

  for (const { spelling: near, end, slips } of sightingsAt(
    vocabulary,
    spelling,
    0,
  )) {
    const fit = Math.max(
      FIT_PER_SLIP ** slips,
      meanings.get(wordFor(near)) ?? 0,
    );
    if (end === spelling.length) meanings.set(wordFor(near), fit);
  }
  for (const longer of spellingsStartingWith(vocabulary, spelling)) {
    meanings.set(wordFor(longer), SHORT_FORM_FIT);
  }
  return meanings;
}
