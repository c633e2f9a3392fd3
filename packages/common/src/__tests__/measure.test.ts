import { expect, test } from "vitest";
import { formatMeasure } from "../cocktails/measure";

test.for([
  [5, "1 tsp"],
  [7.5, "¼ oz"],
  [22.5, "¾ oz"],
  [29, "1 oz"],
  [45, "1½ oz"],
  [50, "1⅔ oz"],
  [120, "4 oz"],
])("%d ml is poured as %s", ([amountMl, text]) => {
  expect(formatMeasure({ amountMl }, "oz")).toBe(text);
});

test("millilitres keep their half", () => {
  expect(formatMeasure({ amountMl: 22.5 }, "ml")).toBe("22.5 ml");
});

test("a dash is a dash in any unit", () => {
  expect(formatMeasure({ amountMl: null, measure: "1 dash" }, "oz")).toBe(
    "1 dash",
  );
});
