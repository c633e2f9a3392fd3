import { withoutCasks } from "../normalise/casks";
import type { Listing } from "../normalise/listing";
import { proofWordOf } from "../normalise/numbers";
import {
  hasDigit,
  keyOf,
  keySet,
  toWords,
  type Word,
} from "../normalise/words";
import {
  ALTERNATIVE_WORDS,
  DESCRIPTIVE_WORDS,
  EXPRESSION_WORDS,
  FILLER_WORDS,
  OPTIONAL_WORDS,
  SYNONYMS,
  VARIETY_WORDS,
  WORDS_FOR_AGED,
} from "../tables/comparison";
import { FLAVOURS } from "../tables/flavours";
import type { Kind } from "../tables/kinds";
import { list } from "../tables/list";

const CANONICAL = new Map(
  Object.entries(SYNONYMS).flatMap(([word, others]) =>
    list(others).map((other) => [keyOf(other), keyOf(word)] as const),
  ),
);
const FILLER = keySet(FILLER_WORDS);
const OPTIONAL = canonicalSet(OPTIONAL_WORDS);
const EXPRESSIONS = canonicalSet(EXPRESSION_WORDS);
const VARIETIES = canonicalSet(VARIETY_WORDS);
export const ALTERNATIVES = ALTERNATIVE_WORDS.map(canonicalSet);
const DESCRIPTIVE = canonicalSet(DESCRIPTIVE_WORDS);
const AGED = canonicalSet(WORDS_FOR_AGED);
const FLAVOUR_WORDS = canonicalSet(FLAVOURS);
/** Filler, except in "Rum Cask" and the like. */
const CASK_SPIRITS = keySet(
  list("rum, cognac, armagnac, calvados, brandy, tequila, mezcal"),
);

/** The words of a name that can tell one bottle from another, without its proof. */
export function tellingWords(listing: Listing): string[] {
  const { words, abvPct, kind } = listing;
  const ignored = [proofWordOf(words, abvPct), ...producerWordsIn(listing)];
  const outsideCasks = withoutCasks(words);
  const isFiller = (word: Word): boolean =>
    FILLER.has(word.key) &&
    (!CASK_SPIRITS.has(word.key) || outsideCasks.includes(word));
  const telling = words.filter(
    (word) => !ignored.includes(word) && !isFiller(word),
  );
  return [
    ...new Set(
      telling.map(({ key }) => canonical(isUnaged(key, kind) ? "blanco" : key)),
    ),
  ];
}

/** The "Hunter Laing" of "Scarabus Hunter Laing". */
function producerWordsIn({ words, brand }: Listing): Word[] {
  const parts = toWords(brand?.producer ?? "").map(({ key }) => key);
  const found = words.slice(1).filter(({ key }) => parts.includes(key));
  return found.length === parts.length ? found : [];
}

/** The first word is the brand's, so it always counts. */
export function essentialWords(telling: string[]): string[] {
  return telling.filter((word, index) => index === 0 || !OPTIONAL.has(word));
}

/** Two names share a key if they differ only in word order, or only in spacing. */
export function keysOfName(words: string[]): string[] {
  const letters = words.filter((word) => !hasDigit(word)).join("");
  return [
    words.toSorted().join(" "),
    [letters, ...words.filter(hasDigit)].join(" "),
  ];
}

export function marksExpression(word: string): boolean {
  return EXPRESSIONS.has(word) || marksVariety(word) || hasDigit(word);
}

export function marksVariety(word: string): boolean {
  return VARIETIES.has(word) || isFlavour(word);
}

export function isFlavour(word: string): boolean {
  return FLAVOUR_WORDS.has(word);
}

export function isGeneric(word: string): boolean {
  return OPTIONAL.has(word) || marksVariety(word);
}

export function onlyDescribes(word: string): boolean {
  return DESCRIPTIVE.has(word);
}

export function meansAged(word: string): boolean {
  return AGED.has(word);
}

function isUnaged(key: string, { type }: Kind): boolean {
  return (
    (type === "rum" || type === "tequila") &&
    (key === "white" || key === "light")
  );
}

function canonical(key: string): string {
  return CANONICAL.get(key) ?? key.replace(/(?<=\D{3})s$/, "");
}

function canonicalSet(words: string[]): Set<string> {
  return new Set(words.map(keyOf).map(canonical));
}
