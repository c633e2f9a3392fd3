import { FILLER_WORDS } from "../tables/comparison";
import {
  BRAND_SUFFIXES,
  LONG_WINDED,
  LOOSE_ENDS,
  SCOTCH_DESCRIPTIONS,
} from "../tables/wording";
import type { Brand } from "./brands";
import { phraseBook, replacePhrases } from "./phrases";
import { keySet, toWords, type Word } from "./words";

const SHORTER_WORDINGS = phraseBook(
  Object.entries(LONG_WINDED).map(([long, short]) => [long, toWords(short)]),
);
const SCOTCH_WORDS = keySet(SCOTCH_DESCRIPTIONS);
const SUFFIXES = keySet(BRAND_SUFFIXES);
const FILLER = keySet(FILLER_WORDS);
const LOOSE = keySet(LOOSE_ENDS);

/** A name as members read it, without legal descriptions, repeats or a loose end. */
export function tidyName(words: Word[], brand: Brand | null): Word[] {
  const shortened = withoutRepeats(replacePhrases(words, SHORTER_WORDINGS));
  return withoutLooseEnd(
    brand
      ? [brand.word, ...withoutWhatBrandSays(shortened.slice(1), brand)]
      : shortened,
  );
}

/** Lists repeat words such as "Whiskey", where a label may well repeat "Double". */
function withoutRepeats(words: Word[]): Word[] {
  const isRepeat = ({ key }: Word, index: number): boolean =>
    words.findIndex((word) => word.key === key) < index;
  return words.filter(
    (word, index) =>
      !(FILLER.has(word.key) && !LOOSE.has(word.key) && isRepeat(word, index)),
  );
}

function withoutWhatBrandSays(expression: Word[], brand: Brand): Word[] {
  const [first, second] = expression;
  const hasSuffix =
    first &&
    second &&
    SUFFIXES.has(first.key) &&
    !["of", "edition", "series"].includes(second.key);
  const brandKeys = [brand.word.key, toWords(brand.word.text).at(-1)?.key];
  const repeatsBrand = first && brandKeys.includes(first.key);
  const words = expression.slice(hasSuffix || repeatsBrand ? 1 : 0);

  const isScotchMalt =
    brand.kind?.style === "single malt" && brand.country === "GB";
  const particular = words.filter(({ key }) => !SCOTCH_WORDS.has(key));
  return isScotchMalt && particular.length > 0 ? particular : words;
}

function withoutLooseEnd(words: Word[]): Word[] {
  return words.slice(
    0,
    words.findLastIndex(({ key }, index) => index === 0 || !LOOSE.has(key)) + 1,
  );
}
