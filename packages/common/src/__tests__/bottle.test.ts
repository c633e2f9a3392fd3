import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { afterEdit, afterPour, afterUndo, poursLeft } from "../bottle";
import { objectionToEdit } from "../bottle-objections";

const SEALED = {
  list: "collection",
  state: "sealed",
  bottleMl: 700,
  remainingMl: 700,
  pourMl: 40,
  pours: [],
  isReserved: false,
};
const FINISHED = { ...SEALED, state: "finished", remainingMl: 0 };
const WISH = { ...SEALED, list: "wishlist" };
const RESERVED = { ...SEALED, isReserved: true };

const openAt = (remainingMl) => ({ ...SEALED, state: "open", remainingMl });
const pourOf = (ml, id = "a") => ({ id, ml, pouredAt: "2025-01-01T20:00:00Z" });
const amounts = fc.integer({ min: 1, max: 700 });

test("only whole pours count as left", () => {
  expect(poursLeft(openAt(660))).toBe(16);
});

describe("a pour", () => {
  test("opens a sealed bottle", () => {
    expect(afterPour(SEALED, pourOf(40))).toMatchObject({
      state: "open",
      remainingMl: 660,
    });
  });

  test("of more than is left records what was left", () => {
    expect(afterPour(openAt(25), pourOf(40))).toEqual({
      ...FINISHED,
      pours: [pourOf(25)],
    });
  });

  test("counts once", () => {
    const once = afterPour(SEALED, pourOf(40));

    expect(afterPour(once, pourOf(40))).toBe(once);
  });

  test("that is undone leaves an open bottle as it was", () => {
    fc.assert(
      fc.property(amounts, amounts, (level, ml) => {
        const poured = afterPour(openAt(level), pourOf(ml));
        expect(afterUndo(poured, "a")).toEqual(openAt(level));
      }),
      { seed: 1 },
    );
  });
});

test.for([
  ["opening keeps the level", SEALED, { state: "open" }, openAt(700)],
  ["finishing empties", openAt(300), { state: "finished" }, FINISHED],
  ["an empty bottle cannot be opened", FINISHED, { state: "open" }, FINISHED],
  ["a lower level opens", SEALED, { remainingMl: 350 }, openAt(350)],
  ["a level of 0 finishes", openAt(300), { remainingMl: 0 }, FINISHED],
  ["a level above 0 reopens", FINISHED, { remainingMl: 50 }, openAt(50)],
])("%s", ([, item, changes, expected]) => {
  expect(afterEdit(item, changes)).toEqual(expected);
});

test.for([
  ["keeps a full bottle full", SEALED, 1000, 1000],
  ["keeps a lower level", openAt(300), 1000, 300],
  ["lowers a level that no longer fits", openAt(660), 500, 500],
])("a new size %s", ([, item, bottleMl, remainingMl]) => {
  expect(afterEdit(item, { bottleMl })).toEqual({
    ...item,
    bottleMl,
    remainingMl,
  });
});

test.for([
  ["bottle_reserved", { state: "open" }, RESERVED],
  ["bottle_reserved", { bottleMl: 50 }, RESERVED],
  [null, { note: "For Robin" }, RESERVED],
  ["not_in_collection", { state: "open" }, WISH],
  [null, { list: "collection", state: "open" }, WISH],
  ["already_in_collection", { list: "wishlist" }, SEALED],
  ["level_above_size", { remainingMl: 701 }, SEALED],
  ["bottle_not_full", { state: "sealed" }, openAt(660)],
])("the objection is %s for %j", ([objection, changes, item]) => {
  expect(objectionToEdit(item, changes)).toBe(objection);
});

test("whatever is done, the level fits the bottle and the state fits the level", () => {
  const ids = fc.constantFrom("a", "b", "c", "d");
  const changes = fc.record(
    {
      state: fc.constantFrom("sealed", "open", "finished"),
      bottleMl: amounts,
      remainingMl: fc.nat(700),
    },
    { requiredKeys: [] },
  );
  const action = fc.oneof(
    fc
      .tuple(amounts, ids)
      .map((pour) => (item) => afterPour(item, pourOf(...pour))),
    ids.map((id) => (item) => afterUndo(item, id)),
    changes.map((edit) => (item) => afterEdit(item, edit)),
  );

  fc.assert(
    fc.property(fc.array(action), (actions) => {
      const { state, remainingMl, bottleMl } = actions.reduce(
        (item, act) => act(item),
        SEALED,
      );
      expect(remainingMl).toBeGreaterThanOrEqual(0);
      expect(remainingMl).toBeLessThanOrEqual(bottleMl);
      expect(state === "finished").toBe(remainingMl === 0);
      expect(state === "sealed" && remainingMl < bottleMl).toBe(false);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
