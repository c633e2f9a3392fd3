import fc from "fast-check";
import { expect, test } from "vitest";
import { levelOf, levelProgress } from "../lxr";

const SEEDED = { seed: 1, numRuns: 500 };
const totals = fc.nat(10_000_000);

test.for([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
])("%i LXR is level %i", ([lxr, level]) => {
  expect(levelOf(lxr)).toBe(level);
});

test("250 LXR is halfway through level 2", () => {
  expect(levelProgress(250)).toEqual({ share: 0.5, lxrToNext: 150 });
});

test("the next level comes with exactly the points that are said to be missing", () => {
  fc.assert(
    fc.property(totals, (lxr) => {
      const needed = lxr + levelProgress(lxr).lxrToNext;
      expect([levelOf(needed - 1), levelOf(needed)]).toEqual([
        levelOf(lxr),
        levelOf(lxr) + 1,
      ]);
    }),
    SEEDED,
  );
});

test("the bar is never overfull or below empty", () => {
  fc.assert(
    fc.property(totals, (lxr) => {
      expect(Math.floor(levelProgress(lxr).share)).toBe(0);
    }),
    SEEDED,
  );
});
