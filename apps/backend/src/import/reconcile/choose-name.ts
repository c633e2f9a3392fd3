import { capitalise } from "@copita/common/wording";
import type { Brand } from "../normalise/brands";
import { nounOf } from "../normalise/families";
import type { Listing } from "../normalise/listing";
import { phraseBook, replacePhrases } from "../normalise/phrases";
import { keySet, textOf, toWord, toWords, type Word } from "../normalise/words";
import { FILLER_WORDS } from "../tables/comparison";
import {
  BRAND_SUFFIXES,
  LONG_WINDED,
  LOOSE_ENDS,
  SCOTCH_DESCRIPTIONS,
} from "../tables/wording";
import { groupBy } from "../tally";
import { type Bottling, isBare } from "./bottling";
import { essentialWords, tellingWords } from "./name-keys";

const SHORTER_WORDINGS = phraseBook(
  Object.entries(LONG_WINDED).map(([long, short]) => [long, toWords(short)]),
);
const SCOTCH_WORDS = keySet(SCOTCH_DESCRIPTIONS);
const SUFFIXES = keySet(BRAND_SUFFIXES);
const FILLER = keySet(FILLER_WORDS);
const LOOSE = keySet(LOOSE_ENDS);

const MERIT = {
  perList: 2,
  perTellingWord: 1,
  perWord: -0.1,
  namesKind: 1,
  typedByApplicant: -2,
  cut: -3,
  garbled: -10,
};

/** The name that says most of what the lists agree on, tidied for members to read. */
export function chooseName(bottling: Bottling): Word[] {
  const { listings, kind } = bottling;
  const [best] = [...groupBy(listings, ({ words }) => textOf(words)).values()]
    .flatMap((alike) =>
      alike
        .slice(0, 1)
        .map((listing) => ({ listing, merit: meritOf(listing, alike) })),
    )
    .sort((a, b) => b.merit - a.merit);
  if (!best) return [];

  const words = tidy(best.listing);
  // "Pravda" says less than "Pravda Vodka".
  const needsNoun =
    isBare(bottling) &&
    !best.listing.isKindNamed &&
    !best.listing.brand?.word.key.endsWith(kind.type) &&
    ["vodka", "gin", "rum"].includes(kind.type);
  return needsNoun ? [...words, toWord(capitalise(nounOf(kind)))] : words;
}

function meritOf(listing: Listing, alike: Listing[]): number {
  return (
    MERIT.perList * new Set(alike.map(({ source }) => source)).size +
    MERIT.perTellingWord * essentialWords(tellingWords(listing)).length +
    MERIT.perWord * listing.words.length +
    MERIT.namesKind * Number(listing.isKindNamed) +
    MERIT.typedByApplicant *
      Number(alike.every(({ source }) => source === "new-york")) +
    MERIT.cut * Number(alike.every(({ isCut }) => isCut)) +
    MERIT.garbled * Number(listing.isGarbled)
  );
}

function tidy({ words, brand }: Listing): Word[] {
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
