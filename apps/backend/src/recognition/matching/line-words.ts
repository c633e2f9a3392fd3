import type { CatalogIndex } from "./catalog-index";
import { type Sighting, sightingsAt } from "./vocabulary";
import {
  isNumber,
  isOnAnyLabel,
  spellingsOf,
  withoutMeasures,
  wordFor,
} from "./words";

// A line is read as the cheapest run of known words and stray letters. A word costs its
// rarity, and the costs below are on the same scale: higher is less likely.

/** So a word of four letters or more is cheaper than its letters left over. */
const STRAY_LETTER_COST = 2.8;

/** The engine drops or misreads a few letters in a hundred. */
const SLIP_COST = 4;

/** It loses about one space in five. */
const MISSING_SPACE_COST = 1;

/** In place of rarity, for words that any label carries, and for numbers, which are never guessed. */
const COMMON_WORD_COST = 3;

/** A word is ruled out when every reading with it costs this much more than the cheapest. */
const HOPELESS_EXTRA_COST = 9;

/** Words that fit worse than this are too faint to matter. */
const MIN_WORD_FIT = 0.2;

/** A word that could lie between two positions of the line. */
interface Piece {
  word: string;
  start: number;
  end: number;
  cost: number;
  /** The share of its letters that are there. */
  likeness: number;
}

/** The known words that a line may hold despite lost spaces and slips, and how well each fits, from 0 to 1. */
export function wordsInLine(
  index: CatalogIndex,
  line: string,
): Map<string, number> {
  const spellings = spellingsOf(withoutMeasures(line));
  const { length } = spellings.join("");
  const pieces = piecesOf(index, spellings);

  const costUpTo = cheapestCosts(pieces, length);
  const costOfLast = cheapestCosts(
    pieces.map((piece) => ({
      ...piece,
      start: length - piece.end,
      end: length - piece.start,
    })),
    length,
  );

  const fits = new Map<string, number>();
  for (const { word, start, end, cost, likeness } of pieces) {
    const extraCost =
      costUpTo(start) + cost + costOfLast(length - end) - costUpTo(length);
    const fit = likeness * (1 - extraCost / HOPELESS_EXTRA_COST);
    if (fit > (fits.get(word) ?? MIN_WORD_FIT)) fits.set(word, fit);
  }
  return fits;
}

function piecesOf(index: CatalogIndex, spellings: string[]): Piece[] {
  const text = spellings.join("");
  const sightings: Sighting[] = [];
  const spaces = new Set([0]);
  let start = 0;

  for (const spelling of spellings) {
    const end = start + spelling.length;
    spaces.add(end);
    if (isNumber(spelling)) sightings.push({ spelling, start, end, slips: 0 });
    for (; start < end; start++)
      sightings.push(...sightingsAt(index.vocabulary, text, start));
  }

  return sightings.map(({ spelling, start, end, slips }) => {
    const word = wordFor(spelling);
    const missingSpaces = [start, end].filter(
      (edge) => !spaces.has(edge),
    ).length;
    const cost =
      wordCost(index, word) +
      slips * SLIP_COST +
      missingSpaces * MISSING_SPACE_COST;
    return { word, start, end, cost, likeness: 1 - slips / spelling.length };
  });
}

function wordCost(index: CatalogIndex, word: string): number {
  return isOnAnyLabel(word) || isNumber(word)
    ? COMMON_WORD_COST
    : index.rarity(word);
}

/** For each count of letters from the line's start, the cost of the cheapest way to read them. */
function cheapestCosts(
  pieces: Piece[],
  length: number,
): (letters: number) => number {
  const costs = [0];
  const costUpTo = (letters: number): number => costs[letters] ?? Infinity;
  const strays = Array.from({ length }, (_, start) => ({
    start,
    end: start + 1,
    cost: STRAY_LETTER_COST,
  }));

  for (const { start, end, cost } of [...strays, ...pieces].sort(
    (a, b) => a.end - b.end,
  )) {
    costs[end] = Math.min(costUpTo(end), costUpTo(start) + cost);
  }
  return costUpTo;
}
