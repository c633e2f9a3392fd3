import { sql } from "kysely";
import type { Trx } from "@/schema/tables";
import { recomputeAggregates } from "./aggregates.controller";
import { settleReviewLxr } from "./review-lxr";

/** Moves reviews between two locked spirits. A member who reviewed both keeps the later edit. */
export async function moveReviews(
  trx: Trx,
  fromId: string,
  toId: string,
  now: Date,
): Promise<void> {
  const superseded = await trx
    .selectFrom("reviews as older")
    .innerJoin("reviews as newer", "newer.userId", "older.userId")
    .selectAll("older")
    .where("older.spiritId", "in", [fromId, toId])
    .where("newer.spiritId", "in", [fromId, toId])
    .where(
      sql<boolean>`(older.state <> 'deleted', older."updatedAt", older.id)
        < (newer.state <> 'deleted', newer."updatedAt", newer.id)`,
    )
    .orderBy("older.userId")
    .execute();

  for (const review of superseded) {
    await settleReviewLxr(trx, { ...review, state: "deleted" }, now);
    await trx.deleteFrom("reviews").where("id", "=", review.id).execute();
  }

  await trx
    .updateTable("reviews")
    .set({ spiritId: toId })
    .where("spiritId", "=", fromId)
    .execute();
  await recomputeAggregates(trx, fromId);
  await recomputeAggregates(trx, toId);
}
