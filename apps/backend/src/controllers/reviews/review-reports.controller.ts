import type { ReportReason } from "@copita/validators/report";
import type { OwnReview } from "@copita/validators/review";
import { notFound, Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { lockSpirit, recomputeAggregates } from "./aggregates.controller";
import {
  awardBadges,
  REVIEW_MEASURES,
} from "@/controllers/rewards/badges.controller";
import { countTry } from "@/controllers/rate-limits";
import { type ReviewRow, settleReviewEffects } from "./review-effects";
import { REPORTS_PER_MEMBER } from "@/controllers/members/safety.controller";
import { lockUser } from "@/controllers/accounts/users.controller";

const REPORTS_THAT_HIDE = 3;

export async function reportReview(
  services: Services,
  reporterId: string,
  reviewId: string,
  reason: ReportReason,
): Promise<void> {
  await countTry(services, REPORTS_PER_MEMBER, reporterId);
  const now = services.now();

  await services.db.transaction().execute(async (trx) => {
    const review = await lockReview(trx, reviewId);
    if (review.state === "deleted") throw notFound("review");
    if (review.userId === reporterId)
      throw new Refusal(403, "own_review", "You can't report your own review.");
    if (review.hiddenBy === "moderator") return;
    if (await hasReported(trx, reporterId, review)) return;

    await trx
      .insertInto("reports")
      .values({ reporterId, reviewId, reason, createdAt: now })
      .execute();
    const reportCount = review.reportCount + 1;
    const hiddenBy =
      reportCount >= REPORTS_THAT_HIDE ? "reports" : review.hiddenBy;
    await setStanding(trx, review, { reportCount, hiddenBy }, now);
  });
}

/** A moderator's word on a review. It closes the reports, and a removed review loses its points. */
export async function decideOnReview(
  trx: Trx,
  reviewId: string,
  decision: "restore" | "remove",
  now: Date,
): Promise<Pick<ReviewRow, "userId">> {
  const review = await lockReview(trx, reviewId);
  await trx
    .updateTable("reports")
    .set({ closedAt: now })
    .where("reviewId", "=", reviewId)
    .where("closedAt", "is", null)
    .execute();

  const hiddenBy = decision === "remove" ? "moderator" : null;
  await setStanding(trx, review, { reportCount: 0, hiddenBy }, now);
  if (review.userId) await awardBadges(trx, review.userId, REVIEW_MEASURES);
  return review;
}

/** Locks the review's spirit and author, and starts over if a merge has moved it meanwhile. */
async function lockReview(trx: Trx, reviewId: string): Promise<ReviewRow> {
  const query = trx
    .selectFrom("reviews")
    .selectAll()
    .where("id", "=", reviewId);
  const { spiritId } = await query.executeTakeFirstOrThrow(() =>
    notFound("review"),
  );
  await lockSpirit(trx, spiritId);

  const review = await query.executeTakeFirstOrThrow(() => notFound("review"));
  if (review.spiritId !== spiritId) return lockReview(trx, reviewId);
  if (review.userId) await lockUser(trx, review.userId);
  return review;
}

/** A report that a moderator has turned down can be made again only once the review has changed. */
async function hasReported(
  trx: Trx,
  reporterId: string,
  review: ReviewRow,
): Promise<boolean> {
  const report = await trx
    .selectFrom("reports")
    .select("id")
    .where("reporterId", "=", reporterId)
    .where("reviewId", "=", review.id)
    .where((eb) =>
      eb("closedAt", "is", null).or("closedAt", ">=", review.updatedAt),
    )
    .executeTakeFirst();
  return report !== undefined;
}

async function setStanding(
  trx: Trx,
  review: ReviewRow,
  standing: Pick<OwnReview, "reportCount" | "hiddenBy">,
  now: Date,
): Promise<void> {
  const visibility = standing.hiddenBy ? "hidden" : "visible";
  const changed = await trx
    .updateTable("reviews")
    .set({
      ...standing,
      state: review.state === "deleted" ? "deleted" : visibility,
    })
    .where("id", "=", review.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound("review"));
  await settleReviewEffects(trx, changed, now);
  await recomputeAggregates(trx, review.spiritId);
}
