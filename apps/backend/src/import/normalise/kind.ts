import type { SpiritFacts } from "@copita/validators/spirit";
import { CASK_WORDS } from "../tables/comparison";
import { type Kind, KIND_HINTS, KIND_WORDS, SHELVES } from "../tables/kinds";
import { list } from "../tables/list";
import { joinTerms } from "./name";
import { hasPhrase, phraseSet } from "./phrases";
import { keySet, type Word } from "./words";

const UNKNOWN_KIND: Kind = { type: "other" };

const LIQUEUR: Kind = { type: "other", style: "liqueur" };
const STRONGEST_CREAM_ABV = 22;

const toKeys = ([kind, words]: [Kind, string]) => ({
  kind,
  keys: keySet(list(words)),
});
const NAMED = KIND_WORDS.map(toKeys);
const HINTED = KIND_HINTS.map(toKeys);
const SHELVED = SHELVES.map(([kind, names]) => ({
  kind,
  names: phraseSet(list(names)),
}));
const CASKS = keySet(CASK_WORDS);
const CASK_LEAD_INS = keySet(["in", "ex", "with", "au"]);

/** Lists often shelve the kinds on the left under the wider ones on the right. */
const FAMILIES: Partial<Record<string, string>> = {
  bourbon: "whisky",
  mezcal: "tequila",
  "agave spirit": "tequila",
  cachaça: "rum",
  genever: "gin",
  cognac: "brandy",
  armagnac: "brandy",
  calvados: "brandy",
  grappa: "brandy",
  pisco: "brandy",
  "apple brandy": "brandy",
  "fruit brandy": "brandy",
};

/** "bourbon", "gin", "armagnac" or "liqueur". It is "other" only when nothing is known. */
export function nounOf({ type, style }: Kind): string {
  return type === "other" ? (style ?? type) : type;
}

export function familyOf(kind: Kind): string {
  return FAMILIES[nounOf(kind)] ?? nounOf(kind);
}

/** Whether it says more than its family does, as rye does of whisky. */
export function isSpecific(kind: Kind): boolean {
  return (kind.style ?? kind.type) !== familyOf(kind);
}

export function kindOfShelf(shelf: Word[]): Kind | undefined {
  const known = SHELVED.find(({ names }) => hasPhrase(shelf, names));
  return known?.kind ?? kindsIn(joinTerms(shelf), NAMED)[0];
}

export function kindOfFacts({
  type,
  style,
}: Pick<SpiritFacts, "type" | "style">): Kind {
  const known = [...NAMED, ...SHELVED].find(
    ({ kind }) => kind.type === type && kind.style === style,
  );
  if (known) return known.kind;
  return type === "other" && style ? LIQUEUR : { type };
}

interface Clues {
  shelved: Kind | undefined;
  branded: Kind | undefined;
  abvPct: number | null;
}

/** A name is believed before a shelf or a brand, which can still narrow it within its family. */
export function classify(
  words: Word[],
  { shelved, branded, abvPct }: Clues,
): { kind: Kind; isKindNamed: boolean } {
  const isCream =
    (abvPct ?? 0) <= STRONGEST_CREAM_ABV &&
    words.some(({ key }) => key === "cream");
  if (isCream) return { kind: LIQUEUR, isKindNamed: true };

  const named = kindsIn(withoutCasks(words), NAMED);
  const shelf = shelved && nounOf(shelved) !== "other" ? shelved : undefined;
  // "Glenmorangie Cognac" only names its cask, though a malt distillery may also make a gin.
  const isMalt =
    branded?.style === "single malt" &&
    ["brandy", "rum", "tequila"].includes(
      familyOf(named[0] ?? shelf ?? branded),
    ) &&
    !(named[0] && shelf && familyOf(named[0]) === familyOf(shelf));
  const broad = isMalt
    ? branded
    : (named[0] ??
      shelf ??
      branded ??
      kindsIn(words, HINTED)[0] ??
      UNKNOWN_KIND);
  const narrow = [...named, branded, shelf].find(
    (kind) => kind && isSpecific(kind) && familyOf(kind) === familyOf(broad),
  );
  return { kind: narrow ?? broad, isKindNamed: named.length > 0 };
}

/** Leaves out the rum of "Rum Cask" and the cognac of "Finished in Cognac". */
export function withoutCasks(words: Word[]): Word[] {
  return words.filter(
    (_, index) =>
      !CASKS.has(words[index + 1]?.key ?? "") &&
      !CASK_LEAD_INS.has(words[index - 1]?.key ?? ""),
  );
}

function kindsIn(words: Word[], table: typeof NAMED): Kind[] {
  return table
    .filter(({ keys }) => words.some(({ key }) => keys.has(key)))
    .map(({ kind }) => kind);
}
