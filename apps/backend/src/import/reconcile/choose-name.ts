import { capitalise } from "@copita/common/wording";
import { nounOf } from "../normalise/kind";
import type { Listing } from "../normalise/listing";
import { phraseBook, replacePhrases } from "../normalise/phrases";
import { keySet, textOf, toWord, toWords, type Word } from "../normalise/words";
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
  const isScotchMalt =
    brand?.kind?.style === "single malt" &&
    brand.country === "GB" &&
    words.slice(1).some(({ key }) => !SCOTCH_WORDS.has(key));
  const brandKeys = toWords(brand?.word.text ?? "").map(({ key }) => key);
  const tidied = replacePhrases(words, SHORTER_WORDINGS).filter(
    ({ key }, index, all) => {
      const isSuffix =
        brand &&
        index === 1 &&
        SUFFIXES.has(key) &&
        !["of", "edition", "series"].includes(all[2]?.key ?? "of");
      // A brand may repeat itself, as Ancient Ancient Age does.
      const isRepeat =
        index > 1 &&
        key.length > 3 &&
        all.findIndex((word) => word.key === key) < index;
      const repeatsBrand =
        index > 0 && key.length > 3 && brandKeys.includes(key);
      return (
        !isSuffix &&
        !isRepeat &&
        !repeatsBrand &&
        !(isScotchMalt && SCOTCH_WORDS.has(key))
      );
    },
  );
  return tidied.slice(
    0,
    tidied.findLastIndex(({ key }, index) => index === 0 || !LOOSE.has(key)) +
      1,
  );
}
