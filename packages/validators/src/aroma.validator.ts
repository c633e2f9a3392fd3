import { z } from "zod";

export const AROMA_FAMILIES = [
  "citrus",
  "floral",
  "fruity",
  "spicy",
  "woody",
  "peaty",
  "smoky",
  "sweet",
  "herbal",
  "nutty",
] as const;
export const MAX_INTENSITY = 5;

const aromaFamilySchema = z.enum(AROMA_FAMILIES);
export type AromaFamily = z.infer<typeof aromaFamilySchema>;

/** A mean over reviews. A family that is left out counts as 0. */
export const aromaSchema = z.partialRecord(
  aromaFamilySchema,
  z.number().min(0).max(MAX_INTENSITY),
);
export type Aroma = z.infer<typeof aromaSchema>;

/** What one member sets, in whole steps: their taste, or a review's intensities. */
export const aromaStepsSchema = z.partialRecord(
  aromaFamilySchema,
  z.int().min(0).max(MAX_INTENSITY),
);
