import { idParamsSchema } from "@copita/validators/fields";
import {
  mergeSchema,
  queuedSuggestionSchema,
  spiritFixSchema,
  suggestionRulingSchema,
} from "@copita/validators/moderation";
import { listOf } from "@copita/validators/page";
import { createRoute } from "@hono/zod-openapi";
import { fixSpirit } from "@/controllers/moderation/catalog-fixes.controller";
import { mergeSpirits } from "@/controllers/moderation/merging.controller";
import {
  listQueuedSuggestions,
  ruleOnSuggestion,
} from "@/controllers/moderation/suggestion-queue.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const queue = createRoute({
  method: "get",
  path: "/moderation/suggestions",
  summary: "Suggested spirits and barcodes, oldest first",
  responses: answers(listOf(queuedSuggestionSchema)),
});

const ruling = createRoute({
  method: "post",
  path: "/moderation/suggestions/{id}/ruling",
  summary: "Approve a suggestion, mark it as a twin or reject it",
  request: { params: idParamsSchema, body: sends(suggestionRulingSchema) },
  responses: answersNothing,
});

const fix = createRoute({
  method: "patch",
  path: "/moderation/spirits/{id}",
  summary: "Correct a catalog entry, in a way that later imports keep",
  request: { params: idParamsSchema, body: sends(spiritFixSchema) },
  responses: answersNothing,
});

const merge = createRoute({
  method: "post",
  path: "/moderation/spirits/{id}/merge",
  summary: "Merge a spirit into its twin",
  request: { params: idParamsSchema, body: sends(mergeSchema) },
  responses: answersNothing,
});

export function catalogCareRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(queue, async (c) =>
    c.json(await listQueuedSuggestions(services), 200),
  );

  router.openapi(ruling, async (c) => {
    await ruleOnSuggestion(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json"),
    );
    return c.body(null, 204);
  });

  router.openapi(fix, async (c) => {
    await fixSpirit(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json"),
    );
    return c.body(null, 204);
  });

  router.openapi(merge, async (c) => {
    await mergeSpirits(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json").survivorId,
    );
    return c.body(null, 204);
  });

  return router;
}
