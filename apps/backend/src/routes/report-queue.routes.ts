import { idParamsSchema } from "@copita/validators/fields";
import {
  memberRulingSchema,
  reportedCaseSchema,
  reviewRulingSchema,
} from "@copita/validators/moderation";
import { listOf } from "@copita/validators/page";
import { memberNameSchema } from "@copita/validators/user";
import { createRoute } from "@hono/zod-openapi";
import {
  listReportedCases,
  listSuspended,
} from "@/controllers/moderation/report-queue.controller";
import {
  ruleOnMember,
  ruleOnReview,
} from "@/controllers/moderation/report-rulings.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const queue = createRoute({
  method: "get",
  path: "/moderation/reports",
  summary: "Reported reviews and members, oldest first",
  responses: answers(listOf(reportedCaseSchema)),
});

const suspended = createRoute({
  method: "get",
  path: "/moderation/suspended",
  summary: "Suspended members",
  responses: answers(listOf(memberNameSchema)),
});

const reviewRuling = createRoute({
  method: "post",
  path: "/moderation/reviews/{id}/ruling",
  summary: "Decide on a review, closing its reports",
  request: { params: idParamsSchema, body: sends(reviewRulingSchema) },
  responses: answersNothing,
});

const memberRuling = createRoute({
  method: "post",
  path: "/moderation/members/{id}/ruling",
  summary: "Decide on a member, closing the reports about them",
  request: { params: idParamsSchema, body: sends(memberRulingSchema) },
  responses: answersNothing,
});

export function reportQueueRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(queue, async (c) =>
    c.json(await listReportedCases(services.db), 200),
  );

  router.openapi(suspended, async (c) =>
    c.json(await listSuspended(services.db), 200),
  );

  router.openapi(reviewRuling, async (c) => {
    await ruleOnReview(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json").ruling,
    );
    return c.body(null, 204);
  });

  router.openapi(memberRuling, async (c) => {
    await ruleOnMember(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json").ruling,
    );
    return c.body(null, 204);
  });

  return router;
}
