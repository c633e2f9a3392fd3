import { isNumberWord } from "@copita/common/search-words";
import type { Db } from "@/schema/tables";
import { findCorrections } from "./corrections";
import { MARK } from "./search-columns";
import { allOf, anyOf, startOf } from "./tsquery";

// Fewer letters than this begin too many terms to mean anything.
const SHORTEST_PART = 3;
const LONGEST_SPLIT_WORD = 30;

/** The ways to understand a search, as tsqueries. */
export interface Readings {
  exactName: string;
  byName: string;
  /** The readings that rank below those two, closest first. */
  looser: string[];
  /** Finds all that the others do, and more. What only it finds ranks last. */
  widest: string;
  /** What the index is asked for: wider still, but quick to look up. */
  lookup: string;
}

/** Takes the words as they were typed, apart from their order and spacing. */
export function readAsTyped(words: string[]): Readings {
  const exactName = MARK.wholeName + words.join("");
  const inName = words.map((word, index) =>
    anyOf(spellingsOf(word, index, words)),
  );
  const byName = anyOf([startOf(exactName), allOf(inName)]);
  const byProducer = allOf(words.map((word) => MARK.producer + word));
  return {
    exactName,
    byName,
    looser: [],
    widest: anyOf([byName, byProducer]),
    lookup: anyOf([startOf(exactName), lookupFor(words, inName), byProducer]),
  };
}

/** Also supposes a mistake: first a slip in a word of the name, then a looser likeness to any term. */
export async function readAsMistyped(
  db: Db,
  words: string[],
): Promise<Readings> {
  const inName = [];
  const inAnyTerm = [];
  for (const [index, word] of words.entries()) {
    const { slips, soundAlikes } = await findCorrections(db, word);
    const nameWords = [...spellingsOf(word, index, words), ...slips];
    const guesses = [
      word.length < SHORTEST_PART ? word : startOf(word),
      ...slips,
    ];
    inName.push(anyOf(nameWords));
    inAnyTerm.push(
      anyOf([...nameWords, ...soundAlikes, ...guesses.flatMap(withEachMark)]),
    );
  }

  const typed = readAsTyped(words);
  return {
    ...typed,
    looser: [typed.widest, allOf(inName)],
    widest: anyOf([startOf(typed.exactName), allOf(inAnyTerm)]),
    lookup: anyOf([startOf(typed.exactName), lookupFor(words, inAnyTerm)]),
  };
}

/** A first word of some length is usually the brand, which has far fewer entries than "reserve" or a half-typed "s". */
function lookupFor([first = ""]: string[], wordQueries: string[]): string {
  return allOf(
    first.length > SHORTEST_PART ? wordQueries.slice(0, 1) : wordQueries,
  );
}

function spellingsOf(word: string, index: number, words: string[]): string[] {
  const [previous, next] = [words[index - 1], words[index + 1]];
  if (isNumberWord(word)) return [next ? word : startOf(word)];

  return [
    startOf(word),
    MARK.fact + word,
    ...(previous ? [startOf(previous + word)] : []),
    ...(next ? [startOf(word + next)] : []),
    ...splitsOf(word),
  ];
}

/** Every way to read one word as two: "doublecask" may be "double cask". */
function splitsOf(word: string): string[] {
  const letters = [...word];
  if (letters.length > LONGEST_SPLIT_WORD) return [];

  const splits = [];
  for (let cut = SHORTEST_PART; cut <= letters.length - SHORTEST_PART; cut++) {
    const first = letters.slice(0, cut).join("");
    splits.push(allOf([first, startOf(word.slice(first.length))]));
  }
  return splits;
}

function withEachMark(term: string): string[] {
  return Object.values(MARK).map((mark) => mark + term);
}
