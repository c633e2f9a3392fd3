import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { searchWords } from "../search-words";

describe("search words", () => {
  test.each([
    "16 Year Old",
    "16yo",
    "16 y.o.",
    "16 yrs",
    "16-year-old",
    "aged 16 years",
    "16 Años",
  ])("keep only the number of %s", (age) => {
    expect(searchWords(`Test ${age}`)).toEqual(["test", "16"]);
  });

  test("keep a word that only begins like an age", () => {
    expect(searchWords("12 Yellow Old Test")).toEqual([
      "12",
      "yellow",
      "old",
      "test",
    ]);
  });

  test("join initials", () => {
    expect(searchWords("E. H. Test X.O.")).toEqual(["eh", "test", "xo"]);
  });

  test("keep an article that stands alone, since it may begin a name", () => {
    expect(searchWords("The")).toEqual(["the"]);
  });

  test("hold nothing but letters and numbers", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) =>
        searchWords(text).every((word) =>
          /^[\p{Letter}\p{Number}]+$/u.test(word),
        ),
      ),
      { seed: 1 },
    );
  });
});
