import { expect, test } from "vitest";
import { parseDecimal } from "../decimal";

test.each(["46.3", "46,3", " 46,30 "])("%j is 46.3", (text) => {
  expect(parseDecimal(text)).toBe(46.3);
});

test("empty text is no number", () => {
  expect(parseDecimal("  ")).toBeNull();
});

test.each(["forty", "4,6,3", "-1", "1e3", "0x10"])(
  "%j is not a number",
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);
