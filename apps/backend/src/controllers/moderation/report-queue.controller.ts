import { QUEUE_LENGTH, type ReportedCase } from "@copita/validators/moderation";
import type { List } from "@copita/validators/page";
import type { ReportReason } from "@copita/validators/report";
import type { MemberName } from "@copita/validators/user";
import { sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db } from "@/schema/tables";
import {
  MEMBER_NAME_COLUMNS,
  memberNameOf,
} from "@/controllers/members/member-names";
import { spiritSummaryOf } from "@/controllers/catalog/spirits.controller";

export async function listReportedCases(db: Db): Promise<List<ReportedCase>> {
  const cases = db
    .selectFrom("reports")
    .leftJoin("reviews", "reviews.id", "reports.reviewId")
    .select([
      sql<string>`coalesce("reviewId", "memberId")`.as("targetId"),
      sql<string>`coalesce(reviews."userId", "memberId")`.as("accusedId"),
      sql<ReportReason[]>`array_agg(reason ORDER BY reason)`.as("reasons"),
      sql<string>`min(reports."createdAt")`.as("firstReportedAt"),
    ])
    .where("closedAt", "is", null)
    // A deleted review's reports stay open, and come back if it is written again.
    .where("reviews.state", "is distinct from", "deleted")
    .groupBy(["targetId", "accusedId"]);

  const review = db
    .selectFrom("reviews")
    .selectAll()
    .select(spiritSummaryOf("reviews.spiritId").as("spirit"))
    .where("reviews.id", "=", sql.ref<string>("cases.targetId"));

  const items = await db
    .selectFrom(cases.as("cases"))
    .select([
      "targetId as id",
      "reasons",
      "firstReportedAt",
      jsonObjectFrom(review).as("review"),
      memberNameOf("cases.accusedId").as("member"),
    ])
    .orderBy("firstReportedAt")
    .limit(QUEUE_LENGTH)
    .execute();
  return { items };
}

export async function listSuspended(db: Db): Promise<List<MemberName>> {
  const items = await db
    .selectFrom("users")
    .select(MEMBER_NAME_COLUMNS)
    .where("suspendedAt", "is not", null)
    .where("deletionRequestedAt", "is", null)
    .orderBy("suspendedAt", "desc")
    .execute();
  return { items };
}
