import { randomUUID } from "node:crypto";
import type { CatalogEntry } from "../reconcile/build-catalog";
import { tally } from "../tally";
import type { StoredCatalog } from "./stored-catalog";

export interface IdentifiedEntry extends CatalogEntry {
  id: string;
}

/** An entry keeps the id that its rows had. If a spirit's rows have parted, it stays with most of them. */
export function assignIds(
  entries: CatalogEntry[],
  { idsByListing, importedIds }: StoredCatalog,
): IdentifiedEntry[] {
  const claims = entries
    .filter(({ spiritId }) => spiritId === null)
    .flatMap((entry) => {
      const formerIds = entry.listingKeys.flatMap(
        (key) => idsByListing.get(key) ?? [],
      );
      return [...tally(formerIds)].map(([id, rows]) => ({ entry, id, rows }));
    })
    .sort((a, b) => b.rows - a.rows);

  const kept = new Map<CatalogEntry, string>();
  const taken = new Set<string>();
  for (const { entry, id } of claims) {
    if (kept.has(entry) || taken.has(id)) continue;
    kept.set(entry, id);
    // Entries only add barcodes to any other spirit, so several can share it.
    if (importedIds.has(id)) taken.add(id);
  }
  return entries.map((entry) => ({
    ...entry,
    id: entry.spiritId ?? kept.get(entry) ?? randomUUID(),
  }));
}
