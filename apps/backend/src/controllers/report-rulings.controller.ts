import type { MemberRuling, ReviewRuling } from "@copita/validators/moderation";
import { notFound, Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { recordDecision } from "./decisions.controller";
import { cancelPendingGifts } from "./gift-answers.controller";
import { decideOnReview } from "./review-reports.controller";

export async function ruleOnReview(
  { db, now }: Services,
  moderatorId: string,
  reviewId: string,
  ruling: ReviewRuling,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await decideOnReview(
      trx,
      reviewId,
      ruling === "restore" ? "restore" : "remove",
      now(),
    );
    await recordDecision(
      trx,
      { moderatorId, action: `review_${ruling}`, subject: reviewId },
      now(),
    );
    if (ruling !== "suspend") return;

    const { userId } = await trx
      .selectFrom("reviews")
      .select("userId")
      .where("id", "=", reviewId)
      .executeTakeFirstOrThrow();
    if (userId)
      await applyMemberRuling(
        trx,
        { moderatorId, memberId: userId, ruling },
        now(),
      );
  });
}

export async function ruleOnMember(
  { db, now }: Services,
  moderatorId: string,
  memberId: string,
  ruling: MemberRuling,
): Promise<void> {
  await db
    .transaction()
    .execute((trx) =>
      applyMemberRuling(trx, { moderatorId, memberId, ruling }, now()),
    );
}

interface RulingOnMember {
  moderatorId: string;
  memberId: string;
  ruling: MemberRuling;
}

async function applyMemberRuling(
  trx: Trx,
  { moderatorId, memberId, ruling }: RulingOnMember,
  now: Date,
): Promise<void> {
  const { role } = await trx
    .updateTable("users")
    .set({ suspendedAt: ruling === "suspend" ? now : null })
    .where("id", "=", memberId)
    .returning("role")
    .executeTakeFirstOrThrow(() => notFound("member"));

  if (ruling === "suspend") {
    if (role === "moderator")
      throw new Refusal(409, "is_moderator", "A moderator can't be suspended.");
    await trx.deleteFrom("sessions").where("userId", "=", memberId).execute();
    await cancelPendingGifts(trx, memberId);
  }
  await trx
    .updateTable("reports")
    .set({ closedAt: now })
    .where("memberId", "=", memberId)
    .where("closedAt", "is", null)
    .execute();
  await recordDecision(
    trx,
    { moderatorId, action: `member_${ruling}`, subject: memberId },
    now,
  );
}
