import type { MiddlewareHandler } from "hono";
import { matchedRoutes } from "hono/route";
import { findCaller } from "@/controllers/sessions.controller";
import { Refusal } from "@/errors";
import type { Services } from "@/services";
import type { RequestContext } from "./context";

export function membersOnly(
  services: Services,
): MiddlewareHandler<RequestContext> {
  return async (c, next) => {
    const isKnownPath = matchedRoutes(c).some(
      (route) => route.method !== "ALL",
    );
    if (!isKnownPath) return c.notFound();

    const token = c.req.header("authorization")?.match(/^Bearer (\S+)$/i)?.[1];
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
