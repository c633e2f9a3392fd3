import { sql } from "kysely";
import type { Trx } from "@/schema/tables";
import type { NamedBarcode } from "../sources/list-row";
import type { StoredBarcode } from "./stored-catalog";

/** A merged spirit's barcodes go to its survivor. A spirit whose barcodes a moderator has edited gets none. */
export async function addBarcodes(
  trx: Trx,
  barcodes: StoredBarcode[],
): Promise<void> {
  await sql`
    INSERT INTO barcodes (barcode, "spiritId", "bottleMl")
    SELECT listed.barcode, survivor.id, listed."bottleMl"
    FROM json_populate_recordset(NULL::barcodes, ${JSON.stringify(barcodes)}) AS listed
    JOIN spirits ON spirits.id = listed."spiritId"
    JOIN spirits AS survivor ON survivor.id = coalesce(spirits."mergedIntoId", spirits.id)
    WHERE 'barcodes' <> ALL (spirits."editedFields" || survivor."editedFields")
    ON CONFLICT DO NOTHING
  `.execute(trx);
}

/** Takes a barcode off an imported spirit when the lists now give it only to others. */
export async function removeMovedBarcodes(
  trx: Trx,
  barcodes: StoredBarcode[],
): Promise<void> {
  await sql`
    WITH carriers AS (
      SELECT listed.barcode, array_agg(coalesce(spirits."mergedIntoId", spirits.id)) AS ids
      FROM json_populate_recordset(NULL::barcodes, ${JSON.stringify(barcodes)}) AS listed
      JOIN spirits ON spirits.id = listed."spiritId"
      GROUP BY listed.barcode
    )
    DELETE FROM barcodes USING carriers, spirits, "importedSpirits"
    WHERE carriers.barcode = barcodes.barcode
      AND barcodes."spiritId" <> ALL (carriers.ids)
      AND spirits.id = barcodes."spiritId"
      AND "importedSpirits"."spiritId" = spirits.id
      AND 'barcodes' <> ALL (spirits."editedFields")
  `.execute(trx);
}

export async function saveNamedBarcodes(
  trx: Trx,
  table: "looseBarcodes" | "openFoodFacts",
  barcodes: NamedBarcode[],
): Promise<void> {
  await sql`
    INSERT INTO ${sql.table(table)} AS saved
    SELECT DISTINCT ON (barcode) *
    FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(barcodes)})
    ORDER BY barcode, name
    ON CONFLICT (barcode) DO UPDATE SET name = excluded.name, "bottleMl" = excluded."bottleMl"
    WHERE saved IS DISTINCT FROM excluded
  `.execute(trx);
}
