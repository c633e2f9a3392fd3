import { idParamsSchema } from "@copita/validators/fields";
import {
  giftCountSchema,
  giftQuerySchema,
  giftSchema,
  giftsByGiverSchema,
  newGiftSchema,
} from "@copita/validators/gift";
import { listOf, pageOf } from "@copita/validators/page";
import { createRoute } from "@hono/zod-openapi";
import { settleGift } from "@/controllers/gifts/gift-answers.controller";
import {
  countWaitingGifts,
  listGifts,
  listReceivedGifts,
} from "@/controllers/gifts/gift-lists.controller";
import { sendGift } from "@/controllers/gifts/gift-sending.controller";
import { answers, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const send = createRoute({
  method: "post",
  path: "/gifts",
  summary: "Offer a bottle to another member",
  request: { body: sends(newGiftSchema) },
  responses: answers(giftSchema),
});

const list = createRoute({
  method: "get",
  path: "/gifts",
  summary:
    "The gifts that wait for the member's answer, or those that they sent",
  request: { query: giftQuerySchema },
  responses: answers(pageOf(giftSchema)),
});

const waitingCount = createRoute({
  method: "get",
  path: "/gifts/waiting-count",
  summary: "How many gifts wait for the member's answer",
  responses: answers(giftCountSchema),
});

const received = createRoute({
  method: "get",
  path: "/gifts/received",
  summary: "The gifts that the member accepted, grouped by giver",
  responses: answers(listOf(giftsByGiverSchema)),
});

const ANSWERS = [
  {
    verb: "accept",
    outcome: "accepted",
    summary: "Take a gift into the collection",
  },
  { verb: "decline", outcome: "declined", summary: "Turn a gift down" },
  { verb: "cancel", outcome: "cancelled", summary: "Take back a pending gift" },
] as const;

export function giftsRoutes(services: Services): Router {
  const { db } = services;
  const router = createRouter();

  router.openapi(send, async (c) =>
    c.json(
      await sendGift(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(list, async (c) =>
    c.json(await listGifts(db, c.get("caller").id, c.req.valid("query")), 200),
  );

  router.openapi(waitingCount, async (c) =>
    c.json(await countWaitingGifts(db, c.get("caller").id), 200),
  );

  router.openapi(received, async (c) =>
    c.json(await listReceivedGifts(db, c.get("caller").id), 200),
  );

  for (const { verb, outcome, summary } of ANSWERS) {
    const settle = createRoute({
      method: "post",
      path: `/gifts/{id}/${verb}`,
      summary,
      request: { params: idParamsSchema },
      responses: answers(giftSchema),
    });
    router.openapi(settle, async (c) => {
      const answer = { giftId: c.req.valid("param").id, outcome };
      return c.json(
        await settleGift(services, c.get("caller").id, answer),
        200,
      );
    });
  }

  return router;
}
