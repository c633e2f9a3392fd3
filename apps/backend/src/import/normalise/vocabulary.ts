import type { Publisher } from "../sources/publishers";
import { groupBy, tally } from "../tally";
import { textOf, type Word } from "./words";

/** How the lists, taken together, use words. Words come commonest first. */
export interface Vocabulary {
  /** In how many names. A name counts once for each list that has it. */
  uses(word: Word): number;
  /** Lists that have room for whole words use it, so it is no abbreviation. */
  isWhole(word: Word): boolean;
  timesTogether(left: Word, right: Word): number;
  /** The names that begin with this word. */
  namesOf(brand: Word): Word[][];
  /** That brand's words that have the same initial as this one. */
  brandWordsLike(word: Word, brand: Word): Word[];
  /** The words in several names that have the same initial as this one. */
  knownWordsLike(word: Word): Word[];
}

interface ListedName {
  publisher: Publisher;
  words: Word[];
}

const CRAMPED_LISTS: Publisher[] = ["michigan", "oregon"];
const SEVERAL = 3;

export function learnVocabulary(listed: ListedName[]): Vocabulary {
  const distinct = [
    ...new Map(
      listed.map((name) => [`${name.publisher} ${textOf(name.words)}`, name]),
    ).values(),
  ];
  const names = distinct.map(({ words }) => words);
  const allUses = countWords(distinct);
  const roomyUses = countWords(
    distinct.filter(({ publisher }) => !CRAMPED_LISTS.includes(publisher)),
  );
  const pairs = tally(
    names.flatMap((name) =>
      name.slice(1).map(({ key }, index) => `${name[index]?.key} ${key}`),
    ),
  );
  const families = groupBy(names, ([first]) => first?.key ?? []);

  const uses = ({ key }: Word): number => allUses.get(key) ?? 0;
  const byInitial = (words: Word[]): Map<string, Word[]> => {
    const unique = [...new Map(words.map((word) => [word.key, word])).values()];
    return groupBy(
      unique.sort((a, b) => uses(b) - uses(a)),
      initialOf,
    );
  };
  const knownWords = byInitial(
    names.flat().filter((word) => uses(word) >= SEVERAL),
  );
  const brandWords = new Map(
    [...families].map(([brand, family]) => [
      brand,
      byInitial(family.flatMap((name) => name.slice(1))),
    ]),
  );

  return {
    uses,
    isWhole: ({ key }) => (roomyUses.get(key) ?? 0) >= SEVERAL,
    timesTogether: (left, right) => pairs.get(`${left.key} ${right.key}`) ?? 0,
    namesOf: ({ key }) => families.get(key) ?? [],
    brandWordsLike: (word, { key }) =>
      brandWords.get(key)?.get(initialOf(word)) ?? [],
    knownWordsLike: (word) => knownWords.get(initialOf(word)) ?? [],
  };
}

function countWords(names: ListedName[]): Map<string, number> {
  return tally(names.flatMap(({ words }) => words.map(({ key }) => key)));
}

function initialOf({ key }: Word): string {
  return key.charAt(0);
}
