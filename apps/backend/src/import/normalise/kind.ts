import type { SpiritFacts } from "@copita/validators/spirit";
import { FLAVOURS } from "../tables/flavours";
import { type Kind, KIND_HINTS, KIND_WORDS, SHELVES } from "../tables/kinds";
import { list } from "../tables/list";
import { withoutCasks } from "./casks";
import { familyOf, isSpecific, nounOf } from "./families";
import { joinTerms } from "./name";
import { hasPhrase, phraseSet } from "./phrases";
import { keySet, toWords, type Word } from "./words";

const UNKNOWN_KIND: Kind = { type: "other" };

const LIQUEUR: Kind = { type: "other", style: "liqueur" };
const STRONGEST_CREAM_ABV = 22;
const FULL_STRENGTH_ABV = 40;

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
const FLAVOUR_KEYS = keySet(FLAVOURS);

export function kindOfShelf(shelf: Word[]): Kind | undefined {
  const known = SHELVED.find(({ names }) => hasPhrase(shelf, names));
  if (known) return nounOf(known.kind) === "other" ? undefined : known.kind;
  return kindsIn(joinTerms(shelf), NAMED)[0];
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
  clues: Clues,
): { kind: Kind; isKindNamed: boolean } {
  const { shelved, branded } = clues;
  // On the vodka shelf, rye is only the grain.
  const named = kindsIn(withoutCasks(words), NAMED).filter(
    ({ style }) => style !== "rye" || shelved?.type !== "vodka",
  );
  const likeliest = named[0] ?? shelved ?? branded ?? guessKind(words, clues);
  if (isSweetened(likeliest, words, clues))
    return { kind: LIQUEUR, isKindNamed: true };

  const broad =
    branded && onlyNamesCask(likeliest, named, clues) ? branded : likeliest;
  const narrow = [...named, branded, shelved].find(
    (kind) => kind && isSpecific(kind) && familyOf(kind) === familyOf(broad),
  );
  return { kind: narrow ?? broad, isKindNamed: named.length > 0 };
}

/** A "Bourbon Cream" or a 35% "Cognac à l'Orange" is a liqueur. */
function isSweetened(
  { type }: Kind,
  words: Word[],
  { abvPct }: Clues,
): boolean {
  if (
    words.some(({ key }) => key === "cream") &&
    (abvPct ?? 0) <= STRONGEST_CREAM_ABV
  )
    return true;
  return (
    type === "cognac" &&
    (abvPct ?? FULL_STRENGTH_ABV) < FULL_STRENGTH_ABV &&
    hasFlavour(words)
  );
}

/** A maker of malt or rum is taken to make cognac and the like only if both name and shelf say so. */
function onlyNamesCask(
  kind: Kind,
  named: Kind[],
  { branded, shelved }: Clues,
): boolean {
  const finishesInCasks =
    branded?.style === "single malt" || branded?.type === "rum";
  const isConfirmed =
    named.length > 0 && shelved && familyOf(shelved) === familyOf(kind);
  return (
    finishesInCasks &&
    ["brandy", "rum", "tequila"].includes(familyOf(kind)) &&
    !isConfirmed
  );
}

function guessKind(words: Word[], { abvPct }: Clues): Kind {
  const [inBrand] = kindsIn(toWords(words[0]?.text ?? ""), NAMED);
  const isWeakAndFlavoured =
    (abvPct ?? FULL_STRENGTH_ABV) <= STRONGEST_CREAM_ABV && hasFlavour(words);
  return (
    inBrand ??
    kindsIn(words, HINTED)[0] ??
    (isWeakAndFlavoured ? LIQUEUR : UNKNOWN_KIND)
  );
}

function hasFlavour(words: Word[]): boolean {
  return words.some(({ key }) => FLAVOUR_KEYS.has(key));
}

function kindsIn(words: Word[], table: typeof NAMED): Kind[] {
  return table
    .filter(({ keys }) => words.some(({ key }) => keys.has(key)))
    .map(({ kind }) => kind);
}
