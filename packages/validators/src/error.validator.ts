import { z } from "zod";

export const errorReplySchema = z.object({
  reason: z.string().describe("A stable word for programs"),
  message: z.string().describe("A sentence that the app shows"),
});
