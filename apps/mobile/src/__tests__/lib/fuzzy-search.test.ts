import { createFuzzySearch } from "@/lib/fuzzy-search";

const NAMES = [
  "Test Añejo",
  "Høst",
  "Miller's Mark",
  "Glentester 12 Year Old",
  "Glentester 2019",
  "Ghost",
];
const search = createFuzzySearch(NAMES, (name) => name);

describe("a search on the phone", () => {
  test.each([
    ["anejo", "Test Añejo"],
    ["host", "Høst"],
    ["miller’s", "Miller's Mark"],
    ["millersmark", "Miller's Mark"],
    ["mark mil", "Miller's Mark"],
    ["milers", "Miller's Mark"],
    ["12yo glen tester", "Glentester 12 Year Old"],
  ])("for %s finds %s", (text, name) => {
    expect(search(text)).toEqual([name]);
  });

  test("never corrects a number", () => {
    expect(search("glentester 2018")).toEqual([]);
  });

  test("for nothing lists everything, in order", () => {
    expect(search(" ")).toEqual(NAMES);
  });

  test("for punctuation finds nothing", () => {
    expect(search("\\")).toEqual([]);
  });
});
