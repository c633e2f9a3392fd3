import { expect, test } from "vitest";
import { newBottles } from "../spreadsheet/new-bottles";

const SEALED = {
  spiritId: "glen-test",
  list: "collection",
  state: "sealed",
  bottleMl: 700,
  remainingMl: 700,
  pourMl: 40,
  price: null,
  purchaseDate: null,
  shelf: null,
  note: null,
};
const OPEN = { ...SEALED, state: "open", remainingMl: 350 };
const WISH = { ...SEALED, list: "wishlist" };

function added(rows, owned, addsOwnedAgain = false) {
  return newBottles(
    rows.map((row) => ({ quantity: 1, ...row })),
    owned,
    { addsOwnedAgain },
  );
}

test("of three bottles in a row with a level, one is open", () => {
  expect(added([{ ...OPEN, quantity: 3 }], [])).toEqual([OPEN, SEALED, SEALED]);
});

test("each owned bottle accounts for one in the file", () => {
  expect(added([{ ...SEALED, quantity: 3 }], [SEALED])).toHaveLength(2);
});

test("a bottle that was poured from since is not added again", () => {
  expect(added([SEALED], [OPEN])).toEqual([]);
});

test("of two bottles in the file, the one that the cellar lacks is added", () => {
  expect(added([SEALED, OPEN], [OPEN])).toEqual([SEALED]);
});

test("a bottle bought on another day is another bottle", () => {
  expect(
    added([{ ...SEALED, purchaseDate: "2025-04-03" }], [SEALED]),
  ).toHaveLength(1);
});

test("owned bottles are added again on request", () => {
  expect(added([SEALED], [SEALED], true)).toEqual([SEALED]);
});

test("a wish that a file repeats is added once", () => {
  expect(added([WISH, { ...WISH, quantity: 2 }], [])).toHaveLength(1);
});

test("a standing wish is not added again, even on request", () => {
  expect(added([WISH], [WISH], true)).toEqual([]);
});
