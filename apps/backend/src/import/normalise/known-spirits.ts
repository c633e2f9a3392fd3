import type { SpiritFacts } from "@copita/validators/spirit";
import { findBrand } from "./brands";
import { kindOfFacts } from "./kind";
import type { Listing } from "./listing";
import { joinTerms, readName } from "./name";
import { joinNumbers } from "./numbers";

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
    const { brand, words } = findBrand(readName(name));
    return {
      key: name,
      source: "catalog",
      file: "",
      code: spirit.id,
      words: joinNumbers(joinTerms(words)),
      isCut: false,
      isGarbled: false,
      brand,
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
