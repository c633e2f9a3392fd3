import { isLegible, type TextLine } from "../label-reading";
import type { CatalogIndex } from "./catalog-index";
import { wordsInLine } from "./line-words";
import { isOnAnyLabel, strengthWordIn } from "./words";

/** The engine's confidence in a line that it has read well. Less makes each word doubtful. */
const FULL_CONFIDENCE = 0.9;

/** Even narrow letters are seldom taller than this many times their width. */
const MAX_LETTER_PROPORTIONS = 2.5;

/** Large text counts for more, but gently: the words that tell a range apart are often small. */
const SIZE_EXPONENT = 0.35;

/** "Whisky" or "bottled" says little about which bottle it is. */
const COMMON_WORD_WORTH = 1;

/** Stray marks spell a short word by chance, so it cannot be worth much, however rare. */
const MAX_WORTH_PER_LETTER = 1.9;

export interface Clue {
  /** That the word is really printed there, from 0 to 1. */
  certainty: number;
  /** Its letters beside the label's largest, from 0 to 1. */
  size: number;
  /** How strongly it speaks for a spirit that has the word, on the scale of rarity. */
  weight: number;
}

/** What a label says, by word. */
export type Clues = Map<string, Clue>;

export function cluesIn(index: CatalogIndex, lines: TextLine[]): Clues {
  const legible = lines.filter(isLegible);
  // A monogram would make every word look small.
  const largest = Math.max(
    0,
    ...legible.filter(({ text }) => text.length > 2).map(letterSize),
  );
  const clues: Clues = new Map();

  for (const line of legible) {
    const size = Math.min(1, letterSize(line) / largest);
    const trust = Math.min(1, line.confidence / FULL_CONFIDENCE) ** 2;
    const words = wordsInLine(index, line.text);
    const strength = strengthWordIn(line.text);
    if (strength) words.set(strength, 1);

    for (const [word, fit] of words) {
      const certainty = fit * trust;
      const weight = worthOf(index, word) * certainty * size ** SIZE_EXPONENT;
      if (weight > (clues.get(word)?.weight ?? 0))
        clues.set(word, { certainty, size, weight });
    }
  }
  return clues;
}

/** An arched line's strip is far taller than its letters, so their width sets a limit. */
function letterSize({ text, length, height }: TextLine): number {
  return Math.min(height, (MAX_LETTER_PROPORTIONS * length) / text.length);
}

function worthOf(index: CatalogIndex, word: string): number {
  if (isOnAnyLabel(word)) return COMMON_WORD_WORTH;
  return Math.min(index.rarity(word), MAX_WORTH_PER_LETTER * word.length);
}
