import type { Trx } from "@/schema/tables";
import type { CatalogEntry } from "../reconcile/build-catalog";
import { assignIds, type IdentifiedEntry } from "./assign-ids";
import { inBatches } from "./batches";
import type { StoredCatalog } from "./stored-catalog";
import { addBarcodes, removeMovedBarcodes } from "./write-barcodes";
import { insertSpirits, updateSpirit } from "./write-spirits";

export async function saveCatalog(
  trx: Trx,
  stored: StoredCatalog,
  catalog: CatalogEntry[],
): Promise<{ added: number; updated: number }> {
  const entries = assignIds(catalog, stored);

  const fresh = entries.filter(({ id }) => !stored.spirits.has(id));
  await insertSpirits(trx, fresh);
  await inBatches(fresh, (batch) =>
    trx
      .insertInto("importedSpirits")
      .values(batch.map(({ id }) => ({ spiritId: id })))
      .execute(),
  );
  await linkListings(trx, stored, entries);

  const barcodes = entries.flatMap(({ id, barcodes }) =>
    barcodes.map((barcode) => ({ ...barcode, spiritId: id })),
  );
  await removeMovedBarcodes(trx, barcodes);
  await addBarcodes(trx, barcodes);

  // Last, because a review of an updated spirit has to wait for the commit.
  let updated = 0;
  for (const { id, description } of entries) {
    const spirit = stored.importedIds.has(id) && stored.spirits.get(id);
    if (spirit && (await updateSpirit(trx, spirit, description))) updated++;
  }
  return { added: fresh.length, updated };
}

function linkListings(
  trx: Trx,
  { idsByListing }: StoredCatalog,
  entries: IdentifiedEntry[],
): Promise<void> {
  const links = new Map(
    entries.flatMap(({ id, listingKeys }) =>
      listingKeys.map((key) => [key, id] as const),
    ),
  );
  const changed = [...links]
    .filter(([key, id]) => idsByListing.get(key) !== id)
    .map(([key, spiritId]) => ({ key, spiritId }));
  return inBatches(changed, (batch) =>
    trx
      .insertInto("spiritListings")
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column("key")
          .doUpdateSet((eb) => ({ spiritId: eb.ref("excluded.spiritId") })),
      )
      .execute(),
  );
}
