import {
  cellarItemSchema,
  newPourSchema,
  pourParamsSchema,
} from "@copita/validators/cellar";
import { createRoute } from "@hono/zod-openapi";
import { logPour, undoPour } from "@/controllers/cellar/pours.controller";
import { answers, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const log = createRoute({
  method: "post",
  path: "/cellar/pours",
  summary: "Log a pour, which counts once however often it is sent",
  request: { body: sends(newPourSchema) },
  responses: answers(cellarItemSchema),
});

const undo = createRoute({
  method: "delete",
  path: "/cellar/{id}/pours/{pourId}",
  summary: "Undo a pour",
  request: { params: pourParamsSchema },
  responses: answers(cellarItemSchema),
});

export function poursRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(log, async (c) =>
    c.json(
      await logPour(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(undo, async (c) => {
    const { id, pourId } = c.req.valid("param");
    return c.json(
      await undoPour(services, c.get("caller").id, id, pourId),
      200,
    );
  });

  return router;
}
