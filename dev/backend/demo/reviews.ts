import type { User } from "@copita/validators/user";
import { subHours } from "date-fns/subHours";
import { postReview } from "@/controllers/reviews.controller";
import type { Services } from "@/services";
import { makeUpReview } from "./made-up-review";
import type { DemoMembers } from "./members";

const BOTTLES_REVIEWED = 110;
const FAMOUS_BOTTLES = 12;
const REVIEWS_OF_A_FAMOUS_BOTTLE = 9;
// Some bottles are left short of the three reviews that a score needs.
const REVIEW_COUNTS = [3, 4, 3, 5, 3, 4, 2, 3, 4, 3, 5, 3, 1];
const SAM_REVIEWS_ONE_IN = 13;

export async function seedDemoReviews(
  services: Services,
  members: DemoMembers,
): Promise<void> {
  const bottles = await services.db
    .selectFrom("spirits")
    .select(["id", "name", "type", "officialNotes"])
    .where("status", "=", "active")
    .orderBy("popularity", "desc")
    .orderBy("name")
    .limit(BOTTLES_REVIEWED)
    .execute();

  for (const [place, bottle] of bottles.entries()) {
    for (const [turn, author] of reviewersOf(place, members).entries()) {
      const postedAt = subHours(services.now(), 5 + place * 17 + turn * 270);
      await postReview(
        { ...services, now: () => postedAt },
        author.id,
        makeUpReview(author, bottle),
      );
    }
  }
}

function reviewersOf(place: number, { sam, others }: DemoMembers): User[] {
  const count =
    place < FAMOUS_BOTTLES
      ? REVIEWS_OF_A_FAMOUS_BOTTLE
      : REVIEW_COUNTS[place % REVIEW_COUNTS.length];
  const first = (place * 5) % others.length;
  const reviewers = [...others.slice(first), ...others].slice(0, count);
  return (place + 1) % SAM_REVIEWS_ONE_IN === 0
    ? [sam, ...reviewers]
    : reviewers;
}
