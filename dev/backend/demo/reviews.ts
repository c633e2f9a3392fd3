import type { User } from "@copita/validators/user";
import { subHours } from "date-fns/subHours";
import { postReview } from "@/controllers/reviews/reviews.controller";
import type { Services } from "@/services";
import { makeUpReview } from "./made-up-review";
import type { DemoMembers } from "./members";

const BOTTLES_REVIEWED = 110;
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
  const first = (place * 5) % others.length;
  const reviewers = [...others.slice(first), ...others].slice(
    0,
    reviewCountAt(place),
  );
  return (place + 1) % SAM_REVIEWS_ONE_IN === 0
    ? [sam, ...reviewers]
    : reviewers;
}

/** The best known need a second page, and the last few fall short of a score. */
function reviewCountAt(place: number): number {
  if (place < 12) return 9 - (place % 4);
  if (place < 100) return 3 + (place % 3);
  return 1 + (place % 2);
}
