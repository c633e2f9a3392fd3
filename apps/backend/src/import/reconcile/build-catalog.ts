import type { DropReason } from "../normalise/exclusions";
import { type KnownSpirit, listingsOf } from "../normalise/known-spirits";
import type { Listing } from "../normalise/listing";
import type { NamedBarcode } from "../sources/list-row";
import { awardBarcodes, type SizedBarcode } from "./barcodes";
import { type Bottling, isBare } from "./bottling";
import { describe, type Description } from "./describe";
import { findDoubtful } from "./doubtful";
import { foldListings } from "./fold-listings";
import { tellNamesakesApart } from "./namesakes";
import { shareWithinRanges } from "./ranges";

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
  const bottlings = foldListings([...known.flatMap(listingsOf), ...listings]);
  const barcodes = awardBarcodes(bottlings);
  const unfit = findUnfit(bottlings, (bottling) => barcodes.has(bottling));
  const described = new Map(
    bottlings
      .filter((bottling) => !unfit.has(bottling))
      .map((bottling) => [bottling, describe(bottling)]),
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

function findUnfit(
  bottlings: Bottling[],
  hasBarcode: (bottling: Bottling) => boolean,
): Map<Bottling, DropReason> {
  const unfit = new Map<Bottling, DropReason>();
  for (const bottling of bottlings) {
    if (bottling.spiritId) continue;
    if (
      bottling.fullestName.length === 0 ||
      bottling.listings.every(({ isGarbled }) => isGarbled)
    )
      unfit.set(bottling, "name cannot be read");
  }
  for (const bottling of findDoubtful(
    bottlings.filter((bottling) => !unfit.has(bottling)),
    hasBarcode,
  ))
    unfit.set(
      bottling,
      isBare(bottling)
        ? "names only a brand or range"
        : "too like another spirit to tell",
    );
  return unfit;
}
