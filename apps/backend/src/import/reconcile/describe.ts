import type { SpiritFacts } from "@copita/validators/spirit";
import type { Listing } from "../normalise/listing";
import { ageOf } from "../normalise/numbers";
import { styleOf } from "../normalise/style";
import { textOf } from "../normalise/words";
import { commonest } from "../tally";
import type { Bottling } from "./bottling";
import { chooseName } from "./choose-name";
import { originOf } from "./origin";
import { producerOf } from "./producers";

export interface Description extends SpiritFacts {
  officialNotes: string | null;
  popularity: number;
}

/** Starter bottles have 60 or more. */
const TOP_POPULARITY = 59;

export function describe(bottling: Bottling): Description {
  const { listings, kind, abvPct } = bottling;
  const words = chooseName(bottling);
  const style = styleOf(kind, words);
  return {
    name: textOf(words),
    type: kind.type,
    style,
    producer: producerOf(listings),
    ...originOf(bottling, style),
    abvPct: abvPct && Math.round(abvPct * 100) / 100,
    ageYears:
      ageOf(words) ?? commonest(listings.map(({ words }) => ageOf(words))),
    officialNotes: commonest(listings.map(({ notes }) => notes)),
    popularity: popularityOf(listings),
  };
}

function popularityOf(listings: Listing[]): number {
  const lists = new Set(listings.map(({ source }) => source)).size;
  const sizes = new Set(listings.flatMap(({ bottleMl }) => bottleMl ?? []))
    .size;
  return Math.min(TOP_POPULARITY, 7 * (lists - 1) + 3 * sizes);
}
