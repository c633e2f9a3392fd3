import { MAX_CANDIDATES } from "@copita/common/candidates";
import { foldText } from "@copita/common/fold";
import type { SpiritMatch } from "../catalog-matcher";
import {
  type CatalogIndex,
  type Entry,
  entriesNamedAny,
} from "./catalog-index";
import { sum } from "./sum";
import { type TypedWord, typedWordsOf } from "./typed-words";
import { FILLER_WORDS, SPIRIT_KINDS } from "./word-lists";

const MAX_ENTRIES_COMPARED = 300;
const INITIALS_FIT = 0.75;
const FACT_FIT = 0.9;
const MIN_FIT = 0.5;
const UNTYPED_WORD_COST = 0.06;
const NAME_POPULARITY_WORTH = 0.3;
const SURE = 0.9;
const UNSURE = 0.75;

interface Comparison {
  entry: Entry;
  fit: number;
  untypedWords: number;
  score: number;
}

export function matchName(index: CatalogIndex, name: string): SpiritMatch[] {
  const typed = typedWordsOf(index, name);
  const folded = foldText(name);
  const meanings = typed
    .flatMap(({ meanings }) => [...meanings])
    .sort(
      ([a, fitA], [b, fitB]) => fitB * index.rarity(b) - fitA * index.rarity(a),
    );
  const ranked = entriesNamedAny(
    index,
    meanings.map(([word]) => word),
    MAX_ENTRIES_COMPARED,
  )
    .map((entry) => compare(index, typed, entry))
    .filter(({ fit }) => fit >= MIN_FIT)
    .sort((a, b) => b.score - a.score);
  const exact = ranked.filter(
    ({ entry, fit }) => fit === 1 && foldText(entry.spirit.name) === folded,
  );

  return [...new Set([...exact, ...ranked])]
    .slice(0, MAX_CANDIDATES)
    .map((comparison, place) => ({
      spiritId: comparison.entry.spirit.id,
      confidence: exact.includes(comparison)
        ? 1
        : place === 0 && comparison.fit === 1 && comparison.untypedWords === 0
          ? SURE
          : UNSURE * comparison.fit,
    }));
}

function compare(
  index: CatalogIndex,
  typed: TypedWord[],
  entry: Entry,
): Comparison {
  const untyped = new Set(
    entry.nameWords.filter((word) => !FILLER_WORDS.has(word)),
  );
  const weightOf = ({ word }: TypedWord): number =>
    FILLER_WORDS.has(word) && !SPIRIT_KINDS.includes(word)
      ? 0
      : index.rarity(word);
  let matched = 0;
  for (const typedWord of typed) {
    const { fit, words } = findIn(entry, typedWord);
    matched += fit * weightOf(typedWord);
    for (const word of words) untyped.delete(word);
  }
  const fit = matched / sum(typed.map(weightOf));
  return {
    entry,
    fit,
    untypedWords: untyped.size,
    score:
      fit -
      UNTYPED_WORD_COST * untyped.size +
      (NAME_POPULARITY_WORTH * entry.spirit.popularity) / 100,
  };
}

function findIn(
  { nameWords, factWords }: Entry,
  { word, meanings }: TypedWord,
): { fit: number; words: string[] } {
  const fit = Math.max(
    ...nameWords.map((nameWord) => meanings.get(nameWord) ?? 0),
  );
  if (fit > 0)
    return {
      fit,
      words: nameWords.filter((nameWord) => meanings.get(nameWord) === fit),
    };
  if (factWords.includes(word)) return { fit: FACT_FIT, words: [] };
  const first = nameWords
    .map((nameWord) => nameWord[0])
    .join("")
    .indexOf(word);
  if (word.length > 1 && first >= 0)
    return {
      fit: INITIALS_FIT,
      words: nameWords.slice(first, first + word.length),
    };
  return { fit: 0, words: [] };
}
