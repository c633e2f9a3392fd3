import { levelOf } from "@copita/common/lxr";
import type { MemberCard } from "@copita/validators/member";
import { sql } from "kysely";
import { notFound } from "@/errors";
import type { Db } from "@/schema/tables";
import { EARNED_BADGES } from "@/controllers/rewards/badges.controller";
import { MEMBER_NAME_COLUMNS } from "./member-names";
import { isMemberVisibleTo } from "./visibility";

const REVIEW_COUNT = sql<number>`(SELECT count(*) FROM reviews WHERE "userId" = users.id AND state = 'visible')`;

export async function readMemberCard(
  db: Db,
  viewerId: string,
  memberId: string,
): Promise<MemberCard> {
  const { lxr, ...member } = await db
    .selectFrom("users")
    .select([...MEMBER_NAME_COLUMNS, "lxr"])
    .select([EARNED_BADGES.as("badges"), REVIEW_COUNT.as("reviewCount")])
    .where("id", "=", memberId)
    .where(isMemberVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => notFound("member"));
  return { ...member, level: levelOf(lxr) };
}
