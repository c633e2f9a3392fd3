import { capitalise } from "@copita/common/wording";
import { nounOf } from "../normalise/families";
import { readProperName } from "../normalise/known-spirits";
import type { Listing } from "../normalise/listing";
import { tidyName } from "../normalise/tidy";
import { textOf, toWord, type Word } from "../normalise/words";
import { groupBy } from "../tally";
import { type Bottling, isBare } from "./bottling";
import { essentialWords, tellingWords } from "./name-keys";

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
  const { listings, kind, properName } = bottling;
  if (properName) return readProperName(properName).words;

  const [best] = [...groupBy(listings, ({ words }) => textOf(words)).values()]
    .flatMap((alike) =>
      alike
        .slice(0, 1)
        .map((listing) => ({ listing, merit: meritOf(listing, alike) })),
    )
    .sort((a, b) => b.merit - a.merit);
  if (!best) return [];

  const words = tidyName(best.listing.words, best.listing.brand);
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
