import { z } from "zod";
import { pageOf } from "./page.validator";
import { spiritReviewSchema } from "./review.validator";
import { spiritSummarySchema } from "./spirit.validator";

export const spiritPageSchema = spiritSummarySchema.extend({
  barcodes: z.array(z.string()),
  officialNotes: z.string().nullable(),
  ratingSpread: z
    .array(z.int())
    .describe("How many reviews give one whole star, two and so on"),
  reviews: pageOf(spiritReviewSchema),
  similar: z.array(spiritSummarySchema),
});
export type SpiritPage = z.infer<typeof spiritPageSchema>;
