import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import type { Trx } from "@/schema/tables";
import { holdSpirit, keepFromImports } from "./catalog-edits";

export async function addBarcode(
  trx: Trx,
  spiritId: string,
  barcode: string,
): Promise<void> {
  await setBarcodes(trx, spiritId, [
    ...(await barcodesOf(trx, spiritId)),
    barcode,
  ]);
}

/** A barcode that stays keeps its bottle size. */
export async function setBarcodes(
  trx: Trx,
  spiritId: string,
  barcodes: string[],
): Promise<void> {
  const before = await barcodesOf(trx, spiritId);
  if (isDeepStrictEqual(new Set(barcodes), new Set(before))) return;

  await sql`DELETE FROM barcodes WHERE "spiritId" = ${spiritId} AND barcode <> ALL (${barcodes})`.execute(
    trx,
  );
  await sql`
    INSERT INTO barcodes (barcode, "spiritId") SELECT unnest(${barcodes}::text[]), ${spiritId}
    ON CONFLICT DO NOTHING
  `.execute(trx);
  await keepFromImports(trx, spiritId, ["barcodes"]);
}

export async function moveBarcodes(
  trx: Trx,
  twinId: string,
  survivorId: string,
): Promise<void> {
  await sql`
    WITH moved AS (DELETE FROM barcodes WHERE "spiritId" = ${twinId} RETURNING *)
    INSERT INTO barcodes (barcode, "spiritId", "bottleMl")
    SELECT barcode, ${survivorId}, "bottleMl" FROM moved
    ON CONFLICT DO NOTHING
  `.execute(trx);

  const { editedFields } = await holdSpirit(trx, twinId);
  if (editedFields.includes("barcodes"))
    await keepFromImports(trx, survivorId, ["barcodes"]);
}

async function barcodesOf(trx: Trx, spiritId: string): Promise<string[]> {
  const rows = await trx
    .selectFrom("barcodes")
    .select("barcode")
    .where("spiritId", "=", spiritId)
    .execute();
  return rows.map(({ barcode }) => barcode);
}
