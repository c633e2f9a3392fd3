import type { Context, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { Refusal } from "@/errors";
import { loggableStack } from "@/logging";
import { isDatabaseOutage } from "@/schema/outage";
import type { RequestContext } from "./context";

export function replyWithRefusal(
  c: Context,
  { status, reason, message, retryAfterSeconds }: Refusal,
): Response {
  if (retryAfterSeconds) c.header("Retry-After", String(retryAfterSeconds));
  return c.json({ reason, message }, status);
}

export function errorReplies(logger: Logger): ErrorHandler<RequestContext> {
  return (error, c) => {
    if (error instanceof Refusal) return replyWithRefusal(c, error);
    if (error instanceof HTTPException) {
      return c.json(
        { reason: "unreadable_request", message: error.message },
        error.status,
      );
    }

    logger.error(
      { requestId: c.get("requestId"), stack: loggableStack(error) },
      "Request failed",
    );
    if (isDatabaseOutage(error)) {
      return replyWithRefusal(
        c,
        new Refusal(
          503,
          "unavailable",
          "Copita is briefly unavailable. Try again in a moment.",
          2,
        ),
      );
    }
    return c.json(
      {
        reason: "server_error",
        message: "Something went wrong on our side. Try again.",
      },
      500,
    );
  };
}
