import type { Selectable } from "kysely";
import type { Tables, Trx } from "@/schema/tables";
import { awardLxr, revokeLxr } from "@/controllers/rewards/lxr.controller";
import { forgetSighting } from "@/controllers/nearby/sightings.controller";

export type ReviewRow = Selectable<Tables["reviews"]>;

/** Brings the author's points and Nearby in line with the review as it now stands, whatever changed. */
export async function settleReviewEffects(
  trx: Trx,
  review: ReviewRow,
  now: Date,
): Promise<void> {
  const { id: sourceId, userId } = review;
  if (!userId) return;

  const stands = review.state !== "deleted" && review.hiddenBy !== "moderator";
  const rewards = [
    { reason: "review", isEarned: stands },
    { reason: "aromaProfile", isEarned: stands && review.aroma !== null },
  ] as const;

  for (const { reason, isEarned } of rewards) {
    if (isEarned) await awardLxr(trx, { userId, reason, sourceId }, now);
    else await revokeLxr(trx, { userId, reason, sourceId });
  }
  if (!stands) await forgetSighting(trx, { userId, sourceId });
}
