import {
  categorySchema,
  originSchema,
  spiritQuerySchema,
} from "@copita/validators/catalog";
import { listOf, pageOf } from "@copita/validators/page";
import { spiritSummarySchema } from "@copita/validators/spirit";
import { createRoute } from "@hono/zod-openapi";
import {
  createCategoryLister,
  listOrigins,
} from "@/controllers/catalog/categories.controller";
import { listSpirits } from "@/controllers/catalog/search.controller";
import { answers } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const spirits = createRoute({
  method: "get",
  path: "/spirits",
  summary: "Browse or search the catalog",
  request: { query: spiritQuerySchema },
  responses: answers(pageOf(spiritSummarySchema)),
});

const categories = createRoute({
  method: "get",
  path: "/categories",
  summary: "How many spirits each type holds",
  responses: answers(listOf(categorySchema)),
});

const origins = createRoute({
  method: "get",
  path: "/origins",
  summary: "The countries that spirits in the catalog come from",
  responses: answers(listOf(originSchema)),
});

export function catalogRoutes({ db }: Services): Router {
  const router = createRouter();
  const listCategories = createCategoryLister(db);

  router.openapi(spirits, async (c) =>
    c.json(
      await listSpirits(db, c.get("caller").id, c.req.valid("query")),
      200,
    ),
  );

  router.openapi(categories, async (c) => c.json(await listCategories(), 200));

  router.openapi(origins, async (c) => c.json(await listOrigins(db), 200));

  return router;
}
