import { idParamsSchema } from "@copita/validators/fields";
import { memberCardSchema } from "@copita/validators/member";
import { pageOf, pageQuerySchema } from "@copita/validators/page";
import { memberReviewSchema } from "@copita/validators/review";
import { createRoute } from "@hono/zod-openapi";
import { readMemberCard } from "@/controllers/members/member-cards.controller";
import { listMemberReviews } from "@/controllers/reviews/review-lists.controller";
import { answers } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const card = createRoute({
  method: "get",
  path: "/members/{id}",
  summary: "Another member's name, level and badges",
  request: { params: idParamsSchema },
  responses: answers(memberCardSchema),
});

const reviews = createRoute({
  method: "get",
  path: "/members/{id}/reviews",
  summary: "Another member's reviews, newest first",
  request: { params: idParamsSchema, query: pageQuerySchema },
  responses: answers(pageOf(memberReviewSchema)),
});

export function membersRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(card, async (c) =>
    c.json(
      await readMemberCard(db, c.get("caller").id, c.req.valid("param").id),
      200,
    ),
  );

  router.openapi(reviews, async (c) =>
    c.json(
      await listMemberReviews(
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
