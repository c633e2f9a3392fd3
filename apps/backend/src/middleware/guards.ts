import DataLoader from "dataloader";
import type { MiddlewareHandler } from "hono";
import { findCallers } from "@/controllers/accounts/sessions.controller";
import { Refusal } from "@/errors";
import type { Services } from "@/services";
import type { RequestContext } from "./context";
import { routePatternOf } from "./route-pattern";
import { sessionTokenOf } from "./session-token";

export function membersOnly(
  services: Services,
): MiddlewareHandler<RequestContext> {
  // Requests that arrive together share one query. Nothing is kept, so a sign-out holds at once.
  const callers = new DataLoader(
    (tokens: readonly string[]) => findCallers(services, tokens),
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (c, next) => {
    if (!routePatternOf(c)) return c.notFound();

    const token = sessionTokenOf(c);
    const caller = token && (await callers.load(token));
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
