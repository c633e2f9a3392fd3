import { z } from "zod";
import { memberNameSchema, userSchema } from "./user.validator";

/** All that one member may know of another. */
export const memberCardSchema = memberNameSchema.extend({
  level: userSchema.shape.level,
  badges: userSchema.shape.badges,
  reviewCount: z.int(),
});
export type MemberCard = z.infer<typeof memberCardSchema>;
