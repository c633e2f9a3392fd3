import { foldedWords } from "@copita/common/fold";
import { mapInTurns } from "./map-in-turns";

export interface Entry {
  id: string;
  words: Set<string>;
}

export interface CatalogIndex {
  entriesWith(word: string): Entry[];
  rarity(word: string): number;
}

export async function buildCatalogIndex(
  spirits: { id: string; name: string }[],
): Promise<CatalogIndex> {
  const entriesByWord = new Map<string, Entry[]>();
  await mapInTurns(spirits, ({ id, name }) => {
    const entry = { id, words: new Set(foldedWords(name)) };
    for (const word of entry.words) {
      const entries = entriesByWord.get(word) ?? [];
      entries.push(entry);
      entriesByWord.set(word, entries);
    }
  });
  const entriesWith = (word: string): Entry[] => entriesByWord.get(word) ?? [];
  return {
    entriesWith,
    rarity: (word) =>
      Math.log(1 + spirits.length / (1 + entriesWith(word).length)),
  };
}
