import { z } from "zod";
import {
  idSchema,
  instantSchema,
  typedBarcodeSchema,
} from "./fields.validator";
import { photoUrlSchema } from "./photo.validator";
import { spiritFactsSchema, spiritSummarySchema } from "./spirit.validator";

export const suggestedFactsSchema = spiritFactsSchema.pick({
  name: true,
  type: true,
  producer: true,
  country: true,
  abvPct: true,
});

export const spiritSuggestionSchema = z.object({
  id: idSchema.describe(
    "Made on the phone, so that sending it twice makes one suggestion",
  ),
  ...suggestedFactsSchema.shape,
  barcode: typedBarcodeSchema.optional(),
  photoUrl: photoUrlSchema.optional(),
});
export type SpiritSuggestion = z.infer<typeof spiritSuggestionSchema>;

export const barcodeSuggestionSchema = z.object({
  barcode: typedBarcodeSchema,
  spiritId: idSchema,
  photoUrl: photoUrlSchema.optional(),
});
export type BarcodeSuggestion = z.infer<typeof barcodeSuggestionSchema>;

export const suggestionSchema = z.object({
  id: idSchema,
  kind: z.enum(["spirit", "barcode"]),
  spirit: spiritSummarySchema,
  barcode: z.string().nullable(),
  photoUrl: z.string().nullable(),
  state: z.enum(["pending", "approved", "twin", "rejected"]),
  rejectionReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;
