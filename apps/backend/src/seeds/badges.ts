import type { BadgeMeasure } from "@/schema/rewards";
import type { Db } from "@/schema/tables";

type Badge = [
  code: string,
  title: string,
  rule: string,
  measure: BadgeMeasure,
  goal: number,
];

// prettier-ignore
const BADGES: Badge[] = [
  ["first-scan", "First Scan", "Identify a bottle with Scan", "spiritsScanned", 1],
  ["label-spotter", "Label Spotter", "Identify 25 different bottles", "spiritsScanned", 25],
  ["first-review", "First Review", "Post a review", "reviews", 1],
  ["note-taker", "Note Taker", "Post 10 reviews", "reviews", 10],
  ["good-nose", "Good Nose", "Describe the aromas in 5 reviews", "aromaProfiles", 5],
  ["open-mind", "Open Mind", "Review 5 types of spirit", "typesReviewed", 5],
  ["10-countries", "10 Countries", "Review spirits from 10 countries", "countriesReviewed", 10],
  ["cellar-of-5", "Cellar of 5", "Collect 5 bottles", "bottles", 5],
  ["cellar-of-25", "Cellar of 25", "Collect 25 bottles", "bottles", 25],
  ["first-gift", "First Gift", "Give a gift that is accepted", "giftsAccepted", 1],
  ["good-friend", "Good Friend", "Give 5 gifts that are accepted", "giftsAccepted", 5],
  ["catalog-scout", "Catalog Scout", "Have a suggestion approved", "suggestionsApproved", 1],
];

export async function seedBadges(db: Db): Promise<void> {
  for (const [code, title, rule, measure, goal] of BADGES) {
    const badge = { code, title, rule, measure, goal };
    await db
      .insertInto("badges")
      .values(badge)
      .onConflict((conflict) => conflict.column("code").doUpdateSet(badge))
      .execute();
  }
}
