import { groupBy, tally } from "../tally";
import type { Word } from "./words";

/** How the lists, taken together, use words. A name that several rows repeat counts once a list. */
export interface Vocabulary {
  uses(key: string): number;
  /** The words that follow this one, and how often. */
  after(key: string): Map<string, number>;
  before(key: string): Map<string, number>;
  /** The word as some list writes it. */
  wordFor(key: string): Word;
}

/** Stands for the neighbour of a name's first or last word. */
export const EDGE = "";

export function learnVocabulary(names: Word[][]): Vocabulary {
  const uses = tally(names.flat().map(({ key }) => key));
  const examples = new Map(names.flat().map((word) => [word.key, word]));
  const pairs = names.flatMap((words) =>
    [...words, undefined].map((word, index) => ({
      left: words[index - 1]?.key ?? EDGE,
      right: word?.key ?? EDGE,
    })),
  );
  const neighbours = (side: "left" | "right", other: "left" | "right") =>
    new Map(
      [...groupBy(pairs, (pair) => pair[side])].map(([key, found]) => [
        key,
        tally(found.map((pair) => pair[other])),
      ]),
    );
  const following = neighbours("left", "right");
  const preceding = neighbours("right", "left");

  return {
    uses: (key) => uses.get(key) ?? 0,
    after: (key) => following.get(key) ?? new Map(),
    before: (key) => preceding.get(key) ?? new Map(),
    wordFor: (key) => examples.get(key) ?? { text: key, key },
  };
}
