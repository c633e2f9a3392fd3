import { z } from "zod";
import {
  daySchema,
  idSchema,
  instantSchema,
  textSchema,
} from "./fields.validator";

export const CODE_KINDS = ["promo", "referral", "tradeshow"] as const;
const codeKindSchema = z.enum(CODE_KINDS, "Choose a kind.");
export type CodeKind = z.infer<typeof codeKindSchema>;

/** A code as it is stored. Case, spaces, dashes and the invisible marks of pasted text do not count. */
export function normaliseCode(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\s\p{Dash}\p{Format}]/gu, "")
    .toUpperCase();
}

export const typedCodeSchema = z.object({
  code: textSchema(100).overwrite(normaliseCode).min(1, "Enter the code."),
});
export type TypedCode = z.infer<typeof typedCodeSchema>;

export const newTradeShowSchema = z.object({
  name: textSchema(80).min(1, "Enter the show's name."),
  city: textSchema(80).min(1, "Enter the city."),
  startDate: daySchema,
});
export type NewTradeShow = z.infer<typeof newTradeShowSchema>;

const tradeShowSchema = newTradeShowSchema.extend({ id: idSchema });
export type TradeShow = z.infer<typeof tradeShowSchema>;

/** A code as a member who has used it sees it. */
export const offerSchema = z.object({
  code: z.string(),
  kind: codeKindSchema,
  offer: z.string(),
  expiresAt: instantSchema,
  tradeShow: tradeShowSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const memberOffersSchema = z.object({
  offers: z.array(offerSchema),
  tradeShows: z.array(tradeShowSchema),
});
export type MemberOffers = z.infer<typeof memberOffersSchema>;

/** A code as moderators see it. */
export const codeSchema = offerSchema.extend({
  id: idSchema,
  tradeShowId: idSchema.nullable(),
  maxUses: z.int(),
  uses: z.int(),
  hasExpired: z.boolean(),
  createdAt: instantSchema,
});
export type Code = z.infer<typeof codeSchema>;

const USES_MESSAGE = "Enter a whole number from 1 to 1,000,000.";

export const codeTermsSchema = z.object({
  code: z
    .string()
    .overwrite(normaliseCode)
    .regex(/^[A-Z0-9]{4,30}$/, "Use 4 to 30 letters (A to Z) and digits."),
  kind: codeKindSchema,
  offer: textSchema(200).min(1, "Say what the member gets."),
  expiresAt: instantSchema,
  maxUses: z
    .int(USES_MESSAGE)
    .min(1, USES_MESSAGE)
    .max(1_000_000, USES_MESSAGE),
});

export const newCodeSchema = codeTermsSchema
  .extend({ tradeShow: newTradeShowSchema.optional() })
  .refine(
    ({ kind, tradeShow }) =>
      (kind === "tradeshow") === (tradeShow !== undefined),
    "A trade-show code needs its show, and no other kind has one.",
  );
export type NewCode = z.infer<typeof newCodeSchema>;
