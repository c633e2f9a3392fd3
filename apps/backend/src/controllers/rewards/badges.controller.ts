import type { List } from "@copita/validators/page";
import type { BadgeProgress } from "@copita/validators/reward";
import type { User } from "@copita/validators/user";
import { type RawBuilder, sql } from "kysely";
import type { BadgeMeasure } from "@/schema/rewards";
import type { Db } from "@/schema/tables";

export const REVIEW_MEASURES: BadgeMeasure[] = [
  "reviews",
  "aromaProfiles",
  "countriesReviewed",
  "typesReviewed",
];

/** For a row of `users`, in the order in which they were earned. */
export const EARNED_BADGES = sql<User["badges"]>`(
  SELECT coalesce(json_agg(json_build_object('code', code, 'title', title) ORDER BY "earnedAt", code), '[]')
  FROM "userBadges" JOIN badges ON code = "badgeCode" WHERE "userId" = users.id
)`;

/** The easiest to start on come first, and so do their badges when progress is equal. */
function measuresOf(userId: string): Record<BadgeMeasure, RawBuilder<number>> {
  const reviews = sql`reviews JOIN spirits ON spirits.id = reviews."spiritId"
    WHERE reviews."userId" = ${userId} AND reviews.state = 'visible'`;
  return {
    spiritsScanned: sql`(SELECT count(DISTINCT "spiritId") FROM "scanEvents" WHERE "userId" = ${userId})`,
    reviews: sql`(SELECT count(*) FROM ${reviews})`,
    aromaProfiles: sql`(SELECT count(reviews.aroma) FROM ${reviews})`,
    countriesReviewed: sql`(SELECT count(DISTINCT spirits.country) FROM ${reviews})`,
    typesReviewed: sql`(SELECT count(DISTINCT spirits.type) FROM ${reviews})`,
    bottles: sql`(SELECT count(*) FROM "cellarItems" WHERE "userId" = ${userId} AND list = 'collection')`,
    giftsAccepted: sql`(SELECT count(*) FROM gifts WHERE "fromUserId" = ${userId} AND state = 'accepted')`,
    suggestionsApproved: sql`(SELECT count(*) FROM suggestions WHERE "userId" = ${userId} AND state = 'approved')`,
  };
}

/** Call it after a write that can raise one of `measures`. A badge stays once it is earned. */
export async function awardBadges(
  db: Db,
  userId: string,
  measures: BadgeMeasure[],
): Promise<void> {
  const counts = measuresOf(userId);
  const goalsMet = measures.map(
    (measure) => sql`(measure = ${measure} AND goal <= ${counts[measure]})`,
  );
  // MATERIALIZED, so that nothing is counted for a member who has the measure's every badge.
  await sql`
    WITH unearned AS MATERIALIZED (
      SELECT code, measure, goal FROM badges
      WHERE code <> ALL (ARRAY(SELECT "badgeCode" FROM "userBadges" WHERE "userId" = ${userId}))
    )
    INSERT INTO "userBadges" ("userId", "badgeCode")
    SELECT ${userId}, code FROM unearned WHERE ${sql.join(goalsMet, sql` OR `)}
    ORDER BY code
    ON CONFLICT DO NOTHING
  `.execute(db);
}

export async function listBadgeProgress(
  db: Db,
  userId: string,
): Promise<List<BadgeProgress>> {
  const counts = Object.entries(measuresOf(userId)).map(
    ([measure, count], place) =>
      sql`(${sql.lit(measure)}, ${count}, ${sql.lit(place)})`,
  );
  const { rows } = await sql<BadgeProgress>`
    WITH counts (measure, count, place) AS MATERIALIZED (VALUES ${sql.join(counts)})
    SELECT code, title, rule, goal, "earnedAt",
      CASE WHEN "earnedAt" IS NULL THEN least(count, goal) ELSE goal END AS progress
    FROM badges
    JOIN counts USING (measure)
    LEFT JOIN "userBadges" ON "badgeCode" = code AND "userId" = ${userId}
    ORDER BY "earnedAt" DESC NULLS LAST, count::float8 / goal DESC, goal, place
  `.execute(db);
  return { items: rows };
}
