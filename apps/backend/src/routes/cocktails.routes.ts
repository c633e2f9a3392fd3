import {
  cocktailSchema,
  pantryChangeSchema,
} from "@copita/validators/cocktail";
import { listOf } from "@copita/validators/page";
import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import {
  changePantry,
  listCocktails,
  listPantry,
} from "@/controllers/cocktails/cocktails.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const cocktails = createRoute({
  method: "get",
  path: "/cocktails",
  summary: "Every recipe",
  responses: answers(listOf(cocktailSchema)),
});

const pantry = createRoute({
  method: "get",
  path: "/pantry",
  summary: "The ingredients that the member has besides their cellar",
  responses: answers(listOf(z.string())),
});

const change = createRoute({
  method: "patch",
  path: "/pantry",
  summary: "Add an ingredient to the pantry, or take it out",
  request: { body: sends(pantryChangeSchema) },
  responses: answersNothing,
});

export function cocktailsRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(cocktails, async (c) => c.json(await listCocktails(db), 200));

  router.openapi(pantry, async (c) =>
    c.json(await listPantry(db, c.get("caller").id), 200),
  );

  router.openapi(change, async (c) => {
    await changePantry(db, c.get("caller").id, c.req.valid("json"));
    return c.body(null, 204);
  });

  return router;
}
