import type { CellarItem } from "@copita/validators/cellar";
import type { Cocktail, RecipeLine } from "@copita/validators/cocktail";
import { isOwned } from "../bottle";
import { ingredientOf } from "./bottle-ingredient";
import { lineageOf } from "./ingredients";

const ALWAYS_AT_HAND = ["ice", "water", "hot water"];

/** What the member has: a cellar bottle, or else something ticked in the pantry. */
export interface Supply {
  ingredient: string;
  bottle?: CellarItem;
}

/** Each ingredient that the member can supply, and what with. */
export type Stock = ReadonlyMap<string, Supply>;

interface Purchase {
  ingredient: string;
  unlocks: Cocktail[];
}

export function takeStock(
  pantry: readonly string[],
  cellar: readonly CellarItem[],
): Stock {
  const owned = cellar.filter(isOwned);
  // In order of preference, so that a recipe never has a bottle opened needlessly.
  const supplies = [
    ...owned.filter(({ state }) => state === "open").flatMap(supplyFrom),
    ...owned.filter(({ state }) => state === "sealed").flatMap(supplyFrom),
    ...pantry.map((ingredient) => ({ ingredient })),
  ];

  const stock = new Map<string, Supply>();
  for (const supply of supplies) {
    for (const name of lineageOf(supply.ingredient)) {
      if (!stock.has(name)) stock.set(name, supply);
    }
  }
  return stock;
}

export function isAlwaysAtHand(ingredient: string): boolean {
  return ALWAYS_AT_HAND.includes(ingredient);
}

export function isMissing(
  { name, isOptional }: RecipeLine,
  stock: Stock,
): boolean {
  return !isOptional && !isAlwaysAtHand(name) && !stock.has(name);
}

/** What is left to buy. Islay whisky and Scotch in one recipe are one purchase. */
export function missingFor({ ingredients }: Cocktail, stock: Stock): string[] {
  const missing = ingredients
    .filter((line) => isMissing(line, stock))
    .map(({ name }) => name);
  const covered = missing.flatMap((name) => lineageOf(name).slice(1));
  return missing.filter((name) => !covered.includes(name));
}

/** The one ingredient that completes the most recipes. */
export function bestPurchase(
  cocktails: readonly Cocktail[],
  stock: Stock,
): Purchase | undefined {
  const gaps = cocktails.flatMap((cocktail) => {
    const [lacks, ...more] = missingFor(cocktail, stock);
    return lacks && more.length === 0 ? [{ cocktail, lacks }] : [];
  });

  const purchases = gaps.map(({ lacks: ingredient }) => {
    const supplied = lineageOf(ingredient);
    const filled = gaps.filter(({ lacks }) => supplied.includes(lacks));
    return { ingredient, unlocks: filled.map(({ cocktail }) => cocktail) };
  });
  return purchases.sort(
    (left, right) => right.unlocks.length - left.unlocks.length,
  )[0];
}

/** The recipes that an ingredient goes into, those with the least to buy first. */
export function recipesUsing(
  ingredient: string,
  cocktails: readonly Cocktail[],
  stock: Stock,
): Cocktail[] {
  const supplied = lineageOf(ingredient);
  return cocktails
    .filter(({ ingredients }) =>
      ingredients.some(({ name }) => supplied.includes(name)),
    )
    .sort(
      (left, right) =>
        missingFor(left, stock).length - missingFor(right, stock).length,
    );
}

function supplyFrom(bottle: CellarItem): Supply[] {
  const ingredient = ingredientOf(bottle.spirit);
  return ingredient ? [{ ingredient, bottle }] : [];
}
