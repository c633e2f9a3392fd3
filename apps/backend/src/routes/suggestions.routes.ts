import { listOf } from "@copita/validators/page";
import {
  spiritFactsSchema,
  spiritSummarySchema,
} from "@copita/validators/spirit";
import {
  barcodeSuggestionSchema,
  spiritSuggestionSchema,
  suggestionSchema,
} from "@copita/validators/suggestion";
import { createRoute } from "@hono/zod-openapi";
import {
  listLikelyTwins,
  listOwnSuggestions,
  suggestBarcode,
  suggestSpirit,
} from "@/controllers/scanning/suggestions.controller";
import { answers, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const newSpirit = createRoute({
  method: "post",
  path: "/suggestions/spirits",
  summary: "Suggest a spirit that the catalog lacks",
  request: { body: sends(spiritSuggestionSchema) },
  responses: answers(suggestionSchema),
});

const newBarcode = createRoute({
  method: "post",
  path: "/suggestions/barcodes",
  summary: "Suggest which spirit an unknown barcode belongs to",
  request: { body: sends(barcodeSuggestionSchema) },
  responses: answers(suggestionSchema),
});

const own = createRoute({
  method: "get",
  path: "/suggestions",
  summary: "The member's suggestions and what became of them",
  responses: answers(listOf(suggestionSchema)),
});

const twins = createRoute({
  method: "get",
  path: "/suggestions/twins",
  summary: "Catalog spirits that a name may already stand for",
  request: { query: spiritFactsSchema.pick({ name: true }) },
  responses: answers(listOf(spiritSummarySchema)),
});

export function suggestionsRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(newSpirit, async (c) =>
    c.json(
      await suggestSpirit(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(newBarcode, async (c) =>
    c.json(
      await suggestBarcode(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(own, async (c) =>
    c.json(await listOwnSuggestions(services.db, c.get("caller").id), 200),
  );

  router.openapi(twins, async (c) =>
    c.json(await listLikelyTwins(services, c.req.valid("query").name), 200),
  );

  return router;
}
