import { sql } from "kysely";
import { Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { editCatalog, holdActiveSpirit } from "./catalog-edits";
import { recordDecision } from "./decisions.controller";
import { moveReviews } from "./review-merging";

const TABLES_THAT_FOLLOW = [
  "cellarItems",
  "gifts",
  "scanEvents",
  "sightings",
  "suggestions",
] as const;

export async function mergeSpirits(
  { db, now }: Services,
  moderatorId: string,
  twinId: string,
  survivorId: string,
): Promise<void> {
  if (twinId === survivorId)
    throw new Refusal(
      422,
      "same_spirit",
      "Choose another spirit to merge into.",
    );

  await editCatalog(db, async (trx) => {
    await holdActiveSpirit(trx, twinId);
    await holdActiveSpirit(trx, survivorId);
    await absorbTwin(trx, twinId, survivorId, now());
    await recordDecision(
      trx,
      { moderatorId, action: "spirit_merge", subject: twinId },
      now(),
    );
  });
}

/** Moves all that names the twin, which stays as a signpost so that its id keeps working. Both must be held. */
export async function absorbTwin(
  trx: Trx,
  twinId: string,
  survivorId: string,
  now: Date,
): Promise<void> {
  await moveReviews(trx, twinId, survivorId, now);
  await moveBarcodes(trx, twinId, survivorId);
  await dropDoubledWishes(trx, twinId, survivorId);
  for (const table of TABLES_THAT_FOLLOW) {
    await trx
      .updateTable(table)
      .set({ spiritId: survivorId })
      .where("spiritId", "=", twinId)
      .execute();
  }

  await trx
    .updateTable("spirits")
    .set({ status: "merged", mergedIntoId: survivorId, ownerId: null })
    .where((eb) => eb.or({ id: twinId, mergedIntoId: twinId }))
    .execute();
}

async function moveBarcodes(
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
}

async function dropDoubledWishes(
  trx: Trx,
  twinId: string,
  survivorId: string,
): Promise<void> {
  const wishingForSurvivor = trx
    .selectFrom("cellarItems")
    .select("userId")
    .where("spiritId", "=", survivorId)
    .where("list", "=", "wishlist");
  await trx
    .deleteFrom("cellarItems")
    .where("spiritId", "=", twinId)
    .where("list", "=", "wishlist")
    .where("userId", "in", wishingForSurvivor)
    .execute();
}
