import { sql } from "kysely";
import { Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { moveBarcodes } from "./catalog-barcodes";
import { editCatalog, holdActiveSpirit } from "./catalog-edits";
import { recordDecision } from "./decisions.controller";
import { moveReviews } from "@/controllers/reviews/review-merging";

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
    // By id, as wherever else several spirits are locked.
    for (const id of [twinId, survivorId].toSorted())
      await holdActiveSpirit(trx, id);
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
  await joinDoubledWishes(trx, twinId, survivorId);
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

/** A member has one wish per spirit. The one that stays takes the details that only the other had. */
async function joinDoubledWishes(
  trx: Trx,
  twinId: string,
  survivorId: string,
): Promise<void> {
  await sql`
    WITH dropped AS (
      DELETE FROM "cellarItems" AS wish USING "cellarItems" AS kept
      WHERE wish."spiritId" = ${twinId} AND wish.list = 'wishlist'
        AND kept."spiritId" = ${survivorId} AND kept.list = 'wishlist' AND kept."userId" = wish."userId"
      RETURNING wish.*, kept.id AS "keptId"
    )
    UPDATE "cellarItems" AS kept
    SET price = coalesce(kept.price, dropped.price),
      "purchaseDate" = coalesce(kept."purchaseDate", dropped."purchaseDate"),
      shelf = coalesce(kept.shelf, dropped.shelf),
      note = coalesce(kept.note, dropped.note)
    FROM dropped WHERE kept.id = dropped."keptId"
  `.execute(trx);
}
