import { idParamsSchema } from "@copita/validators/fields";
import {
  giftIdeasSchema,
  giftPickSchema,
  memberQuerySchema,
  pickParamsSchema,
  pickQuerySchema,
  recipientSchema,
  scoresBySpiritSchema,
} from "@copita/validators/gift";
import { listOf, pageOf } from "@copita/validators/page";
import { memberNameSchema } from "@copita/validators/user";
import { createRoute } from "@hono/zod-openapi";
import type { Context } from "hono";
import {
  listIdeas,
  readPick,
  scoreCellar,
  searchPicks,
} from "@/controllers/gifts/gift-picks.controller";
import {
  describeRecipient,
  type Parties,
  searchRecipients,
} from "@/controllers/gifts/gift-recipients.controller";
import type { RequestContext } from "@/middleware/context";
import { answers } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const search = createRoute({
  method: "get",
  path: "/gifts/recipients",
  summary: "Find a member by display name, with or without their tag",
  request: { query: memberQuerySchema },
  responses: answers(listOf(memberNameSchema)),
});

const recipient = createRoute({
  method: "get",
  path: "/gifts/recipients/{id}",
  summary: "A member's name, and whether they share their taste",
  request: { params: idParamsSchema },
  responses: answers(recipientSchema),
});

const ideas = createRoute({
  method: "get",
  path: "/gifts/recipients/{id}/ideas",
  summary: "The spirits that suit a member best, if they share their taste",
  request: { params: idParamsSchema },
  responses: answers(giftIdeasSchema),
});

const cellarScores = createRoute({
  method: "get",
  path: "/gifts/recipients/{id}/cellar-scores",
  summary: "A member's scores for the spirits in the giver's cellar",
  request: { params: idParamsSchema },
  responses: answers(scoresBySpiritSchema),
});

const picks = createRoute({
  method: "get",
  path: "/gifts/recipients/{id}/spirits",
  summary: "Search the catalog, with a member's scores",
  request: { params: idParamsSchema, query: pickQuerySchema },
  responses: answers(pageOf(giftPickSchema)),
});

const pick = createRoute({
  method: "get",
  path: "/gifts/recipients/{id}/spirits/{spiritId}",
  summary: "One spirit, with a member's score",
  request: { params: pickParamsSchema },
  responses: answers(giftPickSchema),
});

type RecipientRequest = Context<
  RequestContext,
  string,
  { out: { param: { id: string } } }
>;

function partiesOf(c: RecipientRequest): Parties {
  return { fromUserId: c.get("caller").id, toUserId: c.req.valid("param").id };
}

export function giftRecipientsRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(search, async (c) =>
    c.json(
      await searchRecipients(db, c.get("caller").id, c.req.valid("query").q),
      200,
    ),
  );

  router.openapi(recipient, async (c) =>
    c.json(await describeRecipient(db, partiesOf(c)), 200),
  );

  router.openapi(ideas, async (c) =>
    c.json(await listIdeas(db, partiesOf(c)), 200),
  );

  router.openapi(cellarScores, async (c) =>
    c.json(await scoreCellar(db, partiesOf(c)), 200),
  );

  router.openapi(picks, async (c) =>
    c.json(await searchPicks(db, partiesOf(c), c.req.valid("query")), 200),
  );

  router.openapi(pick, async (c) =>
    c.json(
      await readPick(db, partiesOf(c), c.req.valid("param").spiritId),
      200,
    ),
  );

  return router;
}
