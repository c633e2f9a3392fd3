import { MAX_CANDIDATES } from "@copita/common/candidates";
import type { SpiritMatch } from "../catalog-matcher";
import { type CatalogIndex, entriesWithAny, type Entry } from "./catalog-index";
import { sum } from "./sum";
import { LOOSE_FIT, type TypedWord, typedWordsOf } from "./typed-words";
import { FILLER_WORDS } from "./word-lists";
import { isNumber } from "./words";

/** Entries are found by the first word, which is usually the brand, and by the rarest ones. */
const RARE_WORDS_LOOKED_UP = 2;
const MAX_ENTRIES_PER_WORD = 150;

/** Low enough that a brand with an unknown age or year still offers its range. */
const MIN_NAME_FIT = 0.4;

/** People shorten names, so a word left out costs little beside the fit of those typed. */
const UNTYPED_WORD_COST = 0.03;

/** A shortened name means the well-known bottle, even if a lesser one is a few words shorter. */
const NAME_FAME_WORTH = 0.2;

/** Either side of the confidence at which nobody is asked. */
const SAME_WORDS_CONFIDENCE = 0.9;
const MAX_GUESS_CONFIDENCE = 0.75;

interface NameFit {
  entry: Entry;
  /** How much of what was typed the entry has, from 0 to 1. */
  fit: number;
  untypedWords: number;
}

/** Sure only of a catalog name itself, or of the one entry that has just the same words. */
export function matchName(index: CatalogIndex, name: string): SpiritMatch[] {
  const exact = index.entriesCalled(name).slice(0, MAX_CANDIDATES);
  if (exact.length > 0)
    return exact.map(({ id }) => ({ spiritId: id, confidence: 1 }));

  const typed = typedWordsOf(index, name);
  const ranked = likelyEntries(index, typed)
    .flatMap((entry) => fitOf(entry, typed) ?? [])
    .sort((a, b) => scoreOf(b) - scoreOf(a));
  const sameWords = ranked.filter(
    ({ fit, untypedWords }) => fit === 1 && untypedWords === 0,
  );
  const isBestSure = sameWords.length === 1 && sameWords[0] === ranked[0];

  return ranked.slice(0, MAX_CANDIDATES).map((nameFit, place) => ({
    spiritId: nameFit.entry.id,
    confidence:
      isBestSure && place === 0
        ? SAME_WORDS_CONFIDENCE
        : guessConfidence(nameFit),
  }));
}

function likelyEntries(index: CatalogIndex, typed: TypedWord[]): Entry[] {
  const known = typed.filter(
    ({ weight, meanings }) =>
      weight > 0 &&
      [...meanings.keys()].some((word) => index.entriesWith(word).length > 0),
  );
  const rarest = known
    .toSorted((a, b) => b.weight - a.weight)
    .slice(0, RARE_WORDS_LOOKED_UP);
  const lookedUp = [...new Set([...known.slice(0, 1), ...rarest])];
  return [...new Set(lookedUp.flatMap((word) => entriesMeantBy(index, word)))];
}

function entriesMeantBy(index: CatalogIndex, { meanings }: TypedWord): Entry[] {
  const closestFirst = [...meanings]
    .sort(
      ([a, fitA], [b, fitB]) =>
        fitB - fitA || index.rarity(b) - index.rarity(a),
    )
    .map(([word]) => word);
  return entriesWithAny(index, closestFirst, MAX_ENTRIES_PER_WORD);
}

function fitOf(entry: Entry, typed: TypedWord[]): NameFit | undefined {
  const fit =
    sum(
      typed.map((typedWord) => typedWord.weight * wordFit(entry, typedWord)),
    ) / sum(typed.map(({ weight }) => weight));
  return fit >= MIN_NAME_FIT
    ? { entry, fit, untypedWords: untypedWordsOf(entry, typed).length }
    : undefined;
}

function wordFit(
  { nameWords, factWords, initials }: Entry,
  { word, meanings }: TypedWord,
): number {
  if (factWords.includes(word)) return 1;
  const asInitials =
    word.length > 1 && !isNumber(word) && initials.includes(word)
      ? LOOSE_FIT
      : 0;
  return nameWords.reduce(
    (best, nameWord) => Math.max(best, meanings.get(nameWord) ?? 0),
    asInitials,
  );
}

function untypedWordsOf({ nameWords }: Entry, typed: TypedWord[]): string[] {
  return nameWords.filter(
    (word) =>
      !FILLER_WORDS.has(word) &&
      !typed.some(({ meanings }) => meanings.get(word) === 1),
  );
}

function scoreOf({ entry, fit, untypedWords }: NameFit): number {
  return fit - UNTYPED_WORD_COST * untypedWords + NAME_FAME_WORTH * entry.fame;
}

function guessConfidence(nameFit: NameFit): number {
  return (
    (MAX_GUESS_CONFIDENCE * Math.max(0, scoreOf(nameFit))) /
    (1 + NAME_FAME_WORTH)
  );
}
