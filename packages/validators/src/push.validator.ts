import { z } from "zod";
import { giftBoxSchema } from "./gift.validator";

/** The server sends this word at each interval, and the phone sends it back. */
export const HEARTBEAT = "heartbeat";
export const HEARTBEAT_INTERVAL_MS = 30_000;

const pushAlertSchema = z.object({
  title: z.string(),
  body: z.string(),
  box: giftBoxSchema.describe("The part of the Gift inbox that a tap opens"),
});
export type PushAlert = z.infer<typeof pushAlertSchema>;

/** Tells a phone to read its gifts again, and what to show if the member should hear of it. */
export const pushMessageSchema = z.object({
  alert: pushAlertSchema.nullable(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const SILENT_PUSH: PushMessage = { alert: null };
