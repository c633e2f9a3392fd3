import { z } from "zod";
import { aromaStepsSchema } from "./aroma.validator";
import { idSchema, instantSchema, textSchema } from "./fields.validator";
import { photoUrlSchema } from "./photo.validator";
import { optionalPositionFields } from "./position.validator";
import { spiritSummarySchema } from "./spirit.validator";
import { memberNameSchema } from "./user.validator";

export const RATING = { min: 1, max: 5, step: 0.5 } as const;
export const NOTE_KINDS = ["nose", "palate", "finish"] as const;
export const MAX_NOTE_LENGTH = 1000;

const RATING_MESSAGE = "Choose from 1 to 5 stars, in half steps.";
const noteSchema = textSchema(MAX_NOTE_LENGTH);

/** What a member says about a bottle. */
export const tastingSchema = z.object({
  rating: z
    .number(RATING_MESSAGE)
    .min(RATING.min, RATING_MESSAGE)
    .max(RATING.max, RATING_MESSAGE)
    .multipleOf(RATING.step, RATING_MESSAGE),
  aroma: aromaStepsSchema,
  nose: noteSchema,
  palate: noteSchema,
  finish: noteSchema,
});
export type Tasting = z.infer<typeof tastingSchema>;

/** The whole review: a part that a second post leaves out is cleared. */
export const reviewPostSchema = tastingSchema.extend({
  spiritId: idSchema,
  aroma: aromaStepsSchema.nullish(),
  nose: noteSchema.optional(),
  palate: noteSchema.optional(),
  finish: noteSchema.optional(),
  photoUrl: photoUrlSchema.nullish(),
  ...optionalPositionFields,
});
export type ReviewPost = z.infer<typeof reviewPostSchema>;

const reviewSchema = tastingSchema.extend({
  id: idSchema,
  userId: idSchema.nullable().describe("Null once the author has left"),
  spiritId: idSchema,
  aroma: aromaStepsSchema.nullable(),
  photoUrl: z.string().nullable(),
  state: z.enum(["visible", "hidden", "deleted"]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** A review as it is listed under its spirit. */
export const spiritReviewSchema = reviewSchema.extend({
  author: memberNameSchema.nullable(),
});
export type SpiritReview = z.infer<typeof spiritReviewSchema>;

/** A review as it is listed under its author. */
export const memberReviewSchema = reviewSchema.extend({
  spirit: spiritSummarySchema,
});
export type MemberReview = z.infer<typeof memberReviewSchema>;

export const ownReviewSchema = memberReviewSchema.extend({
  reportCount: z.int(),
  hiddenBy: z.enum(["reports", "moderator"]).nullable(),
});
export type OwnReview = z.infer<typeof ownReviewSchema>;
