import { z } from "zod";
import {
  daySchema,
  idSchema,
  instantSchema,
  textSchema,
} from "./fields.validator";
import { spiritSummarySchema } from "./spirit.validator";

const LARGEST_BOTTLE_ML = 30_000;
const PRICE_MESSAGE = "Enter a price such as 54.90.";

function millilitres(least: number, message: string): z.ZodInt {
  return z.int(message).min(least, message).max(LARGEST_BOTTLE_ML, message);
}

const pourMlSchema = millilitres(1, "Enter a pour from 1 to 30,000 whole ml.");

const pourSchema = z.object({
  id: idSchema,
  ml: pourMlSchema,
  pouredAt: instantSchema,
});
export type Pour = z.infer<typeof pourSchema>;

export const cellarItemSchema = z.object({
  id: idSchema,
  userId: idSchema,
  spiritId: idSchema,
  spirit: spiritSummarySchema,
  list: z.enum(["collection", "wishlist"], "Choose collection or wishlist."),
  bottleMl: millilitres(1, "Enter a size from 1 to 30,000 whole ml."),
  remainingMl: millilitres(0, "Enter a level from 0 to 30,000 whole ml."),
  state: z.enum(
    ["sealed", "open", "finished"],
    "Choose sealed, open or finished.",
  ),
  pourMl: pourMlSchema,
  pours: z.array(pourSchema).describe("Newest first, without undone ones"),
  source: z.enum(["self", "gift"]),
  giftId: idSchema.nullable(),
  isReserved: z.boolean().describe("A pending gift names this bottle"),
  price: z
    .number(PRICE_MESSAGE)
    .min(0, PRICE_MESSAGE)
    .max(1_000_000_000, PRICE_MESSAGE)
    .refine((price) => Number(price.toFixed(2)) === price, PRICE_MESSAGE)
    .nullable(),
  purchaseDate: daySchema.nullable(),
  shelf: textSchema(80).nullable(),
  note: textSchema(1000).nullable(),
  addedAt: instantSchema,
});
export type CellarItem = z.infer<typeof cellarItemSchema>;

export const newCellarItemSchema = cellarItemSchema.pick({
  id: true,
  spiritId: true,
  list: true,
  bottleMl: true,
});
export type NewCellarItem = z.infer<typeof newCellarItemSchema>;

export const cellarChangesSchema = cellarItemSchema
  .pick({
    list: true,
    bottleMl: true,
    remainingMl: true,
    state: true,
    pourMl: true,
    price: true,
    purchaseDate: true,
    shelf: true,
    note: true,
  })
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    "There is nothing to change.",
  );
export type CellarChanges = z.infer<typeof cellarChangesSchema>;

export const editHeadersSchema = z.object({
  "idempotency-key": idSchema
    .optional()
    .describe("An edit that comes again with the same key is applied once"),
});

export const newPourSchema = pourSchema
  .partial({ pouredAt: true })
  .extend({ cellarItemId: idSchema });
export type NewPour = z.infer<typeof newPourSchema>;

export const pourParamsSchema = z.object({ id: idSchema, pourId: idSchema });
