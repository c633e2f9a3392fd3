import { ageOf } from "../normalise/numbers";
import { hasDigit } from "../normalise/words";
import { groupBy } from "../tally";
import {
  areKnownApart,
  type Bottling,
  hasKnownBrand,
  hasOwnName,
  isBare,
  joinBottlings,
  listCount,
} from "./bottling";
import { marksExpression, meansAged } from "./name-keys";
import { differOnlyByOmission, namesClash } from "./resemblance";
import {
  factsMatch,
  isUnusualStrength,
  shareAList,
  soldSideBySide,
} from "./sameness";

const MOST_WORDS_LEFT_OFF = 2;
const MOST_WITH_A_RARE_WORD = 8;

interface FullerName {
  bottling: Bottling;
  extraWords: string[];
}

/** "Lagavulin Sweet Peat" joins "Lagavulin Sweet Peat 11 Year Old", when it could be no other. */
export function joinFullerNames(bottlings: Bottling[]): Bottling[] {
  const fullerNamesOf = indexNames(bottlings);
  const joined = new Map(bottlings.map((bottling) => [bottling, bottling]));
  for (const short of bottlings) {
    const [only, ...others] = fullerNamesOf(short).filter((fuller) =>
      couldBe(short, fuller),
    );
    if (!only || others.length > 0) continue;
    const [ours, theirs] = [joined.get(short), joined.get(only.bottling)];
    if (
      !ours ||
      !theirs ||
      areKnownApart(ours, theirs) ||
      soldSideBySide(ours, theirs)
    )
      continue;
    joined.set(only.bottling, joinBottlings(theirs, ours));
    joined.delete(short);
  }
  return [...joined.values()];
}

/** Finds the bottlings that one could be: their names have all of its words, and no fact rules them out. */
function indexNames(bottlings: Bottling[]): (short: Bottling) => FullerName[] {
  const byWord = groupBy(bottlings, ({ names }) => [...new Set(names.flat())]);
  return (short) => {
    const name = short.fullestName;
    const [sharers = []] = name
      .map((word) => byWord.get(word) ?? [])
      .sort((a, b) => a.length - b.length);
    // Only a name that nobody else would use may follow a producer's, as in "Orendain Ollitas".
    const isUnmistakable =
      name.length > 1 &&
      (hasKnownBrand(short) || sharers.length <= MOST_WITH_A_RARE_WORD);
    const holdsName = (theirs: string[]): boolean =>
      name.every((word) => theirs.includes(word)) &&
      (isUnmistakable || name.includes(theirs[0] ?? ""));

    return sharers
      .filter((other) => other !== short && other.names.some(holdsName))
      .filter(
        (other) =>
          factsMatch(short, other) &&
          !namesClash(short, other) &&
          !soldSideBySide(short, other),
      )
      .map((bottling) => ({
        bottling,
        extraWords: bottling.fullestName.filter((word) => !name.includes(word)),
      }));
  };
}

function couldBe(short: Bottling, fuller: FullerName): boolean {
  if (short.abvPct === null) return false;
  const { bottling } = fuller;
  const leftOff = wordsLeftOff(short, fuller);
  if (leftOff.length > MOST_WORDS_LEFT_OFF || leftOff.some(marksExpression))
    return false;

  // A longer name that fewer lists carry is more likely a special edition.
  const isAsWellKnown = listCount(bottling) >= listCount(short);
  if (hasOwnName(short)) return isAsWellKnown || !shareAList(short, bottling);

  const shareUnusualStrength =
    short.abvPct === bottling.abvPct && isUnusualStrength(short.abvPct);
  if (isBare(short) || fuller.extraWords.some(hasDigit))
    return (
      isAsWellKnown &&
      shareUnusualStrength &&
      differOnlyByOmission(bottling, short)
    );
  return leftOff.length === 0 || (isAsWellKnown && !hasKnownBrand(short));
}

/** An age does not count, and nor does a word that only repeats it. */
function wordsLeftOff(
  short: Bottling,
  { bottling, extraWords }: FullerName,
): string[] {
  const ages = bottling.listings.map(({ words }) => String(ageOf(words)));
  const isAgedRum =
    short.kind.type === "rum" &&
    short.fullestName.some((word) => ages.includes(word));
  return extraWords.filter(
    (word) => !ages.includes(word) && !(isAgedRum && meansAged(word)),
  );
}
