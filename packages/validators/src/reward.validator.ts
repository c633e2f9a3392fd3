import { z } from "zod";
import { idSchema, instantSchema } from "./fields.validator";

export const lxrEventSchema = z.object({
  id: idSchema,
  reason: z.enum([
    "scan",
    "review",
    "aromaProfile",
    "giftAccepted",
    "suggestionApproved",
  ]),
  points: z.int(),
  createdAt: instantSchema,
});
export type LxrEvent = z.infer<typeof lxrEventSchema>;

export const badgeProgressSchema = z.object({
  code: z.string(),
  title: z.string(),
  rule: z.string(),
  goal: z.int(),
  progress: z.int(),
  earnedAt: instantSchema.nullable(),
});
export type BadgeProgress = z.infer<typeof badgeProgressSchema>;
