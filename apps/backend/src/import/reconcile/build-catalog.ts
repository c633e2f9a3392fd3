import type { DropReason } from "../normalise/exclusions";
import { type KnownSpirit, listingsOf } from "../normalise/known-spirits";
import type { Listing } from "../normalise/listing";
import type { NamedBarcode } from "../sources/list-row";
import { awardBarcodes, type SizedBarcode } from "./barcodes";
import { describe, type Description } from "./describe";
import { foldListings, joinByProperName } from "./fold-listings";
import { tellNamesakesApart } from "./namesakes";
import { shareWithinRanges } from "./ranges";
import { findUnfit } from "./unfit";

export interface CatalogEntry {
  description: Description;
  barcodes: SizedBarcode[];
  listingKeys: string[];
  /** The known spirit that it turned out to be. */
  spiritId: string | null;
}

interface BuiltCatalog {
  entries: CatalogEntry[];
  /** One for each listing that was left out. */
  drops: DropReason[];
  /** The barcodes of those listings. */
  looseBarcodes: NamedBarcode[];
}

export function buildCatalog(
  listings: Listing[],
  known: KnownSpirit[],
): BuiltCatalog {
  const folded = foldListings([...known.flatMap(listingsOf), ...listings]);
  const unfit = findUnfit(folded);
  const kept = joinByProperName(
    folded.filter((bottling) => !unfit.has(bottling)),
  );
  const barcodes = awardBarcodes([...kept, ...unfit.keys()]);
  const described = new Map(
    kept.map((bottling) => [bottling, describe(bottling)]),
  );

  return {
    entries: [...tellNamesakesApart(shareWithinRanges(described))]
      .map(([bottling, description]) => ({
        description,
        barcodes: barcodes.get(bottling) ?? [],
        listingKeys: bottling.listings
          .filter(({ source }) => source !== "catalog")
          .map(({ key }) => key),
        spiritId: bottling.spiritId,
      }))
      .filter(({ listingKeys }) => listingKeys.length > 0),
    drops: [...unfit].flatMap(([bottling, reason]) =>
      bottling.listings.map(() => reason),
    ),
    looseBarcodes: [...unfit.keys()].flatMap((bottling) =>
      (barcodes.get(bottling) ?? []).map((barcode) => ({
        ...barcode,
        name: describe(bottling).name,
      })),
    ),
  };
}
