import { z } from "zod";
import { spiritQuerySchema } from "./catalog.validator";
import { idSchema, instantSchema, textSchema } from "./fields.validator";
import { pageQuerySchema } from "./page.validator";
import { spiritSummarySchema } from "./spirit.validator";
import { memberNameSchema } from "./user.validator";

export const MAX_GIFT_MESSAGE_LENGTH = 300;
export const MAX_MEMBERS_FOUND = 30;

const giftStateSchema = z.enum([
  "pending",
  "accepted",
  "declined",
  "cancelled",
]);
export type GiftState = z.infer<typeof giftStateSchema>;

export const giftNoteSchema = z.object({
  message: textSchema(MAX_GIFT_MESSAGE_LENGTH),
});

export const newGiftSchema = z.object({
  id: idSchema
    .optional()
    .describe("Made by the phone, so that a repeat sends one gift"),
  toUserId: idSchema,
  spiritId: idSchema,
  sourceCellarItemId: idSchema.nullish(),
  message: giftNoteSchema.shape.message.nullish(),
});
export type NewGift = z.infer<typeof newGiftSchema>;

const partySchema = memberNameSchema
  .nullable()
  .describe("Null once the member has left");

export const giftSchema = z.object({
  id: idSchema,
  fromUserId: idSchema.nullable(),
  toUserId: idSchema.nullable(),
  spiritId: idSchema,
  sourceCellarItemId: idSchema.nullable(),
  message: z.string().nullable(),
  state: giftStateSchema,
  createdAt: instantSchema,
  giver: partySchema,
  recipient: partySchema,
  spirit: spiritSummarySchema,
  bottle: z
    .object({ bottleMl: z.int(), remainingMl: z.int() })
    .nullable()
    .describe("The giver's own bottle, while the gift is pending"),
});
export type Gift = z.infer<typeof giftSchema>;

export const giftBoxSchema = z.enum(["waiting", "sent"]);
export type GiftBox = z.infer<typeof giftBoxSchema>;

export const giftQuerySchema = z.object({
  box: giftBoxSchema.default("waiting"),
  ...pageQuerySchema.shape,
});
export type GiftQuery = z.infer<typeof giftQuerySchema>;

export const giftCountSchema = z.object({ count: z.int() });
export type GiftCount = z.infer<typeof giftCountSchema>;

export const giftsByGiverSchema = z.object({
  giver: partySchema,
  gifts: z.array(giftSchema),
});
export type GiftsByGiver = z.infer<typeof giftsByGiverSchema>;

export const memberQuerySchema = z.object({ q: textSchema(100).default("") });

export const recipientSchema = memberNameSchema.extend({
  sharesTaste: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;

/** A spirit that could be given to a recipient. */
export const giftPickSchema = spiritSummarySchema.extend({
  score: z
    .int()
    .nullish()
    .describe("The recipient's. Left out unless they share their taste"),
});
export type GiftPick = z.infer<typeof giftPickSchema>;

export const pickParamsSchema = z.object({ id: idSchema, spiritId: idSchema });

export const pickQuerySchema = spiritQuerySchema.pick({
  q: true,
  limit: true,
  cursor: true,
});
export type PickQuery = z.infer<typeof pickQuerySchema>;

export const giftIdeasSchema = z.object({
  matches: z.array(giftPickSchema),
  popular: z
    .array(spiritSummarySchema)
    .describe("Bottles whose style suits, while too few have a score"),
});
export type GiftIdeas = z.infer<typeof giftIdeasSchema>;

export const scoresBySpiritSchema = z.record(z.string(), z.int().nullable());
export type ScoresBySpirit = z.infer<typeof scoresBySpiritSchema>;
