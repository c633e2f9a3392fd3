import { sql } from "kysely";
import type { Db } from "@/schema/tables";
import {
  fingerprintLists,
  readOpenFoodFactsProducts,
  readProductLists,
} from "./list-files";
import { normaliseLists } from "./normalise/normalise-lists";
import { buildCatalog } from "./reconcile/build-catalog";
import type { ImportReport } from "./report";
import { saveCatalog } from "./store/save-catalog";
import {
  loadCatalog,
  lockCatalog,
  spiritsToRecognise,
} from "./store/stored-catalog";
import { saveNamedBarcodes } from "./store/write-barcodes";
import { tally } from "./tally";

/** Whether a folder holds lists, and whether these very files were the last to be imported. */
export async function stateOfLists(
  db: Db,
  directory: string,
): Promise<"none" | "new" | "imported"> {
  const fingerprint = await fingerprintLists(directory);
  if (!fingerprint) return "none";
  const last = await db
    .selectFrom("catalogImports")
    .selectAll()
    .executeTakeFirst();
  return last?.fingerprint === fingerprint ? "imported" : "new";
}

/** All or nothing: one file that cannot be read throws UnreadableListError before anything is written. */
export async function importCatalog(
  db: Db,
  directory: string,
  onProgress: (step: string) => void = () => {},
): Promise<ImportReport> {
  onProgress("Reading the lists");
  const fingerprint = await fingerprintLists(directory);
  const lists = await readProductLists(directory);
  const products = await readOpenFoodFactsProducts(directory);

  onProgress("Tidying names");
  const { listings, drops } = normaliseLists(lists);

  const report = await db.transaction().execute(async (trx) => {
    await lockCatalog(trx);
    const stored = await loadCatalog(trx);

    onProgress("Folding sizes and spellings into spirits");
    const known = spiritsToRecognise(
      stored,
      listings.map(({ key }) => key),
    );
    const catalog = buildCatalog(listings, known);

    onProgress("Saving");
    const written = await saveCatalog(trx, stored, catalog.entries);
    await saveNamedBarcodes(trx, "looseBarcodes", catalog.looseBarcodes);
    await saveNamedBarcodes(trx, "openFoodFacts", products);
    await trx.deleteFrom("catalogImports").execute();
    if (fingerprint)
      await trx.insertInto("catalogImports").values({ fingerprint }).execute();

    return {
      files: lists.map(({ file, rows }) => ({ file, rows: rows.length })),
      dropped: tally([...drops, ...catalog.drops]),
      merged: listings.length - catalog.drops.length - catalog.entries.length,
      spirits: catalog.entries.length,
      ...written,
      openFoodFacts: products.length,
    };
  });

  // Until autovacuum came round, searches would be planned for the catalog's old size.
  await sql`ANALYZE spirits, barcodes, "catalogWords"`.execute(db);
  return report;
}
