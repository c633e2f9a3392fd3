import { isNumberWord } from "@copita/common/search-words";
import { type RawBuilder, type SqlBool, sql } from "kysely";
import { MARK } from "./search-columns";

const SHORTEST_RUN_TOGETHER_WORD = 3;

/** Three tsqueries, each of which finds all that the one before it does. */
export interface TextQuery {
  exactName: string;
  byName: string;
  byNameOrProducer: string;
}

/** Reads the words as they were typed, apart from their order and spacing. */
export function queryAsTyped(words: string[]): TextQuery {
  const spellings = words.map((word, index) => spellingsOf(word, index, words));
  return queryFor(
    words,
    spellings,
    words.map((word) => [word]),
  );
}

/** For words that found nothing: also tries each one's corrections, and every kind of term. */
export function forgivingQuery(
  words: string[],
  corrections: string[][],
): TextQuery {
  const guesses = words.map((word, index) => [
    isNumberWord(word) ? word : startOf(word),
    ...(corrections[index] ?? []),
  ]);
  // A producer's name counts as part of a bottle's name only beside other words.
  const marks = [
    "",
    MARK.wholeName,
    MARK.fact,
    ...(words.length > 1 ? [MARK.producer] : []),
  ];
  const spellings = words.map((word, index) => [
    ...spellingsOf(word, index, words),
    ...(guesses[index] ?? []).flatMap((guess) =>
      marks.map((mark) => mark + guess),
    ),
  ]);
  return queryFor(words, spellings, guesses);
}

export function hasTerms(query: string): RawBuilder<SqlBool> {
  return sql`("searchTerms" @@ ${query}::tsquery)`;
}

export function startOf(word: string): string {
  return `${word}:*`;
}

function queryFor(
  words: string[],
  spellings: string[][],
  producerSpellings: string[][],
): TextQuery {
  const exactName = MARK.wholeName + words.join("");
  const byName = anyOf([startOf(exactName), allOf(spellings.map(anyOf))]);
  const byProducer = allOf(
    producerSpellings.map((choices) =>
      anyOf(choices.map((word) => MARK.producer + word)),
    ),
  );
  return { exactName, byName, byNameOrProducer: anyOf([byName, byProducer]) };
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
  for (
    let cut = SHORTEST_RUN_TOGETHER_WORD;
    cut <= letters.length - SHORTEST_RUN_TOGETHER_WORD;
    cut++
  ) {
    splits.push(
      allOf([
        letters.slice(0, cut).join(""),
        startOf(letters.slice(cut).join("")),
      ]),
    );
  }
  return splits;
}

// Search words hold only letters and digits, so none can be read as an operator.
function allOf(queries: string[]): string {
  return `(${queries.join(" & ")})`;
}

function anyOf(queries: string[]): string {
  return `(${queries.join(" | ")})`;
}
