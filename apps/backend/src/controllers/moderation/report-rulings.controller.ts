import type { MemberRuling, ReviewRuling } from "@copita/validators/moderation";
import { notFound, Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { recordDecision } from "./decisions.controller";
import { cancelPendingGifts } from "@/controllers/gifts/gift-cancelling";
import { pushSilently } from "@/controllers/gifts/push.controller";
import { decideOnReview } from "@/controllers/reviews/review-reports.controller";
import { endSessionsOf } from "@/controllers/accounts/sessions.controller";
import { erasePositions } from "@/controllers/nearby/sightings.controller";

interface RulingOnMember {
  moderatorId: string;
  memberId: string;
  ruling: MemberRuling;
}

export async function ruleOnReview(
  services: Services,
  moderatorId: string,
  reviewId: string,
  ruling: ReviewRuling,
): Promise<void> {
  const now = services.now();
  const giftParties = await services.db.transaction().execute(async (trx) => {
    const decision = ruling === "restore" ? "restore" : "remove";
    const { userId: memberId } = await decideOnReview(
      trx,
      reviewId,
      decision,
      now,
    );
    await recordDecision(
      trx,
      { moderatorId, action: `review_${ruling}`, subject: reviewId },
      now,
    );
    if (ruling !== "suspend" || !memberId) return [];
    return applyMemberRuling(trx, { moderatorId, memberId, ruling }, now);
  });
  pushSilently(services, giftParties);
}

export async function ruleOnMember(
  services: Services,
  moderatorId: string,
  memberId: string,
  ruling: MemberRuling,
): Promise<void> {
  const giftParties = await services.db
    .transaction()
    .execute((trx) =>
      applyMemberRuling(trx, { moderatorId, memberId, ruling }, services.now()),
    );
  pushSilently(services, giftParties);
}

/** Returns the members whose gifts the ruling cancelled. */
async function applyMemberRuling(
  trx: Trx,
  { moderatorId, memberId, ruling }: RulingOnMember,
  now: Date,
): Promise<string[]> {
  const suspends = ruling === "suspend";
  const { role } = await trx
    .updateTable("users")
    .set({ suspendedAt: suspends ? now : null })
    .where("id", "=", memberId)
    .returning("role")
    .executeTakeFirstOrThrow(() => notFound("member"));
  if (suspends && role === "moderator")
    throw new Refusal(409, "is_moderator", "A moderator can't be suspended.");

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
  if (!suspends) return [];

  await endSessionsOf(trx, memberId);
  await erasePositions(trx, memberId);
  return cancelPendingGifts(trx, memberId);
}
