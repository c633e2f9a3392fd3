import {
  isAlwaysAtHand,
  missingFor,
  takeStock,
} from "@copita/common/cocktails/can-make";
import { INGREDIENTS } from "@copita/common/cocktails/ingredients";
import { SPIRIT_TYPES } from "@copita/validators/spirit";
import { expect, test } from "vitest";
import { COCKTAILS } from "@/seeds/cocktails";
import { parseRecipes } from "@/seeds/cocktails/parse-recipes";

const LINES = COCKTAILS.flatMap(({ ingredients }) => ingredients);

function missing(recipeName: string, pantry: string[]) {
  return missingFor(
    COCKTAILS.find(({ name }) => name === recipeName),
    takeStock(pantry, []),
  );
}

test("there are over a hundred different recipes", () => {
  expect(new Set(COCKTAILS.map(({ id }) => id)).size).toBeGreaterThan(100);
});

test("every type of spirit has recipes", () => {
  expect(LINES.map(({ spiritType }) => spiritType)).toEqual(
    expect.arrayContaining([...SPIRIT_TYPES]),
  );
});

test("the pantry offers exactly what the recipes call for", () => {
  const calledFor = LINES.map(({ name }) => name).filter(
    (name) => !isAlwaysAtHand(name),
  );

  expect(new Set(calledFor)).toEqual(new Set(INGREDIENTS));
});

test("bourbon and soda make a whisky highball", () => {
  expect(missing("Whisky Highball", ["bourbon", "soda water"])).toEqual([]);
});

test("Scotch does not make a bourbon recipe", () => {
  expect(missing("Mint Julep", ["Scotch whisky", "sugar", "mint"])).toEqual([
    "bourbon",
  ]);
});

test("absinthe does not stand in for a White Lady's triple sec", () => {
  expect(missing("White Lady", ["gin", "absinthe", "lemon juice"])).toEqual([
    "triple sec",
  ]);
});

test("with no egg, a White Lady can be made and a Ramos Fizz cannot", () => {
  const allButEgg = INGREDIENTS.filter((name) => !name.startsWith("egg"));

  expect(missing("White Lady", allButEgg)).toEqual([]);
  expect(missing("Ramos Fizz", allButEgg)).toEqual(["egg white"]);
});

test("a measure that is no volume is kept as it is written", () => {
  const [{ ingredients }] = parseRecipes(
    "Pink Gin | coupe | pink\n60 ml gin, 3 dashes aromatic bitters (optional)\nStir.",
  );

  expect(ingredients[1]).toEqual({
    name: "aromatic bitters",
    amountMl: null,
    measure: "3 dashes",
    isOptional: true,
  });
});

test("a line with no amount stops the seed and is named", () => {
  expect(() =>
    parseRecipes("Pink Gin | coupe | pink\n60 ml gin, bitters\nStir."),
  ).toThrow('"bitters" needs an amount');
});
