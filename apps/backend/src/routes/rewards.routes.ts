import { listOf, pageOf, pageQuerySchema } from "@copita/validators/page";
import { badgeProgressSchema, lxrEventSchema } from "@copita/validators/reward";
import { createRoute } from "@hono/zod-openapi";
import { listBadgeProgress } from "@/controllers/rewards/badges.controller";
import { listLxrEvents } from "@/controllers/rewards/lxr.controller";
import { answers } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const badges = createRoute({
  method: "get",
  path: "/me/badges",
  summary: "Every badge: those earned first, then the nearest to being earned",
  responses: answers(listOf(badgeProgressSchema)),
});

const ledger = createRoute({
  method: "get",
  path: "/me/lxr",
  summary: "What earned the member's LXR, newest first",
  request: { query: pageQuerySchema },
  responses: answers(pageOf(lxrEventSchema)),
});

export function rewardsRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(badges, async (c) =>
    c.json(await listBadgeProgress(db, c.get("caller").id), 200),
  );

  router.openapi(ledger, async (c) =>
    c.json(
      await listLxrEvents(db, c.get("caller").id, c.req.valid("query")),
      200,
    ),
  );

  return router;
}
