import { hasAroma } from "@copita/common/compatibility";
import type { OwnReview, ReviewPost } from "@copita/validators/review";
import { sql } from "kysely";
import { notFound, Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { lockSpirit, recomputeAggregates } from "./aggregates.controller";
import {
  awardBadges,
  REVIEW_MEASURES,
} from "@/controllers/rewards/badges.controller";
import { findOwnPhoto } from "@/controllers/photos/photos.controller";
import { OWN_REVIEW_COLUMNS } from "./review-lists.controller";
import { type ReviewRow, settleReviewEffects } from "./review-effects";
import { recordSighting } from "@/controllers/nearby/sightings.controller";
import { resolveSpiritId } from "@/controllers/catalog/spirits.controller";
import { hasLeft } from "@/controllers/accounts/users.controller";

/** A member has one review of a spirit, so a second post replaces the first. */
export function postReview(
  { db, now }: Services,
  userId: string,
  post: ReviewPost,
): Promise<OwnReview> {
  return db.transaction().execute(async (trx) => {
    const spiritId = await resolveSpiritId(trx, post.spiritId, userId);
    const { status } = await lockSpirit(trx, spiritId);
    if (status !== "active") {
      throw new Refusal(
        409,
        "not_in_catalog",
        "You can review this bottle once it is in the catalog.",
      );
    }
    if (post.photoUrl) await findOwnPhoto(trx, userId, post.photoUrl);

    if (await hasLeft(trx, userId)) throw notFound("account");
    const review = await saveReview(trx, userId, { ...post, spiritId }, now());
    await recordSighting(
      trx,
      { userId, spiritId, sourceId: review.id, lat: post.lat, lng: post.lng },
      now(),
    );
    await settleReviewEffects(trx, review, now());
    await recomputeAggregates(trx, spiritId);
    await awardBadges(trx, userId, REVIEW_MEASURES);
    return trx
      .selectFrom("reviews")
      .select(OWN_REVIEW_COLUMNS)
      .where("id", "=", review.id)
      .executeTakeFirstOrThrow();
  });
}

function saveReview(
  trx: Trx,
  userId: string,
  post: ReviewPost,
  now: Date,
): Promise<ReviewRow> {
  const content = {
    rating: post.rating,
    aroma: post.aroma && hasAroma(post.aroma) ? post.aroma : null,
    nose: post.nose ?? "",
    palate: post.palate ?? "",
    finish: post.finish ?? "",
    photoUrl: post.photoUrl ?? null,
    updatedAt: now,
  };
  return trx
    .insertInto("reviews")
    .values({ ...content, userId, spiritId: post.spiritId, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(["userId", "spiritId"]).doUpdateSet({
        ...content,
        state: sql`CASE WHEN reviews."hiddenBy" IS NULL THEN 'visible' ELSE 'hidden' END`,
        createdAt: sql`CASE WHEN reviews.state = 'deleted' THEN excluded."createdAt" ELSE reviews."createdAt" END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
