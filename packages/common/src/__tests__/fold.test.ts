import fc from "fast-check";
import { expect, test } from "vitest";
import { foldText } from "../fold";

test.each([
  ["Añejo", "anejo"],
  ["HØST", "host"],
  ["Miller’s", "millers"],
  ["Miller's", "millers"],
  [" 100%  a&b \\", "100 a b"],
  ["山崎 12", "山崎 12"],
])("%s folds to %s", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test("folding twice changes nothing more", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    { seed: 1 },
  );
});
