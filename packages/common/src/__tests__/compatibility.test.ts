import { AROMA_FAMILIES } from "@copita/validators/aroma";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { compatibilityScore, hasAroma } from "../compatibility";
import { explainScore } from "../score-reason";

const SEEDED = { seed: 1, numRuns: 500 };
const families = fc.constantFrom(...AROMA_FAMILIES);
const tastes = fc.dictionary(families, fc.nat(5));
const means = fc.dictionary(
  families,
  fc.nat(50_000).map((value) => value / 10_000),
);

function spiritWith(communityAroma, ratingCount = 3) {
  return { communityAroma, ratingCount };
}

describe("the score", () => {
  test("follows the formula", () => {
    expect(
      compatibilityScore({ peaty: 3, sweet: 4 }, spiritWith({ peaty: 5 })),
    ).toBe(60);
  });

  test("needs three reviews", () => {
    expect(
      compatibilityScore({ peaty: 5 }, spiritWith({ peaty: 5 }, 2)),
    ).toBeNull();
  });

  test("is a whole number from 0 to 100, or none when either side is all zeros", () => {
    const scores = Array.from({ length: 101 }, (_, score) => score);
    fc.assert(
      fc.property(tastes, means, (taste, aroma) => {
        const allowed = hasAroma(taste) && hasAroma(aroma) ? scores : [null];
        expect(allowed).toContain(compatibilityScore(taste, spiritWith(aroma)));
      }),
      SEEDED,
    );
  });

  test("is 100 for an aroma that equals the taste", () => {
    fc.assert(
      fc.property(tastes.filter(hasAroma), (taste) => {
        expect(compatibilityScore(taste, spiritWith(taste))).toBe(100);
      }),
      SEEDED,
    );
  });
});

test.for([
  [
    "Peaty and smoky, as you like it.",
    spiritWith({ peaty: 5, smoky: 4, sweet: 2 }),
  ],
  ["Mostly sweet, while you prefer peaty and smoky.", spiritWith({ sweet: 4 })],
  ["No match score yet: 1 of 3 reviews.", spiritWith({ peaty: 5 }, 1)],
  ["No match score yet: no review describes its aromas.", spiritWith({})],
])("a lover of peat and smoke can be told: %s", ([line, spirit]) => {
  expect(explainScore({ peaty: 5, smoky: 5 }, spirit)).toBe(line);
});

test("a member whose weights are all zero is asked to set their taste", () => {
  expect(explainScore({ peaty: 0 }, spiritWith({ peaty: 5 }))).toMatch(
    /^Set your taste/,
  );
});
