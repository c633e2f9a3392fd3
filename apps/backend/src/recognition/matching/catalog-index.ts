import { foldText } from "@copita/common/fold";
import type { SpiritFacts, SpiritType } from "@copita/validators/spirit";
import { mapInTurns } from "./map-in-turns";
import { addSpelling, emptyVocabulary, type Vocabulary } from "./vocabulary";
import { LISTED_SPELLINGS } from "./word-lists";
import {
  isNumber,
  strengthWord,
  withoutMeasures,
  wordFor,
  wordsOf,
} from "./words";

/** A word is no commoner in the world because a catalog is small, so rarity assumes at least this many. */
const MIN_CATALOG_SIZE = 25_000;

/** The kind that a label may print instead of the type. */
const OTHER_NAME_OF_TYPE: Partial<Record<SpiritType, string>> = {
  bourbon: "whisky",
  cognac: "brandy",
  other: "liqueur",
};

export interface IndexedSpirit extends Omit<SpiritFacts, "country"> {
  id: string;
  popularity: number;
}

export interface Entry {
  id: string;
  /** How well known it is, from 0 to 1. */
  fame: number;
  /** In the name's order, each once. */
  nameWords: string[];
  initials: string;
  /** What else its label may say: producer, kind, region, age and strength. */
  factWords: string[];
}

export interface CatalogIndex {
  /** Holds no numbers, which must match exactly. */
  vocabulary: Vocabulary;
  /** The entries with this very name, but for case, accents and punctuation. */
  entriesCalled(name: string): Entry[];
  /** The entries whose names hold the word. */
  entriesWith(word: string): Entry[];
  /** How surprising the word is: 0 if every spirit has it, about 10 if only one does. */
  rarity(word: string): number;
}

/** Entries keep the order of `spirits`, which should have the best known first. */
export async function buildCatalogIndex(
  spirits: IndexedSpirit[],
): Promise<CatalogIndex> {
  const entriesByName = new Map<string, Entry[]>();
  const entriesByWord = new Map<string, Entry[]>();
  const counts = new Map<string, number>();

  await mapInTurns(spirits, (spirit) => {
    const entry = entryFor(spirit);
    file(entriesByName, foldText(spirit.name), entry);
    for (const word of entry.nameWords) file(entriesByWord, word, entry);
    for (const word of [...entry.nameWords, ...entry.factWords]) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  });

  const size = Math.max(spirits.length, MIN_CATALOG_SIZE);
  return {
    vocabulary: await vocabularyOf([...counts.keys(), ...LISTED_SPELLINGS]),
    entriesCalled: (name) => entriesByName.get(foldText(name)) ?? [],
    entriesWith: (word) => entriesByWord.get(word) ?? [],
    rarity: (word) => Math.log(size / (counts.get(word) ?? 1)),
  };
}

/** Entries with one of the words in their name, taking the words in order until there are `limit`. */
export function entriesWithAny(
  index: CatalogIndex,
  words: string[],
  limit: number,
): Entry[] {
  const entries = new Set<Entry>();
  for (const word of words) {
    for (const entry of index.entriesWith(word)) {
      entries.add(entry);
      if (entries.size === limit) return [...entries];
    }
  }
  return [...entries];
}

export function hasWord(
  { nameWords, factWords }: Entry,
  word: string,
): boolean {
  return nameWords.includes(word) || factWords.includes(word);
}

function entryFor(spirit: IndexedSpirit): Entry {
  const { id, name, producer, type, style, region, ageYears, abvPct } = spirit;
  const facts = [
    producer,
    type,
    OTHER_NAME_OF_TYPE[type],
    style,
    region,
    ageYears,
  ];
  const nameWords = [...new Set(wordsOf(withoutMeasures(name)))];
  const factWords = new Set(wordsOf(facts.join(" ")));
  if (abvPct) factWords.add(strengthWord(abvPct));

  return {
    id,
    fame: spirit.popularity / 100,
    nameWords,
    initials: nameWords.map((word) => word[0]).join(""),
    factWords: [...factWords].filter((word) => !nameWords.includes(word)),
  };
}

function file(shelves: Map<string, Entry[]>, key: string, entry: Entry): void {
  const shelf = shelves.get(key);
  if (shelf) shelf.push(entry);
  else shelves.set(key, [entry]);
}

async function vocabularyOf(words: string[]): Promise<Vocabulary> {
  const vocabulary = emptyVocabulary();
  await mapInTurns(words, (word) => {
    if (isNumber(word)) return;
    addSpelling(vocabulary, word);
    if (wordFor(`${word}s`) === word) addSpelling(vocabulary, `${word}s`);
  });
  return vocabulary;
}
