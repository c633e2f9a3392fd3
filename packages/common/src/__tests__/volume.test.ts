import fc from "fast-check";
import { expect, test } from "vitest";
import { defaultBottleMl, formatVolume, fromMl, toMl } from "../volume";

test("750 ml less an ounce and a half is 706 ml", () => {
  expect(750 - toMl(1.5, "oz")).toBe(706);
});

test("an amount that is shown in ounces and saved unchanged keeps its ml", () => {
  fc.assert(
    fc.property(fc.nat(30_000), (ml) => toMl(fromMl(ml, "oz"), "oz") === ml),
    { seed: 1 },
  );
});

test.for([
  [1750, "ml", "1,750 ml"],
  [44, "oz", "1.5 oz"],
  [30, "oz", "1 oz"],
])("%i ml in %s reads %s", ([ml, unit, text]) => {
  expect(formatVolume(ml, unit)).toBe(text);
});

test.for([
  ["GB", 700],
  ["US", 750],
  ["CA", 750],
])("the usual bottle in %s holds %i ml", ([country, ml]) => {
  expect(defaultBottleMl(country)).toBe(ml);
});
