import { idParamsSchema } from "@copita/validators/fields";
import { pageOf, pageQuerySchema } from "@copita/validators/page";
import { spiritReviewSchema } from "@copita/validators/review";
import { spiritPageSchema } from "@copita/validators/spirit-page";
import { createRoute } from "@hono/zod-openapi";
import { listSpiritReviews } from "@/controllers/reviews/review-lists.controller";
import { createSpiritPageReader } from "@/controllers/catalog/spirit-page.controller";
import { answers } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const page = createRoute({
  method: "get",
  path: "/spirits/{id}",
  summary: "A spirit, with its first page of reviews and similar bottles",
  request: { params: idParamsSchema },
  responses: answers(spiritPageSchema),
});

const reviews = createRoute({
  method: "get",
  path: "/spirits/{id}/reviews",
  summary: "A spirit's reviews, newest first",
  request: { params: idParamsSchema, query: pageQuerySchema },
  responses: answers(pageOf(spiritReviewSchema)),
});

export function spiritPageRoutes({ db }: Services): Router {
  const router = createRouter();
  const readSpiritPage = createSpiritPageReader(db);

  router.openapi(page, async (c) =>
    c.json(await readSpiritPage(c.get("caller"), c.req.valid("param").id), 200),
  );

  router.openapi(reviews, async (c) =>
    c.json(
      await listSpiritReviews(
        db,
        c.get("caller").id,
        c.req.valid("param").id,
        c.req.valid("query"),
      ),
      200,
    ),
  );

  return router;
}
