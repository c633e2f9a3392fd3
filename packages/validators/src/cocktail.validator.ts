import { z } from "zod";
import { textSchema } from "./fields.validator";
import { spiritTypeSchema } from "./spirit.validator";

const glassSchema = z.enum([
  "coupe",
  "martini",
  "rocks",
  "highball",
  "flute",
  "wine",
  "hurricane",
  "mug",
]);
export type Glass = z.infer<typeof glassSchema>;

const tintSchema = z.enum([
  "clear",
  "cloudy",
  "cream",
  "yellow",
  "gold",
  "amber",
  "orange",
  "pink",
  "red",
  "purple",
  "blue",
  "lime",
  "green",
  "brown",
]);
export type Tint = z.infer<typeof tintSchema>;

const recipeLineSchema = z.object({
  name: z.string(),
  amountMl: z.number().nullable(),
  /** For what is not poured by volume, such as "2 dashes". */
  measure: z.string().optional(),
  spiritType: spiritTypeSchema.optional(),
  isOptional: z.boolean(),
});
export type RecipeLine = z.infer<typeof recipeLineSchema>;

export const cocktailSchema = z.object({
  id: z.string(),
  name: z.string(),
  glass: glassSchema,
  tint: tintSchema,
  garnish: z.string().nullable(),
  ingredients: z.array(recipeLineSchema).min(2),
  /** One step a line. */
  steps: z.string().min(1),
});
export type Cocktail = z.infer<typeof cocktailSchema>;

export const pantryChangeSchema = z.object({
  ingredient: textSchema(80),
  isStocked: z.boolean(),
});
export type PantryChange = z.infer<typeof pantryChangeSchema>;
