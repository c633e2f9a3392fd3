import { sql } from "kysely";
import type { Trx } from "@/schema/tables";
import type { KnownSpirit } from "../normalise/known-spirits";
import type { Description } from "../reconcile/describe";
import { groupBy } from "../tally";

export const DESCRIPTION_COLUMNS = [
  "name",
  "type",
  "style",
  "producer",
  "country",
  "region",
  "abvPct",
  "ageYears",
  "officialNotes",
  "popularity",
] as const;

export interface StoredSpirit extends Description {
  id: string;
  editedFields: string[];
  mergedIntoId: string | null;
}

export interface StoredBarcode {
  barcode: string;
  spiritId: string;
  bottleMl: number | null;
}

export interface StoredCatalog {
  spirits: Map<string, StoredSpirit>;
  importedIds: Set<string>;
  idsByListing: Map<string, string>;
  starterNames: { name: string; spiritId: string }[];
  barcodes: StoredBarcode[];
}

/** Imports and the starter seed take turns. */
export async function lockCatalog(trx: Trx): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('catalog'))`.execute(trx);
}

export async function loadCatalog(trx: Trx): Promise<StoredCatalog> {
  const imported = await trx
    .selectFrom("importedSpirits")
    .selectAll()
    .execute();
  const listings = await trx.selectFrom("spiritListings").selectAll().execute();
  return {
    spirits: await loadSpirits(trx),
    importedIds: new Set(imported.map(({ spiritId }) => spiritId)),
    idsByListing: new Map(listings.map(({ key, spiritId }) => [key, spiritId])),
    starterNames: await trx
      .selectFrom("starterNames")
      .selectAll()
      .orderBy("name")
      .execute(),
    barcodes: await trx.selectFrom("barcodes").selectAll().execute(),
  };
}

/** The spirits with these ids, or else all of them. A member's pending suggestion is never among them. */
export async function loadSpirits(
  trx: Trx,
  ids?: string[],
): Promise<Map<string, StoredSpirit>> {
  const spirits = await trx
    .selectFrom("spirits")
    .select(["id", "editedFields", "mergedIntoId", ...DESCRIPTION_COLUMNS])
    .where("status", "!=", "pending")
    .$if(ids !== undefined, (query) =>
      query.where("id", "=", sql<string>`ANY(${ids})`),
    )
    .orderBy("popularity", "desc")
    .orderBy("name")
    .execute();
  return new Map(spirits.map((spirit) => [spirit.id, spirit]));
}

/** The spirits that must be recognised by name: all but those that an import made from these same rows. */
export function spiritsToRecognise(
  stored: StoredCatalog,
  listingKeys: string[],
): KnownSpirit[] {
  const listedIds = new Set(
    listingKeys.map((key) => stored.idsByListing.get(key)),
  );
  const starterNames = groupBy(stored.starterNames, ({ spiritId }) => spiritId);
  // Barcodes that came from these lists, as the starter bottles' did, are no evidence about them.
  const ownBarcodes = groupBy(stored.barcodes, ({ spiritId }) =>
    listedIds.has(spiritId) || starterNames.has(spiritId) ? [] : spiritId,
  );

  return [...stored.spirits.values()]
    .filter(({ id }) => !(stored.importedIds.has(id) && listedIds.has(id)))
    .map((spirit) => ({
      ...spirit,
      names: [
        ...new Set(
          [spirit, ...(starterNames.get(spirit.id) ?? [])].map(
            ({ name }) => name,
          ),
        ),
      ],
      barcodes: (ownBarcodes.get(spirit.id) ?? []).map(
        ({ barcode }) => barcode,
      ),
    }));
}
