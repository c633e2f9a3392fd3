import { errorReplySchema } from "@copita/validators/error";
import { isAxiosError } from "axios";
import { z } from "zod";

const failureSchema = errorReplySchema.extend({
  /** Null when no reply came from our server. */
  status: z.number().nullable(),
  retryAfterSeconds: z.number().optional(),
});

/** Why a request did not succeed. Plain data, so that the store can hold it. */
export type Failure = z.infer<typeof failureSchema>;

export const NOT_FOUND = 404;

export const OFFLINE: Failure = {
  status: null,
  reason: "offline",
  message: "You're offline. Connect and try again.",
};

const UNREACHABLE: Failure = {
  status: null,
  reason: "unreachable",
  message: "We can't reach Copita. Check your connection and try again.",
};

const UNEXPECTED: Failure = {
  status: null,
  reason: "unexpected",
  message: "Something went wrong. Try again.",
};

/** Makes anything that was thrown fit to show. */
export function toFailure(error: unknown): Failure {
  if (!isAxiosError(error))
    return failureSchema.safeParse(error).data ?? UNEXPECTED;

  // A reply in any other shape came from something in between, such as a hotel's Wi-Fi portal.
  const reply = errorReplySchema.safeParse(error.response?.data).data;
  if (!error.response || !reply) return UNREACHABLE;

  const { status, headers } = error.response;
  return {
    ...reply,
    status,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  };
}
