import { idParamsSchema } from "@copita/validators/fields";
import { listOf } from "@copita/validators/page";
import { reportSchema } from "@copita/validators/report";
import { memberNameSchema } from "@copita/validators/user";
import { createRoute } from "@hono/zod-openapi";
import {
  blockMember,
  listBlocked,
  reportMember,
  unblockMember,
} from "@/controllers/members/safety.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const blocked = createRoute({
  method: "get",
  path: "/blocks",
  summary: "The members whom the member has blocked",
  responses: answers(listOf(memberNameSchema)),
});

const block = createRoute({
  method: "put",
  path: "/blocks/{id}",
  summary: "Block a member, which also cancels pending gifts between the two",
  request: { params: idParamsSchema },
  responses: answersNothing,
});

const unblock = createRoute({
  method: "delete",
  path: "/blocks/{id}",
  summary: "Lift a block",
  request: { params: idParamsSchema },
  responses: answersNothing,
});

const report = createRoute({
  method: "post",
  path: "/members/{id}/reports",
  summary: "Report a member to the moderators",
  request: { params: idParamsSchema, body: sends(reportSchema) },
  responses: answersNothing,
});

export function safetyRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(blocked, async (c) =>
    c.json(await listBlocked(services.db, c.get("caller").id), 200),
  );

  router.openapi(block, async (c) => {
    await blockMember(services, c.get("caller").id, c.req.valid("param").id);
    return c.body(null, 204);
  });

  router.openapi(unblock, async (c) => {
    await unblockMember(
      services.db,
      c.get("caller").id,
      c.req.valid("param").id,
    );
    return c.body(null, 204);
  });

  router.openapi(report, async (c) => {
    await reportMember(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json").reason,
    );
    return c.body(null, 204);
  });

  return router;
}
