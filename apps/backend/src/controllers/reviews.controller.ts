import { hasAroma } from "@copita/common/compatibility";
import type { OwnReview, ReviewPost } from "@copita/validators/review";
import { sql } from "kysely";
import { notFound, Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { lockSpirit, recomputeAggregates } from "./aggregates.controller";
import { awardBadges, REVIEW_MEASURES } from "./badges.controller";
import { findOwnPhoto } from "./photos.controller";
import { OWN_REVIEW_COLUMNS } from "./review-lists.controller";
import { type ReviewRow, settleReviewEffects } from "./review-effects";
import { recordSighting } from "./sightings.controller";
import { resolveSpiritId } from "./spirits.controller";
import { hasLeft, lockUser } from "./users.controller";

const NO_CONTENT = {
  aroma: null,
  nose: "",
  palate: "",
  finish: "",
  photoUrl: null,
};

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

/** Does nothing if the member has no review of the spirit, so it is safe to repeat. */
export function deleteReview(
  { db, now }: Services,
  userId: string,
  spiritId: string,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const survivorId = await resolveSpiritId(trx, spiritId, userId);
    await lockSpirit(trx, survivorId);
    await emptyReview(trx, userId, survivorId, now());
  });
}

/** Call it before locking the member, because spirits are locked first. */
export async function deleteReviewsBy(
  trx: Trx,
  userId: string,
  now: Date,
): Promise<void> {
  const reviewed = trx
    .selectFrom("reviews")
    .select("spiritId")
    .where("userId", "=", userId)
    .where("state", "!=", "deleted");
  const spirits = await trx
    .selectFrom("spirits")
    .select("id")
    .where("id", "in", reviewed)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  await lockUser(trx, userId);
  for (const { id } of spirits) await emptyReview(trx, userId, id, now);

  // While this waited for its locks, a review may have been posted, or moved by a merge.
  if (await reviewed.executeTakeFirst())
    await deleteReviewsBy(trx, userId, now);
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

/** The row stays, without what the member wrote, so that its reports still count if they write it again. */
async function emptyReview(
  trx: Trx,
  userId: string,
  spiritId: string,
  now: Date,
): Promise<void> {
  await lockUser(trx, userId);
  const review = await trx
    .updateTable("reviews")
    .set({ ...NO_CONTENT, state: "deleted", updatedAt: now })
    .where("userId", "=", userId)
    .where("spiritId", "=", spiritId)
    .returningAll()
    .executeTakeFirst();
  if (!review) return;

  await settleReviewEffects(trx, review, now);
  await recomputeAggregates(trx, spiritId);
}
