import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { lockSpirit, recomputeAggregates } from "./aggregates.controller";
import { settleReviewEffects } from "./review-effects";
import { resolveSpiritId } from "@/controllers/catalog/spirits.controller";
import { lockUser } from "@/controllers/accounts/users.controller";

const NO_CONTENT = {
  aroma: null,
  nose: "",
  palate: "",
  finish: "",
  photoUrl: null,
};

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
