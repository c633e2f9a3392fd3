import { MAX_CANDIDATES } from "@copita/common/candidates";
import type { SpiritMatch } from "../catalog-matcher";
import type { TextLine } from "../label-reading";
import {
  type CatalogIndex,
  entriesWithAny,
  type Entry,
  hasWord,
} from "./catalog-index";
import { type Clues, cluesIn } from "./label-clues";
import {
  fitEntries,
  type LabelFit,
  PLAINLY_PRINTED,
  printsAny,
} from "./label-fit";
import { sum } from "./sum";
import { SPIRIT_KINDS } from "./word-lists";
import { isOnAnyLabel } from "./words";

/** More than the largest brand has. It keeps the work level as the catalog grows. */
const MAX_ENTRIES_COMPARED = 400;

/** People mostly scan well-known bottles. Being one is worth about one rare word. */
const FAME_WORTH = 5;

/** Stray words gather less support than this, and a brand alone gathers more. */
const MIN_MATCH_STRENGTH = 7.5;

/** Once there is a match, weaker fits are worth showing too, but not those on one common word. */
const MIN_RUNNER_UP_STRENGTH = 6.5;

/** A label that says "gin" or "whisky" is no stray text, so a fit this much weaker is worth showing. */
const LEEWAY_FOR_A_SPIRIT = 1.5;

/** Fame and doubt choose within a range. Only this share of them decides if there is a match at all. */
const RANKING_SHARE = 0.5;

/** How far a bottle that fits perfectly leads a sibling that the catalog lacks, and the extra for fame. */
const LEAD_OVER_UNLISTED = 4;
const FAME_LEAD_OVER_UNLISTED = 2.75;

/** A slogan or a town is rarer than any expression's name, so rarity beyond this means nothing. */
const MAX_UNEXPLAINED_WEIGHT = 5;

/** A lead of this much makes one answer e times likelier than another. */
const SCORE_PER_ODDS = 1.5;

/** On a label, nearly always the year that the house was founded. */
const FOUNDING_YEAR = /^1[6-9]\d\d$/;

export function matchLabel(
  index: CatalogIndex,
  lines: TextLine[],
): SpiritMatch[] {
  const clues = cluesIn(index, lines);
  const ranked = fitEntries(likelyEntries(index, clues), clues)
    .sort((a, b) => scoreOf(b) - scoreOf(a))
    .slice(0, MAX_CANDIDATES);
  const leeway = printsAny(clues, SPIRIT_KINDS) ? LEEWAY_FOR_A_SPIRIT : 0;
  const reaching = (strength: number): LabelFit[] =>
    ranked.filter((fit) => strengthOf(fit) + leeway >= strength);
  const [best] = ranked;
  if (!best || reaching(MIN_MATCH_STRENGTH).length === 0) return [];

  // The candidates share the confidence with two more answers: nothing, and a bottle that we lack.
  const scores = [
    ...ranked.map(scoreOf),
    noMatchScore(best),
    unlistedSiblingScore(index, best, clues),
  ];
  const oddsOf = (score: number): number =>
    Math.exp((score - scoreOf(best)) / SCORE_PER_ODDS);
  const allOdds = sum(scores.map(oddsOf));
  return reaching(MIN_RUNNER_UP_STRENGTH).map((fit) => ({
    spiritId: fit.entry.id,
    confidence: oddsOf(scoreOf(fit)) / allOdds,
  }));
}

function likelyEntries(index: CatalogIndex, clues: Clues): Entry[] {
  const strongestFirst = [...clues]
    .sort(([, a], [, b]) => b.weight - a.weight)
    .map(([word]) => word);
  return entriesWithAny(index, strongestFirst, MAX_ENTRIES_COMPARED);
}

function scoreOf({ entry, support, doubt }: LabelFit): number {
  return support - doubt + FAME_WORTH * entry.fame;
}

function strengthOf(fit: LabelFit): number {
  return fit.support + RANKING_SHARE * (scoreOf(fit) - fit.support);
}

/** "None of these" trails the best fit by the strength that it has to spare. */
function noMatchScore(best: LabelFit): number {
  return scoreOf(best) - (strengthOf(best) - MIN_MATCH_STRENGTH);
}

/** An unlisted sibling would have none of the best fit's faults, and could explain one more word. */
function unlistedSiblingScore(
  index: CatalogIndex,
  best: LabelFit,
  clues: Clues,
): number {
  const lead = LEAD_OVER_UNLISTED + FAME_LEAD_OVER_UNLISTED * best.entry.fame;
  return (
    scoreOf(best) +
    best.doubt +
    largestUnexplained(index, best.entry, clues) -
    lead
  );
}

function largestUnexplained(
  index: CatalogIndex,
  entry: Entry,
  clues: Clues,
): number {
  const couldNameASibling = (word: string): boolean =>
    !hasWord(entry, word) &&
    !isOnAnyLabel(word) &&
    !FOUNDING_YEAR.test(word) &&
    index.entriesWith(word).length > 0;
  const weights = [...clues]
    .filter(
      ([word, { certainty }]) =>
        certainty >= PLAINLY_PRINTED && couldNameASibling(word),
    )
    .map(
      ([, { weight, size }]) => Math.min(weight, MAX_UNEXPLAINED_WEIGHT) * size,
    );
  return Math.max(0, ...weights);
}
