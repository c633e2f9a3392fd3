import { nearbyQuerySchema, nearbySchema } from "@copita/validators/nearby";
import { createRoute } from "@hono/zod-openapi";
import { createNearbyFinder } from "@/controllers/nearby/nearby.controller";
import { erasePositions } from "@/controllers/nearby/sightings.controller";
import { answers, answersNothing } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const nearby = createRoute({
  method: "get",
  path: "/nearby",
  summary: "The spirits that are popular around a place, and where",
  request: { query: nearbyQuerySchema },
  responses: answers(nearbySchema),
});

const erase = createRoute({
  method: "delete",
  path: "/me/positions",
  summary: "Erase where the member scanned and reviewed",
  responses: answersNothing,
});

export function nearbyRoutes(services: Services): Router {
  const router = createRouter();
  const findNearby = createNearbyFinder(services);

  router.openapi(nearby, async (c) =>
    c.json(await findNearby(c.req.valid("query")), 200),
  );

  router.openapi(erase, async (c) => {
    await erasePositions(services.db, c.get("caller").id);
    return c.body(null, 204);
  });

  return router;
}
