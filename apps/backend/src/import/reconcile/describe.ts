import type { SpiritFacts } from "@copita/validators/spirit";

import { ageOf } from "../normalise/numbers";
import { styleOf } from "../normalise/style";
import { commonest } from "../tally";
import { type Bottling, listCount } from "./bottling";
import { chooseName } from "./choose-name";
import { withMaker } from "./makers";
import { originOf } from "./origin";
import { producerOf } from "./producers";

export interface Description extends SpiritFacts {
  officialNotes: string | null;
  popularity: number;
}

/** Starter bottles have 60 or more. */
const TOP_POPULARITY = 59;
const POINTS_PER_FURTHER_LIST = 7;
const POINTS_PER_SIZE = 3;

export function describe(bottling: Bottling): Description {
  const { listings, abvPct, properName } = bottling;
  const kind =
    commonest(listings.map(({ ruling }) => ruling.kind)) ?? bottling.kind;
  const words = chooseName(bottling);
  const style = styleOf(kind, words);
  const producer = producerOf(listings);
  return {
    name: properName ?? withMaker(words, bottling, producer),
    type: kind.type,
    style,
    producer,
    ...originOf(listings, kind, style),
    abvPct: abvPct && Math.round(abvPct * 100) / 100,
    ageYears:
      ageOf(words) ?? commonest(listings.map(({ words }) => ageOf(words))),
    officialNotes: commonest(listings.map(({ notes }) => notes)),
    popularity: popularityOf(bottling),
  };
}

function popularityOf(bottling: Bottling): number {
  const sizes = new Set(
    bottling.listings.flatMap(({ bottleMl }) => bottleMl ?? []),
  ).size;
  return Math.min(
    TOP_POPULARITY,
    POINTS_PER_FURTHER_LIST * (listCount(bottling) - 1) +
      POINTS_PER_SIZE * sizes,
  );
}
