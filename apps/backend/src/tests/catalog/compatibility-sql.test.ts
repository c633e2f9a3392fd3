import { compatibilityScore } from "@copita/common/compatibility";
import { AROMA_FAMILIES } from "@copita/validators/aroma";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { compatibilitySql } from "@/search/compatibility-sql";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";

const family = fc.constantFrom(...AROMA_FAMILIES);
const tastes = fc.dictionary(family, fc.integer({ min: 0, max: 5 }));
const reviewedSpirits = fc.record({
  ratingCount: fc.integer({ min: 0, max: 9 }),
  communityAroma: fc.dictionary(
    family,
    fc.integer({ min: 0, max: 500 }).map((hundredths) => hundredths / 100),
  ),
});

async function scoreInSql({ db }, taste, spirit) {
  const { score } = await db
    .selectFrom("spirits")
    .select(compatibilitySql(taste).as("score"))
    .where("id", "=", spirit.id)
    .executeTakeFirstOrThrow();
  return score;
}

describe("the score in SQL", () => {
  test("equals the score on the phone", async ({ database }) => {
    await fc.assert(
      fc.asyncProperty(tastes, reviewedSpirits, async (taste, fields) => {
        const spirit = await addSpirit(database, fields);

        expect(await scoreInSql(database, taste, spirit)).toBe(
          compatibilityScore(taste, spirit),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test("rounds 12.5 up", async ({ database }) => {
    const spirit = await addSpirit(database, {
      ratingCount: 3,
      communityAroma: { peaty: 1, smoky: 5, sweet: 5, woody: 3, nutty: 2 },
    });

    expect(await scoreInSql(database, { peaty: 1 }, spirit)).toBe(13);
  });
});
