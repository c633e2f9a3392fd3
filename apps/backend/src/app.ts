import { notFound } from "@/errors";
import { limitBodies } from "@/middleware/body-limits";
import { errorReplies, replyWithRefusal } from "@/middleware/error-replies";
import { membersOnly, moderatorsOnly } from "@/middleware/guards";
import { noteNetworkAddress } from "@/middleware/network-address";
import { logRequests } from "@/middleware/request-log";
import { addSecurityHeaders } from "@/middleware/security-headers";
import { MEMBER_ROUTERS, PUBLIC_ROUTERS } from "@/routes";
import { createRouter, type Router } from "@/routes/router";
import type { Services } from "@/services";

export function buildApi(services: Services): Router {
  const api = createRouter();
  api.onError(errorReplies(services.logger));
  api.notFound((c) => replyWithRefusal(c, notFound("address")));
  api.use(logRequests(services.logger), addSecurityHeaders, limitBodies);
  api.use(noteNetworkAddress(services.proxyCount));

  api.openAPIRegistry.registerComponent("securitySchemes", "session", {
    type: "http",
    scheme: "bearer",
  });
  api.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Copita", version: "1.0.0" },
    security: [{ session: [] }],
  });
  for (const routes of PUBLIC_ROUTERS) api.route("/", routes(services));

  // Hono runs in order, so every route from here on is guarded.
  api.use(membersOnly(services));
  api.use("/moderation/*", moderatorsOnly);
  for (const routes of MEMBER_ROUTERS) api.route("/", routes(services));

  return api;
}
