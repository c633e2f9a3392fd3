import { z } from "zod";
import { countrySchema, daySchema, textSchema } from "./fields.validator";
import { displayNameSchema, userSchema } from "./user.validator";

export const drinkingAgesSchema = z.object({
  defaultAge: z.int(),
  byCountry: z.record(z.string(), z.int()),
});
export type DrinkingAges = z.infer<typeof drinkingAgesSchema>;

export const ageProofSchema = z.object({
  birthDate: daySchema,
  country: countrySchema,
});
export type AgeProof = z.infer<typeof ageProofSchema>;

export const codeRequestSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email("Enter an e-mail address, like name@example.com.")),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Enter the six digits from the e-mail.");

export const introductionSchema = z.object({
  displayName: displayNameSchema,
  promoCode: textSchema(100),
});

export const verifyRequestSchema = z.object({
  ...codeRequestSchema.shape,
  code: signInCodeSchema,
  ...introductionSchema.partial().shape,
  ...ageProofSchema.partial().shape,
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const signInSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewMember: z.boolean(),
  promoMessage: z
    .string()
    .optional()
    .describe("What became of the promo code, if one was sent"),
});
export type SignIn = z.infer<typeof signInSchema>;
