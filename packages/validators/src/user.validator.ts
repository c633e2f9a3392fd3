import { z } from "zod";
import { aromaStepsSchema } from "./aroma.validator";
import {
  countrySchema,
  daySchema,
  idSchema,
  instantSchema,
  textSchema,
} from "./fields.validator";

export const displayNameSchema = textSchema(30)
  .min(2, "Use at least 2 characters.")
  .refine((name) => !/\p{Control}/u.test(name), "Keep the name on one line.")
  .refine(
    (name) => /[\p{Letter}\p{Number}]/u.test(name),
    "Use at least one letter or digit.",
  );

const roleSchema = z.enum(["member", "moderator"]);
export type Role = z.infer<typeof roleSchema>;

/** A member as they see themselves. */
export const userSchema = z.object({
  id: idSchema,
  authId: z
    .string()
    .describe("What the member signs in with: their e-mail address"),
  displayName: z.string(),
  tag: z.string().describe("Tells apart members who share a display name"),
  birthDate: daySchema,
  country: countrySchema,
  role: roleSchema,
  taste: aromaStepsSchema,
  shareTaste: z.boolean(),
  lxr: z.int(),
  level: z.int(),
  badges: z.array(z.object({ code: z.string(), title: z.string() })),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** A member as others see them. */
export const memberNameSchema = userSchema.pick({
  id: true,
  displayName: true,
  tag: true,
});
export type MemberName = z.infer<typeof memberNameSchema>;

export const userChangesSchema = z
  .object({
    displayName: displayNameSchema,
    taste: aromaStepsSchema,
    shareTaste: z.boolean(),
  })
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    "There is nothing to change.",
  );
export type UserChanges = z.infer<typeof userChangesSchema>;
