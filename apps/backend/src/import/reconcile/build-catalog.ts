import { foldText } from "@copita/common/fold";
import { describeKind } from "@copita/common/styles";
import type { DropReason } from "../normalise/exclusions";
import { type KnownSpirit, listingsOf } from "../normalise/known-spirits";
import type { Listing } from "../normalise/listing";
import { groupBy } from "../tally";
import { awardBarcodes, type SizedBarcode } from "./barcodes";
import type { Bottling } from "./bottling";
import { describe, type Description } from "./describe";
import { foldListings } from "./fold-listings";
import { findVague } from "./fuller-names";
import { shareWithinRanges } from "./ranges";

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
  const { kept, drops } = dropUnfit(
    foldListings([...known.flatMap(listingsOf), ...listings]),
  );
  const barcodes = awardBarcodes(kept);
  const descriptions = shareWithinRanges(
    new Map(kept.map((bottling) => [bottling, describe(bottling)])),
  );

  const entries = [...descriptions].map(([bottling, description]) => ({
    description,
    barcodes: barcodes.get(bottling) ?? [],
    listingKeys: bottling.listings
      .filter(({ source }) => source !== "catalog")
      .map(({ key }) => key),
    spiritId: bottling.spiritId,
  }));
  return {
    entries: tellNamesakesApart(entries).filter(
      ({ listingKeys }) => listingKeys.length > 0,
    ),
    drops,
  };
}

function dropUnfit(bottlings: Bottling[]): {
  kept: Bottling[];
  drops: DropReason[];
} {
  const vague = findVague(bottlings);
  const reasonToDrop = (bottling: Bottling): DropReason | null => {
    if (vague.has(bottling)) return "names only a brand or range";
    return bottling.listings.every(({ isGarbled }) => isGarbled)
      ? "name cannot be read"
      : null;
  };
  return {
    kept: bottlings.filter((bottling) => !reasonToDrop(bottling)),
    drops: bottlings.flatMap((bottling) =>
      bottling.listings.flatMap(() => reasonToDrop(bottling) ?? []),
    ),
  };
}

/** Of different bottles with one name, the best known keeps it and the rest say how they differ. */
function tellNamesakesApart(entries: CatalogEntry[]): CatalogEntry[] {
  return [
    ...groupBy(entries, ({ description }) =>
      foldText(description.name),
    ).values(),
  ].flatMap(([first, ...rest]) => {
    if (!first) return [];
    const renamed = rest.map((entry) => {
      const { name, type, abvPct } = entry.description;
      const differsInStrength =
        type === first.description.type && abvPct !== first.description.abvPct;
      const difference =
        differsInStrength && abvPct
          ? `${abvPct}%`
          : describeKind(entry.description);
      return {
        ...entry,
        description: { ...entry.description, name: `${name} (${difference})` },
      };
    });
    return [first, ...renamed];
  });
}
