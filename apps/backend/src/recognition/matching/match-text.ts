import { MAX_CANDIDATES } from "@copita/common/candidates";
import { foldedWords } from "@copita/common/fold";
import type { SpiritMatch } from "../catalog-matcher";
import type { CatalogIndex } from "./catalog-index";

const MAX_ENTRIES_PER_WORD = 500;
const MIN_CONFIDENCE = 0.08;
const UNSURE_CONFIDENCE = 0.79;

export function matchText(index: CatalogIndex, text: string): SpiritMatch[] {
  const words = [...new Set(foldedWords(text))];
  const weigh = (some: Iterable<string>): number =>
    [...some].reduce((sum, word) => sum + index.rarity(word), 0);
  const entries = words
    .map(index.entriesWith)
    .filter(({ length }) => length <= MAX_ENTRIES_PER_WORD)
    .flat();

  return [...new Set(entries)]
    .map((entry) => {
      const shared = words.filter((word) => entry.words.has(word));
      const all = new Set([...words, ...entry.words]);
      const confidence =
        shared.length === all.size
          ? 1
          : (UNSURE_CONFIDENCE * weigh(shared)) / weigh(all);
      return { spiritId: entry.id, confidence };
    })
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, MAX_CANDIDATES);
}
