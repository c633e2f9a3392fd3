import fc from "fast-check";
import { arrange, ORDERS } from "@/lib/cellar/arrange";
import { parseGrouped, parseVolume, stepVolume } from "@/lib/typed-amounts";
import { describeOwnership } from "@/lib/cellar/wording";

function bottle(name: string, fields = {}) {
  return {
    id: name,
    spirit: { name },
    list: "collection",
    state: "sealed",
    bottleMl: 700,
    remainingMl: 700,
    pourMl: 40,
    price: null,
    shelf: null,
    ...fields,
  };
}

test.each(["en", "de", "fr"])("a price is read as %s writes it", (locale) => {
  fc.assert(
    fc.property(fc.nat(1e9), (cents) => {
      const price = cents / 100;
      expect(parseGrouped(price.toLocaleString(locale))).toBe(price);
    }),
    { seed: 1 },
  );
});

test.each([
  ["1,000", "ml", 1000],
  ["22.5", "ml", 23],
  ["1.125", "oz", 33],
  ["", "ml", null],
  ["-40", "ml", null],
  ["a dram", "oz", null],
])("'%s' %s is %s ml", (text, unit, ml) => {
  expect(parseVolume(text, unit)).toBe(ml);
});

test.each([
  ["40", "ml", 1, "45"],
  ["1.35", "oz", 1, "1.5"],
  ["1.5", "oz", -1, "1.25"],
  ["", "ml", -1, "0"],
])("'%s' %s stepped by %i is %s", (text, unit, direction, stepped) => {
  expect(stepVolume(text, unit, direction)).toBe(stepped);
});

test.each([
  ["name", bottle("Glen 8"), bottle("Glen 16")],
  ["name", bottle("Ålborg"), bottle("Bols")],
  ["level", bottle("B", { remainingMl: 100 }), bottle("A")],
  ["price", bottle("B", { price: 0 }), bottle("A")],
  ["shelf", bottle("B", { shelf: "Top" }), bottle("A")],
])("the order by %s puts the right bottle first (%#)", (key, first, second) => {
  expect(
    arrange([second, first], "collection", { order: ORDERS[key] }),
  ).toEqual([first, second]);
});

test.each([
  [null, []],
  ["On your wishlist", [{ list: "wishlist" }, { state: "finished" }]],
  ["In your cellar: 1 finished", [{ state: "finished" }]],
  [
    "In your cellar: 2 sealed, 1 open, 16 pours left",
    [{}, {}, { state: "open", remainingMl: 660 }],
  ],
])("a spirit's page can say: %s", (text, owned) => {
  expect(describeOwnership(owned.map((fields) => bottle("A", fields)))).toBe(
    text,
  );
});
