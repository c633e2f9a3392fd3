import type { MiddlewareHandler } from "hono";
import { findCaller } from "@/controllers/sessions.controller";
import { Refusal } from "@/errors";
import type { Services } from "@/services";
import type { RequestContext } from "./context";
import { routePatternOf } from "./route-pattern";
import { sessionTokenOf } from "./session-token";

export function membersOnly(
  services: Services,
): MiddlewareHandler<RequestContext> {
  return async (c, next) => {
    if (!routePatternOf(c)) return c.notFound();

    const token = sessionTokenOf(c);
    const caller = token && (await findCaller(services, token));
    if (!caller) throw new Refusal(401, "signed_out", "Sign in to continue.");

    c.set("caller", caller);
    return next();
  };
}

export const moderatorsOnly: MiddlewareHandler<RequestContext> = (c, next) => {
  if (c.get("caller").role !== "moderator") {
    throw new Refusal(403, "moderators_only", "Only moderators can do that.");
  }
  return next();
};
