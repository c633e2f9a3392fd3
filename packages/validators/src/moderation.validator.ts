import { z } from "zod";
import {
  idSchema,
  instantSchema,
  textSchema,
  typedBarcodeSchema,
} from "./fields.validator";
import { photoUrlSchema } from "./photo.validator";
import { reportSchema } from "./report.validator";
import { memberReviewSchema } from "./review.validator";
import { spiritFactsSchema, spiritSummarySchema } from "./spirit.validator";
import { suggestionSchema } from "./suggestion.validator";
import { memberNameSchema } from "./user.validator";

/** A queue shows its oldest entries, and fills up again as they are decided. */
export const QUEUE_LENGTH = 100;

/** Every open report about one review or one member. */
export const reportedCaseSchema = z.object({
  id: idSchema.describe("The review's id, or else the member's"),
  review: memberReviewSchema.nullable(),
  member: memberNameSchema
    .nullable()
    .describe("Who was reported, or wrote the review"),
  reasons: z.array(reportSchema.shape.reason),
  firstReportedAt: instantSchema,
});
export type ReportedCase = z.infer<typeof reportedCaseSchema>;

export const reviewRulingSchema = z.object({
  ruling: z
    .enum(["restore", "remove", "suspend"])
    .describe("To suspend the author also removes the review"),
});
export type ReviewRuling = z.infer<typeof reviewRulingSchema>["ruling"];

export const memberRulingSchema = z.object({
  ruling: z
    .enum(["restore", "suspend"])
    .describe("To restore closes the reports and lifts a suspension"),
});
export type MemberRuling = z.infer<typeof memberRulingSchema>["ruling"];

export const queuedSuggestionSchema = suggestionSchema.extend({
  author: memberNameSchema.nullable(),
  twins: z.array(spiritSummarySchema),
});
export type QueuedSuggestion = z.infer<typeof queuedSuggestionSchema>;

export const rejectionSchema = z.object({
  reason: textSchema(300).min(1, "Tell the author why."),
});

export const suggestionRulingSchema = z.discriminatedUnion("ruling", [
  z.object({
    ruling: z.literal("approve"),
    facts: spiritFactsSchema.optional(),
  }),
  z.object({ ruling: z.literal("twin"), spiritId: idSchema }),
  rejectionSchema.extend({ ruling: z.literal("reject") }),
]);
export type SuggestionRuling = z.infer<typeof suggestionRulingSchema>;

export const spiritEntrySchema = spiritFactsSchema.extend({
  officialNotes: textSchema(1000).nullable(),
  imageUrl: photoUrlSchema.nullable(),
  barcodes: z.array(typedBarcodeSchema).max(200),
});

export const spiritFixSchema = spiritEntrySchema.partial();
export type SpiritFix = z.infer<typeof spiritFixSchema>;

export const mergeSchema = z.object({ survivorId: idSchema });
