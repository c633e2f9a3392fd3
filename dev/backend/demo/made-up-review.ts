import { hash } from "node:crypto";
import {
  compatibilityScore,
  MIN_REVIEWS_FOR_SCORE,
} from "@copita/common/compatibility";
import { capitalise } from "@copita/common/wording";
import {
  type Aroma,
  AROMA_FAMILIES,
  MAX_INTENSITY,
} from "@copita/validators/aroma";
import { RATING, type ReviewPost } from "@copita/validators/review";
import type { SpiritPage } from "@copita/validators/spirit-page";
import type { User } from "@copita/validators/user";
import {
  CLUES,
  COOL_FINISHES,
  DESCRIPTORS,
  FOND_FINISHES,
  NOSES,
  PALATES,
  TYPICAL_AROMA,
} from "./review-words";

type Bottle = Pick<SpiritPage, "id" | "name" | "type" | "officialNotes">;
type Choose = <Item>(items: readonly Item[]) => Item;

// A tasting note opens with what is strongest.
const OPENING_LENGTH = 16;

/** Chooses as if at random, but the same way for the same seed. */
function createChooser(seed: string): Choose {
  let turn = 0;
  return (items) => {
    const roll = hash("sha256", `${seed} ${turn++}`, "buffer").readUInt32BE();
    const item = items[roll % items.length];
    if (item === undefined) throw new Error("There is nothing to choose from");
    return item;
  };
}

/** A review that follows the bottle's tasting note, and is kinder if the bottle suits its author. */
export function makeUpReview(author: User, bottle: Bottle): ReviewPost {
  const choose = createChooser(`${author.authId} ${bottle.name}`);
  const aroma = perceivedAroma(bottle, choose);
  const match = compatibilityScore(author.taste, {
    communityAroma: aroma,
    ratingCount: MIN_REVIEWS_FOR_SCORE,
  });
  const stars =
    choose([2.5, 3, 3.5, 3.5, 4]) + RATING.step * Math.round((match ?? 0) / 25);
  const rating = Math.min(stars, RATING.max);

  const write = createWriter(aroma, choose);
  return {
    spiritId: bottle.id,
    rating,
    aroma,
    nose: write(NOSES),
    palate: write(PALATES),
    finish: choose([true, true, false])
      ? write(rating >= 4 ? FOND_FINISHES : COOL_FINISHES)
      : "",
  };
}

function perceivedAroma(
  { type, officialNotes }: Bottle,
  choose: Choose,
): Aroma {
  const aroma: Aroma = {};
  for (const family of AROMA_FAMILIES) {
    const place = (officialNotes ?? "").search(CLUES[family]);
    const named = place < OPENING_LENGTH ? 5 : 3;
    const usual = place < 0 ? TYPICAL_AROMA[type][family] : named;
    if (usual)
      aroma[family] = Math.min(
        usual + choose([-1, -1, 0, 0, 1]),
        MAX_INTENSITY,
      );
  }
  return aroma;
}

/** Fills sentences with words for the three strongest families, and uses no word twice. */
function createWriter(
  aroma: Aroma,
  choose: Choose,
): (sentences: string[]) => string {
  const strongest = [...AROMA_FAMILIES]
    .sort((left, right) => (aroma[right] ?? 0) - (aroma[left] ?? 0))
    .slice(0, 3);
  const unused = new Set(strongest.flatMap((family) => DESCRIPTORS[family]));

  function nextWord(): string {
    const word = choose([...unused]);
    unused.delete(word);
    return word;
  }

  return (sentences) =>
    choose(sentences)
      .replaceAll("*", nextWord)
      .split(". ")
      .map(capitalise)
      .join(". ");
}
