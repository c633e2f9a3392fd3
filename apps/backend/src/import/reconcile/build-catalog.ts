import type { DropReason } from "../normalise/exclusions";
import { type KnownSpirit, listingsOf } from "../normalise/known-spirits";
import type { Listing } from "../normalise/listing";
import { awardBarcodes, type SizedBarcode } from "./barcodes";
import { describe, type Description } from "./describe";
import { foldListings } from "./fold-listings";

export interface CatalogEntry {
  description: Description;
  barcodes: SizedBarcode[];
  listingKeys: string[];
  /** The known spirit that it turned out to be. */
  spiritId: string | null;
}

export function buildCatalog(
  listings: Listing[],
  known: KnownSpirit[],
): { entries: CatalogEntry[]; drops: DropReason[] } {
  const bottlings = foldListings([
    ...known.flatMap(listingsOf),
    ...listings,
  ]).filter((bottling) => bottling.listings.some(isFromList));
  const barcodes = awardBarcodes(bottlings);
  const entries = bottlings.map((bottling) => ({
    description: describe(bottling),
    barcodes: barcodes.get(bottling) ?? [],
    listingKeys: bottling.listings.filter(isFromList).map(({ key }) => key),
    spiritId: bottling.spiritId,
  }));
  return { entries, drops: [] };
}

function isFromList({ source }: Listing): boolean {
  return source !== "catalog";
}
