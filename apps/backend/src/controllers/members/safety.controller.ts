import type { List } from "@copita/validators/page";
import type { ReportReason } from "@copita/validators/report";
import type { MemberName } from "@copita/validators/user";
import { notFound, Refusal } from "@/errors";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import { cancelPendingGifts } from "@/controllers/gifts/gift-cancelling";
import { MEMBER_NAME_COLUMNS } from "./member-names";
import { pushSilently } from "@/controllers/gifts/push.controller";
import { countTry, type RateLimit } from "@/controllers/rate-limits";

/** Of members and of reviews together. */
export const REPORTS_PER_MEMBER: RateLimit = {
  name: "reports",
  tries: 50,
  perMinutes: 24 * 60,
};

export async function blockMember(
  services: Services,
  userId: string,
  blockedId: string,
): Promise<void> {
  const { db, now } = services;
  await checkIsAnotherMember(db, userId, blockedId);
  const giftParties = await db.transaction().execute(async (trx) => {
    await trx
      .insertInto("blocks")
      .values({ userId, blockedId, createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return cancelPendingGifts(trx, userId, blockedId);
  });
  pushSilently(services, giftParties);
}

export async function unblockMember(
  db: Db,
  userId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom("blocks")
    .where("userId", "=", userId)
    .where("blockedId", "=", blockedId)
    .execute();
}

export async function listBlocked(
  db: Db,
  userId: string,
): Promise<List<MemberName>> {
  const items = await db
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blocks.blockedId")
    .select(MEMBER_NAME_COLUMNS)
    .where("blocks.userId", "=", userId)
    .where("users.deletionRequestedAt", "is", null)
    .orderBy("blocks.createdAt", "desc")
    .execute();
  return { items };
}

export async function reportMember(
  services: Services,
  reporterId: string,
  memberId: string,
  reason: ReportReason,
): Promise<void> {
  await countTry(services, REPORTS_PER_MEMBER, reporterId);
  await checkIsAnotherMember(services.db, reporterId, memberId);
  await services.db.transaction().execute(async (trx) => {
    const { suspendedAt } = await trx
      .selectFrom("users")
      .select("suspendedAt")
      .where("id", "=", memberId)
      .forShare()
      .executeTakeFirstOrThrow();
    // Nothing is left to decide, and dismissing the report would lift the suspension.
    if (suspendedAt) return;

    await trx
      .insertInto("reports")
      .values({ reporterId, memberId, reason, createdAt: services.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

async function checkIsAnotherMember(
  db: Db,
  userId: string,
  otherId: string,
): Promise<void> {
  if (otherId === userId)
    throw new Refusal(422, "own_account", "That is your own account.");
  await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", otherId)
    .where("deletionRequestedAt", "is", null)
    .executeTakeFirstOrThrow(() => notFound("member"));
}
