import { z } from "zod";

export const REPORT_REASONS = [
  "spam",
  "offensive",
  "harassment",
  "irresponsible",
  "other",
] as const;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, "Choose a reason."),
});
export type ReportReason = z.infer<typeof reportSchema>["reason"];
