import type { SpiritFacts } from "@copita/validators/spirit";
import { mapInTurns } from "./map-in-turns";
import { addSpelling, emptyVocabulary, type Vocabulary } from "./vocabulary";
import {
  FILLER_WORDS,
  OTHER_KINDS,
  SMALL_PRINT_WORDS,
  SYNONYMS,
} from "./word-lists";
import { isNumber, strengthWord, wordFor, wordsOf } from "./words";

/** A word is no commoner in the world because our catalog is small, so rarity assumes at least this many. */
const MIN_CATALOG_SIZE = 25_000;

/** The broader kind that a label may print instead of the type. */
const BROADER_KINDS: Partial<Record<SpiritFacts["type"], string>> = {
  bourbon: "whisky",
  cognac: "brandy",
  other: "liqueur",
};

export interface IndexedSpirit extends Omit<SpiritFacts, "country"> {
  id: string;
  popularity: number;
}

export interface Entry {
  spirit: IndexedSpirit;
  /** How well known it is, from 0 to 1. */
  fame: number;
  /** In the name's order, each once. */
  nameWords: string[];
  /** What else its label may say: producer, kind, region, age and strength. */
  factWords: string[];
}

export interface CatalogIndex {
  /** Holds no numbers, which must match exactly. */
  vocabulary: Vocabulary;
  /** The entries whose names hold the word, in the order that they were given. */
  entriesNamed(word: string): Entry[];
  /** How surprising the word is: 0 if every spirit has it, about 10 if only one does. */
  rarity(word: string): number;
}

export async function buildCatalogIndex(
  spirits: IndexedSpirit[],
): Promise<CatalogIndex> {
  const entriesByWord = new Map<string, Entry[]>();
  const counts = new Map<string, number>();

  await mapInTurns(spirits, (spirit) => {
    const entry = entryFor(spirit);
    for (const word of entry.nameWords) {
      if (!entriesByWord.has(word)) entriesByWord.set(word, []);
      entriesByWord.get(word)?.push(entry);
    }
    for (const word of [...entry.nameWords, ...entry.factWords]) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  });

  const size = Math.max(spirits.length, MIN_CATALOG_SIZE);
  return {
    vocabulary: await vocabularyOf(counts.keys()),
    entriesNamed: (word) => entriesByWord.get(word) ?? [],
    rarity: (word) => Math.log(size / (counts.get(word) ?? 1)),
  };
}

/** Entries with one of the words in their name, taking the words in order until there are `limit`. */
export function entriesNamedAny(
  index: CatalogIndex,
  words: string[],
  limit: number,
): Entry[] {
  const entries = new Set<Entry>();
  for (const word of words) {
    for (const entry of index.entriesNamed(word)) {
      if (entries.add(entry).size === limit) return [...entries];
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
  const { name, producer, type, style, region, ageYears, abvPct } = spirit;
  const nameWords = new Set(wordsOf(name));
  const factWords = new Set(
    wordsOf(
      [producer, type, BROADER_KINDS[type], style, region, ageYears].join(" "),
    ),
  );
  if (abvPct) factWords.add(strengthWord(abvPct));

  return {
    spirit,
    fame: spirit.popularity / 100,
    nameWords: [...nameWords],
    factWords: [...factWords].filter((word) => !nameWords.has(word)),
  };
}

async function vocabularyOf(
  catalogWords: Iterable<string>,
): Promise<Vocabulary> {
  const vocabulary = emptyVocabulary();
  const spellings = [
    ...catalogWords,
    ...SYNONYMS.keys(),
    ...FILLER_WORDS,
    ...SMALL_PRINT_WORDS,
    ...OTHER_KINDS,
  ];
  await mapInTurns(
    spellings.filter((spelling) => !isNumber(spelling)),
    (spelling) => {
      addSpelling(vocabulary, spelling);
      if (wordFor(`${spelling}s`) === spelling)
        addSpelling(vocabulary, `${spelling}s`);
    },
  );
  return vocabulary;
}
