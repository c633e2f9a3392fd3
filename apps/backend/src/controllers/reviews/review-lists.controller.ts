import type { List, Page, PageQuery } from "@copita/validators/page";
import type {
  MemberReview,
  OwnReview,
  SpiritReview,
} from "@copita/validators/review";
import type { MemberName } from "@copita/validators/user";
import { type Nullable, type SelectQueryBuilder, sql } from "kysely";
import { isoTextOf } from "@/schema/instants";
import type { Db, Tables } from "@/schema/tables";
import { readNewestFirst } from "@/controllers/newest-first";
import { spiritSummaryOf } from "@/controllers/catalog/spirits.controller";
import {
  IS_CURRENT_MEMBER,
  isMemberVisibleTo,
  isNotBlocked,
} from "@/controllers/members/visibility";

type ReviewsAndAuthors = Omit<Tables, "users"> & {
  users: Nullable<Tables["users"]>;
};

const ANONYMOUS_COLUMNS = [
  "reviews.id",
  "reviews.spiritId",
  "reviews.rating",
  "reviews.aroma",
  "reviews.nose",
  "reviews.palate",
  "reviews.finish",
  "reviews.state",
  isoTextOf("reviews.createdAt").as("createdAt"),
  isoTextOf("reviews.updatedAt").as("updatedAt"),
] as const;

// All three are null for an author who has left, since any of them could identify that person.
const AUTHOR_COLUMNS = [
  "users.id as userId",
  sql<
    string | null
  >`CASE WHEN users.id IS NOT NULL THEN reviews."photoUrl" END`.as("photoUrl"),
  sql<MemberName | null>`CASE WHEN users.id IS NOT NULL
    THEN json_build_object('id', users.id, 'displayName', users."displayName", 'tag', users.tag)
  END`.as("author"),
] as const;

const MEMBER_REVIEW_COLUMNS = [
  ...ANONYMOUS_COLUMNS,
  "reviews.userId",
  "reviews.photoUrl",
  spiritSummaryOf("reviews.spiritId").as("spirit"),
] as const;

export const OWN_REVIEW_COLUMNS = [
  ...MEMBER_REVIEW_COLUMNS,
  "reviews.reportCount",
  "reviews.hiddenBy",
] as const;

export function listSpiritReviews(
  db: Db,
  viewerId: string,
  spiritId: string,
  page: PageQuery,
): Promise<Page<SpiritReview>> {
  return readNewestFirst(
    spiritReviewsQuery(db, viewerId, spiritId),
    "reviews",
    page,
  );
}

export function spiritReviewsQuery(
  db: Db,
  viewerId: string,
  spiritId: string,
): SelectQueryBuilder<ReviewsAndAuthors, "reviews" | "users", SpiritReview> {
  const survivorId = sql<string>`(SELECT coalesce("mergedIntoId", id) FROM spirits WHERE id = ${spiritId})`;
  return db
    .selectFrom("reviews")
    .leftJoin("users", (join) =>
      join.onRef("users.id", "=", "reviews.userId").on(IS_CURRENT_MEMBER),
    )
    .select(ANONYMOUS_COLUMNS)
    .select(AUTHOR_COLUMNS)
    .where("reviews.spiritId", "=", survivorId)
    .where("reviews.state", "=", "visible")
    .where(isNotBlocked(viewerId, "reviews.userId"));
}

export function listMemberReviews(
  db: Db,
  viewerId: string,
  memberId: string,
  page: PageQuery,
): Promise<Page<MemberReview>> {
  const reviews = db
    .selectFrom("reviews")
    .innerJoin("users", "users.id", "reviews.userId")
    .select(MEMBER_REVIEW_COLUMNS)
    .where("users.id", "=", memberId)
    .where(isMemberVisibleTo(viewerId))
    .where("reviews.state", "=", "visible");
  return readNewestFirst(reviews, "reviews", page);
}

/** All of them at once, because the phone keeps them for use offline. */
export async function listOwnReviews(
  db: Db,
  userId: string,
): Promise<List<OwnReview>> {
  const items = await db
    .selectFrom("reviews")
    .select(OWN_REVIEW_COLUMNS)
    .where("userId", "=", userId)
    .where("state", "!=", "deleted")
    .orderBy("updatedAt", "desc")
    .execute();
  return { items };
}
