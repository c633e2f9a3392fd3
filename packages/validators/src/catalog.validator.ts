import { z } from "zod";
import { countrySchema, omitIfEmpty } from "./fields.validator";
import { pageQuerySchema } from "./page.validator";
import { spiritTypeSchema } from "./spirit.validator";

const MAX_SEARCH_LENGTH = 200;

export const SPIRIT_SORTS = ["popularity", "match", "rating", "name"] as const;
export type SpiritSort = (typeof SPIRIT_SORTS)[number];

const AGE_MESSAGE = "Enter an age from 0 to 100 years.";
const RATING_MESSAGE = "Enter a rating from 0 to 5.";

const ageSchema = z.coerce
  .number(AGE_MESSAGE)
  .int(AGE_MESSAGE)
  .min(0, AGE_MESSAGE)
  .max(100, AGE_MESSAGE);
const ratingSchema = z.coerce
  .number(RATING_MESSAGE)
  .min(0, RATING_MESSAGE)
  .max(5, RATING_MESSAGE);

function omittable<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z.preprocess(omitIfEmpty, schema.optional()).optional();
}

export const spiritFiltersSchema = z.object({
  type: omittable(spiritTypeSchema),
  country: omittable(countrySchema),
  minAge: omittable(ageSchema),
  maxAge: omittable(ageSchema),
  minRating: omittable(ratingSchema),
});
export type SpiritFilters = z.infer<typeof spiritFiltersSchema>;

export const spiritQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .max(MAX_SEARCH_LENGTH, `Use at most ${MAX_SEARCH_LENGTH} characters.`)
    .default(""),
  sort: z.enum(SPIRIT_SORTS).default("popularity"),
  ...spiritFiltersSchema.shape,
  ...pageQuerySchema.shape,
});
export type SpiritQuery = z.infer<typeof spiritQuerySchema>;

export const categorySchema = z.object({
  type: spiritTypeSchema,
  count: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

export const originSchema = z.object({ country: z.string(), count: z.int() });
export type Origin = z.infer<typeof originSchema>;
