import type { CatalogIndex } from "./catalog-index";
import { sightingsAt, spellingsStartingWith } from "./vocabulary";
import { LINKING_WORDS } from "./word-lists";
import {
  isNumber,
  spellingsOf,
  strengthWordIn,
  withoutMeasures,
  wordFor,
} from "./words";

/** More than any name has. It bounds the work that a pasted paragraph can cause. */
const MAX_TYPED_CHARACTERS = 200;

/** About a brand's rarity, so that a nickname which no entry has cannot outweigh the brand. */
const MAX_WORD_WEIGHT = 7.5;

/** Strengths differ by market, so another one is a reason to ask and little more. */
const STRENGTH_WEIGHT = 1;

/** "Bunna" may be Bunnahabhain, but two letters begin too many words. */
const MIN_LOOSE_LETTERS = 3;

/** A word that dozens of spirits have, such as "cask", is typed as it is meant. */
const MIN_MISSPELT_RARITY = 6;

/** How well a word is meant when it is cut short, run together, or has one slip. Exact is 1. */
export const LOOSE_FIT = 0.75;

export interface TypedWord {
  word: string;
  /** How much it matters that a spirit has it. */
  weight: number;
  /** The catalog's words that it could stand for, and how well, from 0 to 1. */
  meanings: Map<string, number>;
}

export function typedWordsOf(index: CatalogIndex, name: string): TypedWord[] {
  const spellings = spellingsOf(
    withoutMeasures(name.slice(0, MAX_TYPED_CHARACTERS)),
  );
  const typed = spellings.map((spelling, position) => {
    const word = wordFor(spelling);
    const meanings = looseMeanings(index, spelling).set(word, 1);
    // "Glen Dronach" is GlenDronach.
    for (const pair of [
      spellings.slice(position - 1, position + 1),
      spellings.slice(position, position + 2),
    ]) {
      if (!pair.some(isNumber)) meanings.set(wordFor(pair.join("")), 1);
    }
    return {
      word,
      weight: LINKING_WORDS.has(word)
        ? 0
        : Math.min(index.rarity(word), MAX_WORD_WEIGHT),
      meanings,
    };
  });

  const strength = strengthWordIn(name);
  return strength
    ? [
        ...typed,
        { word: strength, weight: STRENGTH_WEIGHT, meanings: new Map() },
      ]
    : typed;
}

function looseMeanings(
  index: CatalogIndex,
  spelling: string,
): Map<string, number> {
  if (spelling.length < MIN_LOOSE_LETTERS || isNumber(spelling))
    return new Map();

  const meanings = misspeltMeanings(index, spelling);
  for (const meant of [
    ...spellingsStartingWith(index.vocabulary, spelling),
    ...halvesOf(index, spelling),
  ]) {
    meanings.set(wordFor(meant), LOOSE_FIT);
  }
  return meanings;
}

function misspeltMeanings(
  index: CatalogIndex,
  typed: string,
): Map<string, number> {
  if (index.rarity(wordFor(typed)) < MIN_MISSPELT_RARITY) return new Map();

  const closestLast = sightingsAt(index.vocabulary, typed, 0)
    .filter(({ end }) => end === typed.length)
    .sort((a, b) => b.slips - a.slips);
  return new Map(
    closestLast.map(({ spelling, slips }) => [
      wordFor(spelling),
      LOOSE_FIT ** slips,
    ]),
  );
}

/** "Eldorado" is El Dorado. */
function halvesOf(index: CatalogIndex, spelling: string): string[] {
  return Array.from(spelling, (_, cut) => [
    spelling.slice(0, cut),
    spelling.slice(cut),
  ])
    .filter((halves) =>
      halves.every((half) => index.entriesWith(wordFor(half)).length > 0),
    )
    .flat();
}
