import { familyOf, isSpecific, nounOf } from "../normalise/families";
import type { Listing } from "../normalise/listing";
import type { Kind } from "../tables/kinds";
import { commonest } from "../tally";
import { essentialWords, marksExpression, tellingWords } from "./name-keys";

/** Listings that are taken to be one spirit, with what they agree on. */
export interface Bottling {
  listings: Listing[];
  /** The telling words of each different name among them. */
  names: string[][];
  /** The essential words of the name that has most of them. */
  fullestName: string[];
  kind: Kind;
  isKindNamed: boolean;
  abvPct: number | null;
  /** The spirit of the catalog that is among them. */
  spiritId: string | null;
  /** Its name in the bottle tables. */
  properName: string | null;
}

export function toBottling(listings: Listing[]): Bottling {
  return summarise(listings, listings.flatMap(namesOf));
}

export function joinBottlings(a: Bottling, b: Bottling): Bottling {
  return summarise([...a.listings, ...b.listings], [...a.names, ...b.names]);
}

/** Only a moderator merges two spirits of the catalog, and two lines of the bottle tables are two bottles. */
export function areKnownApart(a: Bottling, b: Bottling): boolean {
  if (a.spiritId && b.spiritId) return true;
  return (
    a.properName !== null &&
    b.properName !== null &&
    a.properName !== b.properName
  );
}

export function isVouchedFor({ spiritId, properName }: Bottling): boolean {
  return spiritId !== null || properName !== null;
}

export function listCount({ listings }: Bottling): number {
  return new Set(listings.map(({ source }) => source)).size;
}

export function hasKnownBrand({ listings }: Bottling): boolean {
  return listings.some(({ brand }) => brand);
}

/** Its name is nothing but a brand. One that we do not know may run to two words. */
export function isBare(bottling: Bottling): boolean {
  const [, ...rest] = bottling.fullestName;
  return (
    rest.length <= (hasKnownBrand(bottling) ? 0 : 1) &&
    !rest.some(marksExpression)
  );
}

/** "Rendezvous Rye" names one bottle of a brand, where "Rye" or "Reposado" could cover several. */
export function hasOwnName(bottling: Bottling): boolean {
  const brandWords = hasKnownBrand(bottling) ? 1 : 2;
  return bottling.fullestName
    .slice(brandWords)
    .some((word) => !marksExpression(word));
}

/** A list with a shelf for rye often leaves the word out of the name. */
function namesOf(listing: Listing): string[][] {
  const name = tellingWords(listing);
  return listing.kind.style === "rye" && !name.includes("rye")
    ? [name, [...name, "rye"]]
    : [name];
}

function summarise(listings: Listing[], names: string[][]): Bottling {
  // Iowa rounds its proofs, and gives some as ABV.
  const exact = listings.filter(({ source }) => source !== "iowa");
  const distinct = [
    ...new Map(names.map((name) => [name.join(" "), name])).values(),
  ];
  return {
    listings,
    names: distinct,
    fullestName:
      distinct.map(essentialWords).sort((a, b) => b.length - a.length)[0] ?? [],
    kind: agreedKind(listings),
    isKindNamed: listings.some(({ isKindNamed }) => isKindNamed),
    abvPct:
      commonest(exact.map(({ abvPct }) => abvPct)) ??
      commonest(listings.map(({ abvPct }) => abvPct)),
    spiritId: listings.find(({ source }) => source === "catalog")?.code ?? null,
    properName: commonest(listings.map(({ ruling }) => ruling.properName)),
  };
}

function agreedKind(listings: Listing[]): Kind {
  const known = listings.filter(({ kind }) => nounOf(kind) !== "other");
  const named = known.filter(({ isKindNamed }) => isKindNamed);
  const family = commonest(
    (named.length > 0 ? named : known).map(({ kind }) => familyOf(kind)),
  );
  const kinds = [...named, ...known]
    .map(({ kind }) => kind)
    .filter((kind) => familyOf(kind) === family);
  return commonest(kinds.filter(isSpecific)) ?? kinds[0] ?? { type: "other" };
}
