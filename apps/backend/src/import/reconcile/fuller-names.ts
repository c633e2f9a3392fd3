import { ageOf } from "../normalise/numbers";
import { groupBy } from "../tally";
import { type Bottling, joinBottlings, listCount } from "./bottling";
import { essentialWords, isFlavour, marksExpression } from "./name-keys";
import {
  isUnusualStrength,
  kindsFit,
  soldSideBySide,
  strengthsMatch,
} from "./sameness";

const MOST_WORDS_LEFT_OFF = 2;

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
    const [ours, theirs] = [
      joined.get(short),
      only && joined.get(only.bottling),
    ];
    if (!only || others.length > 0 || !ours || !theirs) continue;
    if ((ours.spiritId && theirs.spiritId) || soldSideBySide(ours, theirs))
      continue;
    joined.set(only.bottling, joinBottlings(theirs, ours));
    joined.delete(short);
  }
  return [...joined.values()];
}

/** Names such as a bare "Glenfiddich", which could be any of several bottles and have no barcode to say which. */
export function findVague(bottlings: Bottling[]): Set<Bottling> {
  const fullerNamesOf = indexNames(bottlings);
  return new Set(
    bottlings.filter((bottling) => {
      const { listings, spiritId, abvPct } = bottling;
      if (spiritId) return false;
      const fuller = fullerNamesOf(bottling).filter(
        (other) =>
          !soldSideBySide(bottling, other.bottling) &&
          !isFlavourOf(bottling, other),
      );
      if (listings.every(({ source }) => source === "new-york"))
        return fuller.length > 0 || (abvPct === null && isBare(bottling));
      return (
        isBare(bottling) &&
        fuller.length > 1 &&
        listCount(bottling) === 1 &&
        listings.every(({ barcodes }) => barcodes.length === 0)
      );
    }),
  );
}

/** Finds the bottlings of the same kind and strength whose names have all of one's words, and more. */
function indexNames(bottlings: Bottling[]): (short: Bottling) => FullerName[] {
  const byWord = groupBy(bottlings, ({ names }) => [...new Set(names.flat())]);
  return (short) => {
    const name = fullestName(short);
    const [rarest = []] = name
      .map((word) => byWord.get(word) ?? [])
      .sort((a, b) => a.length - b.length);
    return rarest.flatMap((bottling) => {
      const [fuller] = bottling.names
        .filter(
          (theirs) =>
            name.every((word) => theirs.includes(word)) &&
            (name.length > 1 || theirs[0] === name[0]),
        )
        .map(essentialWords)
        .sort((a, b) => a.length - b.length);
      if (
        bottling === short ||
        !fuller ||
        !strengthsMatch(short, bottling) ||
        !kindsFit(short, bottling)
      )
        return [];
      return {
        bottling,
        extraWords: fuller.filter((word) => !name.includes(word)),
      };
    });
  };
}

function couldBe(
  short: Bottling,
  { bottling, extraWords }: FullerName,
): boolean {
  const ages = bottling.listings.map(({ words }) => String(ageOf(words)));
  const leftOff = extraWords.filter((word) => !ages.includes(word));
  if (
    leftOff.length > MOST_WORDS_LEFT_OFF ||
    leftOff.some(marksExpression) ||
    soldSideBySide(short, bottling)
  )
    return false;

  const hasOddStrength =
    short.abvPct === bottling.abvPct && isUnusualStrength(short.abvPct);
  if (isBare(short))
    return hasOddStrength && listCount(short) <= listCount(bottling);
  // A longer name that fewer lists carry is more likely a special edition.
  return leftOff.length === 0 || listCount(short) <= listCount(bottling);
}

function fullestName({ names }: Bottling): string[] {
  return names.map(essentialWords).sort((a, b) => b.length - a.length)[0] ?? [];
}

/** Says nothing but a brand. A brand that we do not know may have two words. */
function isBare(bottling: Bottling): boolean {
  const [, ...rest] = fullestName(bottling);
  const brandIsKnown = bottling.listings.some(({ brand }) => brand);
  return rest.length <= (brandIsKnown ? 0 : 1) && !rest.some(marksExpression);
}

/** A plain vodka is a bottle of its own beside the flavours, but there is no plain liqueur. */
function isFlavourOf({ kind }: Bottling, { extraWords }: FullerName): boolean {
  return kind.type !== "other" && extraWords.some(isFlavour);
}
