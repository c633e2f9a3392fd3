import { z } from "zod";

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
