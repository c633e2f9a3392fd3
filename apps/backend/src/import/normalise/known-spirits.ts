import type { SpiritFacts } from "@copita/validators/spirit";
import { type BrandedName, findBrand } from "./brands";
import { kindOfFacts } from "./kind";
import type { Listing } from "./listing";
import { joinTerms, readName } from "./name";
import { joinNumbers } from "./numbers";
import { rulingOn } from "./rulings";

/** A spirit that the catalog already holds. */
export interface KnownSpirit extends Pick<
  SpiritFacts,
  "type" | "style" | "abvPct"
> {
  id: string;
  names: string[];
  barcodes: string[];
}

/** Lets a spirit be compared with the lists' rows, so that they join it and make no twin. */
export function listingsOf(spirit: KnownSpirit): Listing[] {
  return spirit.names.map((name) => {
    const { brand, words } = readProperName(name);
    return {
      key: name,
      source: "catalog",
      file: "",
      code: spirit.id,
      words,
      isCut: false,
      isGarbled: false,
      brand,
      ruling: rulingOn(words, brand),
      kind: kindOfFacts(spirit),
      isKindNamed: true,
      shelf: [],
      abvPct: spirit.abvPct,
      origin: null,
      producer: null,
      vendor: null,
      bottleMl: null,
      barcodes: spirit.barcodes,
      notes: null,
    };
  });
}

/** Reads a name that needs no mending. */
export function readProperName(name: string): BrandedName {
  const { brand, words } = findBrand(readName(name));
  return { brand, words: joinNumbers(joinTerms(words)) };
}
