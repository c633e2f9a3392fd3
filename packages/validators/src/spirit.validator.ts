import { z } from "zod";
import { aromaSchema } from "./aroma.validator";
import { countrySchema, idSchema, textSchema } from "./fields.validator";

export const SPIRIT_TYPES = [
  "whisky",
  "bourbon",
  "rum",
  "gin",
  "cognac",
  "tequila",
  "mezcal",
  "vodka",
  "other",
] as const;
export const spiritTypeSchema = z.enum(SPIRIT_TYPES, "Choose a type.");
export type SpiritType = z.infer<typeof spiritTypeSchema>;

const spiritStatusSchema = z.enum(["active", "pending", "merged"]);
export type SpiritStatus = z.infer<typeof spiritStatusSchema>;

const ABV_MESSAGE = "Enter a strength from 1 to 96%.";
const AGE_MESSAGE = "Enter an age from 1 to 100 years.";

/** What a label states. A fact that we do not know is null. */
export const spiritFactsSchema = z.object({
  name: textSchema(200).min(2, "Enter the name on the label."),
  type: spiritTypeSchema,
  style: textSchema(40).nullable(),
  producer: textSchema(120).nullable(),
  country: countrySchema.nullable(),
  region: textSchema(80).nullable(),
  abvPct: z
    .number(ABV_MESSAGE)
    .min(1, ABV_MESSAGE)
    .max(96, ABV_MESSAGE)
    .nullable(),
  ageYears: z
    .int(AGE_MESSAGE)
    .min(1, AGE_MESSAGE)
    .max(100, AGE_MESSAGE)
    .nullable(),
});
export type SpiritFacts = z.infer<typeof spiritFactsSchema>;

/** What a row in any list needs, the score included. */
export const spiritSummarySchema = z.object({
  id: idSchema,
  ...spiritFactsSchema.shape,
  status: spiritStatusSchema,
  imageUrl: z.string().nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  communityAroma: aromaSchema,
});
export type SpiritSummary = z.infer<typeof spiritSummarySchema>;
