import { upgradeWebSocket } from "@hono/node-server";
import { type Relay, relayPushes } from "@/controllers/gifts/push.controller";
import { sessionTokenOf } from "@/middleware/session-token";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

export function pushRoutes(services: Services): Router {
  const router = createRouter();

  router.get(
    "/push",
    upgradeWebSocket((c) => {
      const session = {
        userId: c.get("caller").id,
        token: sessionTokenOf(c) ?? "",
      };
      let relay: Relay | undefined;
      return {
        onOpen: (_, socket) => (relay = relayPushes(services, session, socket)),
        onMessage: () => relay?.noteHeartbeat(),
        onClose: () => relay?.stop(),
      };
    }),
  );

  return router;
}
