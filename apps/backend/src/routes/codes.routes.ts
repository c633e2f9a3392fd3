import {
  codeSchema,
  memberOffersSchema,
  newCodeSchema,
  offerSchema,
  typedCodeSchema,
} from "@copita/validators/code";
import { idParamsSchema } from "@copita/validators/fields";
import { pageOf, pageQuerySchema } from "@copita/validators/page";
import { createRoute } from "@hono/zod-openapi";
import {
  createCode,
  endCode,
  listCodes,
} from "@/controllers/codes/code-manager.controller";
import { listOffers, redeemCode } from "@/controllers/codes/codes.controller";
import { answers, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const redeem = createRoute({
  method: "post",
  path: "/codes/redeem",
  summary: "Start a code's offer, and add its trade show if it has one",
  request: { body: sends(typedCodeSchema) },
  responses: answers(offerSchema),
});

const offers = createRoute({
  method: "get",
  path: "/me/offers",
  summary: "The member's active offers and trade shows",
  responses: answers(memberOffersSchema),
});

const list = createRoute({
  method: "get",
  path: "/moderation/codes",
  summary: "Every code with its uses, newest first",
  request: { query: pageQuerySchema },
  responses: answers(pageOf(codeSchema)),
});

const create = createRoute({
  method: "post",
  path: "/moderation/codes",
  summary: "Create a code, and its trade show if that is new",
  request: { body: sends(newCodeSchema) },
  responses: answers(codeSchema),
});

const end = createRoute({
  method: "post",
  path: "/moderation/codes/{id}/end",
  summary: "End a code early",
  request: { params: idParamsSchema },
  responses: answers(codeSchema),
});

export function codesRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(redeem, async (c) => {
    const redeemer = {
      userId: c.get("caller").id,
      networkAddress: c.get("networkAddress"),
    };
    return c.json(
      await redeemCode(services, redeemer, c.req.valid("json").code),
      200,
    );
  });

  router.openapi(offers, async (c) =>
    c.json(await listOffers(services, c.get("caller").id), 200),
  );

  router.openapi(list, async (c) =>
    c.json(await listCodes(services, c.req.valid("query")), 200),
  );

  router.openapi(create, async (c) =>
    c.json(
      await createCode(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(end, async (c) =>
    c.json(
      await endCode(services, c.get("caller").id, c.req.valid("param").id),
      200,
    ),
  );

  return router;
}
