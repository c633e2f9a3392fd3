import { z } from "zod";
import {
  daySchema,
  idSchema,
  instantSchema,
  textSchema,
} from "./fields.validator";
import { spiritSummarySchema } from "./spirit.validator";

export const cellarItemSchema = z.object({
  id: idSchema,
  userId: idSchema,
  spiritId: idSchema,
  spirit: spiritSummarySchema,
  list: z.enum(["collection", "wishlist"]),
  bottleMl: z.int(),
  remainingMl: z.int(),
  state: z.enum(["sealed", "open", "finished"]),
  pourMl: z.int(),
  source: z.enum(["self", "gift"]),
  giftId: idSchema.nullable(),
  price: z.number().nullable(),
  purchaseDate: daySchema.nullable(),
  shelf: textSchema(80).nullable(),
  note: textSchema(1000).nullable(),
  addedAt: instantSchema,
});
export type CellarItem = z.infer<typeof cellarItemSchema>;
