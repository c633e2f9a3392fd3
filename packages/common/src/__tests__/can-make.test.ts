import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  bestPurchase,
  missingFor,
  recipesUsing,
  takeStock,
} from "../cocktails/can-make";
import { INGREDIENTS, lineageOf } from "../cocktails/ingredients";

function recipe(...names: string[]) {
  return { ingredients: names.map((name) => ({ name, isOptional: false })) };
}

function gin(fields = {}) {
  const spirit = { name: "Test Gin", type: "gin", style: null };
  return {
    spirit,
    list: "collection",
    state: "sealed",
    remainingMl: 700,
    ...fields,
  };
}

function missing(cocktail, pantry: string[], cellar = []) {
  return missingFor(cocktail, takeStock(pantry, cellar));
}

test("a child satisfies its parent", () => {
  expect(missing(recipe("whisky"), ["bourbon"])).toEqual([]);
});

test("a parent does not satisfy its child", () => {
  expect(missing(recipe("bourbon"), ["whisky"])).toEqual(["bourbon"]);
});

test("ice, water and optional lines are never missing", () => {
  const cocktail = recipe("ice", "water");
  cocktail.ingredients.push({ name: "egg white", isOptional: true });

  expect(missing(cocktail, [])).toEqual([]);
});

test("two lines that one bottle would fill are one purchase", () => {
  expect(missing(recipe("Scotch whisky", "Islay whisky"), [])).toEqual([
    "Islay whisky",
  ]);
});

test("a collection bottle with anything left is owned", () => {
  expect(
    missing(recipe("gin"), [], [gin({ state: "open", remainingMl: 5 })]),
  ).toEqual([]);
});

test.for([{ list: "wishlist" }, { state: "finished", remainingMl: 0 }])(
  "a bottle with %o is not owned",
  (fields) => {
    expect(missing(recipe("gin"), [], [gin(fields)])).toEqual(["gin"]);
  },
);

test("an open bottle is used before a sealed one", () => {
  const open = gin({ state: "open" });

  expect(takeStock([], [gin(), open]).get("gin")?.bottle).toBe(open);
});

test("bourbon goes into whisky recipes but not rye ones, the nearest to ready first", () => {
  const recipes = [
    recipe("bourbon", "mint"),
    recipe("rye whiskey"),
    recipe("whisky"),
  ];

  expect(recipesUsing("bourbon", recipes, takeStock([], []))).toEqual([
    recipe("whisky"),
    recipe("bourbon", "mint"),
  ]);
});

describe("for any recipes and pantry", () => {
  // A few ingredients, most of them related, so that recipes and pantries overlap.
  const few = INGREDIENTS.filter((name) =>
    /whisky|gin$/.test(lineageOf(name).join()),
  );
  const pantries = fc.subarray(few, { maxLength: 3 });
  const recipes = fc
    .subarray(few, { minLength: 1, maxLength: 3 })
    .map((names) => recipe(...names));
  const check = (property) => fc.assert(property, { seed: 1, numRuns: 300 });

  test("buying what is missing completes a recipe", () => {
    check(
      fc.property(recipes, pantries, (cocktail, pantry) => {
        expect(
          missing(cocktail, [...pantry, ...missing(cocktail, pantry)]),
        ).toEqual([]);
      }),
    );
  });

  test("owning more never leaves more to buy", () => {
    check(
      fc.property(recipes, pantries, pantries, (cocktail, pantry, more) => {
        expect(missing(cocktail, pantry)).toEqual(
          expect.arrayContaining(missing(cocktail, [...pantry, ...more])),
        );
      }),
    );
  });

  test("no purchase completes more recipes than the best one", () => {
    check(
      fc.property(fc.array(recipes), pantries, (cocktails, pantry) => {
        const madeWith = (owned) =>
          cocktails.filter((cocktail) => missing(cocktail, owned).length === 0)
            .length;
        const gains = few.map(
          (name) => madeWith([...pantry, name]) - madeWith(pantry),
        );

        const best = bestPurchase(cocktails, takeStock(pantry, []));

        expect(best?.unlocks.length ?? 0).toBe(Math.max(...gains));
      }),
    );
  });
});
