import { spiritTypeOf } from "@copita/common/cocktails/ingredients";
import { foldedWords } from "@copita/common/fold";
import {
  type Cocktail,
  cocktailSchema,
  type RecipeLine,
} from "@copita/validators/cocktail";

const AMOUNT_UNIT_NAME = /^([\d.]+) (\w+) (.+?)( \(optional\))?$/;

/**
 * Reads recipes of three lines each, with a blank line between them:
 *
 *     Name | glass | tint | garnish, if any
 *     60 ml gin, 2 dashes orange bitters (optional)
 *     The first step. The second step.
 */
export function parseRecipes(text: string): Cocktail[] {
  return text.trim().split("\n\n").map(parseRecipe);
}

function parseRecipe(text: string): Cocktail {
  const [heading = "", ingredients = "", steps = ""] = text.split("\n");
  const [name = "", glass, tint, garnish = null] = heading.split(" | ");

  return cocktailSchema.parse({
    id: foldedWords(name).join("-"),
    name,
    glass,
    tint,
    garnish,
    ingredients: ingredients.split(", ").map(parseLine),
    steps: steps.replaceAll(". ", ".\n"),
  });
}

function parseLine(text: string): RecipeLine {
  const [, amount, unit, name, optional] = AMOUNT_UNIT_NAME.exec(text) ?? [];
  if (!name) throw new Error(`"${text}" needs an amount, a unit and a name`);

  const line = {
    name,
    spiritType: spiritTypeOf(name),
    isOptional: optional !== undefined,
  };
  if (unit === "ml") return { ...line, amountMl: Number(amount) };
  return { ...line, amountMl: null, measure: `${amount} ${unit}` };
}
