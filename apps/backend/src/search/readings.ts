import { isNumberWord } from "@copita/common/search-words";
import type { Db } from "@/schema/tables";
import { findCorrections } from "./corrections";
import { MARK } from "./search-columns";
import { allOf, anyOf, startOf } from "./tsquery";

const SHORTEST_HALF = 3;

/** The ways to understand a search, as tsqueries, from the closest to the loosest. */
export type Readings = [exactName: string, byName: string, ...looser: string[]];

/** Takes the words as they were typed, apart from their order and spacing. */
export function readAsTyped(words: string[]): Readings {
  const exactName = MARK.wholeName + words.join("");
  const everyWord = allOf(
    words.map((word, index) => anyOf(spellingsOf(word, index, words))),
  );
  const byProducer = allOf(words.map((word) => MARK.producer + word));
  return [exactName, anyOf([startOf(exactName), everyWord]), byProducer];
}

/** Supposes a mistake: first a slip in a word of the name, then a looser likeness to any term. */
export async function readAsMistyped(
  db: Db,
  words: string[],
): Promise<string[]> {
  const inName = [];
  const inAnyTerm = [];
  for (const [index, word] of words.entries()) {
    const { slips, soundAlikes } = await findCorrections(db, word);
    const nameWords = [...spellingsOf(word, index, words), ...slips];
    const guesses = [isNumberWord(word) ? word : startOf(word), ...slips];
    inName.push(anyOf(nameWords));
    inAnyTerm.push(
      anyOf([...nameWords, ...soundAlikes, ...guesses.flatMap(withEachMark)]),
    );
  }
  return [allOf(inName), allOf(inAnyTerm)];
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
  const splits = [];
  for (let cut = SHORTEST_HALF; cut <= letters.length - SHORTEST_HALF; cut++) {
    const first = letters.slice(0, cut).join("");
    splits.push(allOf([first, startOf(word.slice(first.length))]));
  }
  return splits;
}

function withEachMark(term: string): string[] {
  return Object.values(MARK).map((mark) => mark + term);
}
