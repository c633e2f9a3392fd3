import { createRoute, z } from "@hono/zod-openapi";
import { checkHealth } from "@/controllers/health.controller";
import { answers } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const health = createRoute({
  method: "get",
  path: "/health",
  summary: "200 while the server can serve everything, else 503",
  security: [],
  responses: answers(z.object({ healthy: z.boolean() })),
});

export function healthRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(health, async (c) => {
    await checkHealth(services);
    return c.json({ healthy: true }, 200);
  });

  return router;
}
