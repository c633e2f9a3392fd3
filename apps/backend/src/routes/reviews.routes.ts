import { idParamsSchema } from "@copita/validators/fields";
import { listOf } from "@copita/validators/page";
import { reportSchema } from "@copita/validators/report";
import { ownReviewSchema, reviewPostSchema } from "@copita/validators/review";
import { createRoute } from "@hono/zod-openapi";
import { deleteReview } from "@/controllers/reviews/review-deletion.controller";
import { listOwnReviews } from "@/controllers/reviews/review-lists.controller";
import { reportReview } from "@/controllers/reviews/review-reports.controller";
import { postReview } from "@/controllers/reviews/reviews.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const post = createRoute({
  method: "post",
  path: "/reviews",
  summary: "Review a spirit, or replace the member's review of it",
  request: { body: sends(reviewPostSchema) },
  responses: answers(ownReviewSchema),
});

// By spirit, because a review that was written offline has no id yet.
const remove = createRoute({
  method: "delete",
  path: "/spirits/{id}/review",
  summary: "Delete the member's review of a spirit",
  request: { params: idParamsSchema },
  responses: answersNothing,
});

const own = createRoute({
  method: "get",
  path: "/me/reviews",
  summary: "All of the member's reviews, hidden ones too",
  responses: answers(listOf(ownReviewSchema)),
});

const report = createRoute({
  method: "post",
  path: "/reviews/{id}/report",
  summary: "Report someone else's review",
  request: { params: idParamsSchema, body: sends(reportSchema) },
  responses: answersNothing,
});

export function reviewsRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(post, async (c) =>
    c.json(
      await postReview(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(remove, async (c) => {
    await deleteReview(services, c.get("caller").id, c.req.valid("param").id);
    return c.body(null, 204);
  });

  router.openapi(own, async (c) =>
    c.json(await listOwnReviews(services.db, c.get("caller").id), 200),
  );

  router.openapi(report, async (c) => {
    await reportReview(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json").reason,
    );
    return c.body(null, 204);
  });

  return router;
}
