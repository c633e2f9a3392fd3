import type { OwnReview } from "@copita/validators/review";
import type { Trx } from "@/schema/tables";
import { awardLxr, revokeLxr } from "./lxr.controller";

/** Brings the author's points in line with the review as it now stands, whatever changed. */
export async function settleReviewLxr(
  trx: Trx,
  review: Pick<OwnReview, "id" | "userId" | "aroma" | "state" | "hiddenBy">,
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
}
