import { expect, test } from "vitest";
import { ingredientOf } from "../cocktails/bottle-ingredient";
import { lineageOf } from "../cocktails/ingredients";

function bottle(type, style, facts = {}) {
  return { name: "Test", type, style, country: null, region: null, ...facts };
}

test.for([
  ["gin", null, "gin"],
  ["gin", "London dry", "gin"],
  ["rum", "white", "white rum"],
  ["rum", "gold", "aged rum"],
  ["whisky", "rye", "rye whiskey"],
  ["mezcal", "reposado", "mezcal"],
  ["other", "triple sec", "triple sec"],
  ["other", "red bitter", "red bitter"],
  ["other", "calvados", "apple brandy"],
])("%s of style %s is %s", ([type, style, ingredient]) => {
  expect(ingredientOf(bottle(type, style))).toBe(ingredient);
});

test.for([null, "liqueur", "constructor"])(
  "type other with style %s is no ingredient",
  (style) => {
    expect(ingredientOf(bottle("other", style))).toBeNull();
  },
);

test.for([
  ["gin", "sloe"],
  ["gin", "flavoured"],
  ["rum", "spiced"],
  ["rum", "coconut"],
  ["vodka", "citrus"],
  ["whisky", "flavoured"],
  ["bourbon", "flavoured"],
])("%s of style %s does not pass for the plain spirit", ([type, style]) => {
  expect(lineageOf(ingredientOf(bottle(type, style)) ?? "")).not.toContain(
    type,
  );
});

test.for([
  ["GB", "Islay, Scotland", "Islay whisky"],
  ["GB", null, "Scotch whisky"],
  ["GB", "Northern Ireland", "Irish whiskey"],
  ["GB", "Wales", "whisky"],
  ["JP", null, "whisky"],
])("a single malt from %s, %s is %s", ([country, region, ingredient]) => {
  expect(
    ingredientOf(bottle("whisky", "single malt", { country, region })),
  ).toBe(ingredient);
});

test.for([
  ["Chartreuse Verte", "herbal liqueur", "green Chartreuse"],
  ["Bénédictine D.O.M.", "herbal liqueur", "Bénédictine"],
  ["Jägermeister", "herbal liqueur", null],
  ["Angostura Orange Bitters", "bitters", "orange bitters"],
  ["Peychaud's Aromatic Bitters", "bitters", "Peychaud's bitters"],
  ["Suze", "aperitivo", null],
])(
  "%s is told from the rest of style %s by its name",
  ([name, style, ingredient]) => {
    expect(ingredientOf(bottle("other", style, { name }))).toBe(ingredient);
  },
);
