import { type RawBuilder, sql } from "kysely";
import type { Trx } from "@/schema/tables";
import { recomputeAggregates } from "./aggregates.controller";
import { settleReviewEffects } from "./review-effects";

/** Moves reviews between two locked spirits. A member who reviewed both keeps one. */
export async function moveReviews(
  trx: Trx,
  fromId: string,
  toId: string,
  now: Date,
): Promise<void> {
  const superseded = await trx
    .selectFrom("reviews as dropped")
    .innerJoin("reviews as kept", "kept.userId", "dropped.userId")
    .selectAll("dropped")
    .where("dropped.spiritId", "in", [fromId, toId])
    .where("kept.spiritId", "in", [fromId, toId])
    .where(precedenceOf("dropped"), "<", precedenceOf("kept"))
    .orderBy("dropped.userId")
    .execute();

  for (const review of superseded) {
    await settleReviewEffects(trx, { ...review, state: "deleted" }, now);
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

/** A review that stands comes before a removed or deleted one, and then the later edit. */
function precedenceOf(alias: string): RawBuilder<unknown> {
  const review = sql.id(alias);
  return sql`(${review}.state <> 'deleted', ${review}."hiddenBy" IS DISTINCT FROM 'moderator', ${review}."updatedAt", ${review}.id)`;
}
