import {
  cellarChangesSchema,
  cellarItemSchema,
  editHeadersSchema,
  newCellarItemSchema,
} from "@copita/validators/cellar";
import { idParamsSchema } from "@copita/validators/fields";
import { listOf } from "@copita/validators/page";
import { createRoute } from "@hono/zod-openapi";
import { compress } from "hono/compress";
import { readItems } from "@/controllers/cellar/cellar-items";
import {
  addItem,
  deleteItem,
  editItem,
} from "@/controllers/cellar/cellar.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { poursRoutes } from "./pours.routes";
import { createRouter, type Router } from "./router";

const list = createRoute({
  method: "get",
  path: "/cellar",
  summary: "The member's whole collection and wishlist",
  // A large cellar is megabytes of JSON, and phones read it on each return to the app.
  middleware: compress(),
  responses: answers(listOf(cellarItemSchema)),
});

const add = createRoute({
  method: "post",
  path: "/cellar",
  summary: "Add a bottle to the collection or the wishlist",
  request: { body: sends(newCellarItemSchema) },
  responses: answers(cellarItemSchema),
});

const edit = createRoute({
  method: "patch",
  path: "/cellar/{id}",
  summary: "Change the given fields of a bottle",
  request: {
    params: idParamsSchema,
    headers: editHeadersSchema,
    body: sends(cellarChangesSchema),
  },
  responses: answers(cellarItemSchema),
});

const remove = createRoute({
  method: "delete",
  path: "/cellar/{id}",
  summary: "Delete a bottle with its pours",
  request: { params: idParamsSchema },
  responses: answersNothing,
});

export function cellarRoutes(services: Services): Router {
  const { db } = services;
  const router = createRouter();
  router.route("/", poursRoutes(services));

  router.openapi(list, async (c) =>
    c.json({ items: await readItems(db, c.get("caller").id) }, 200),
  );

  router.openapi(add, async (c) =>
    c.json(await addItem(db, c.get("caller").id, c.req.valid("json")), 200),
  );

  router.openapi(edit, async (c) => {
    const item = await editItem(db, c.get("caller").id, {
      itemId: c.req.valid("param").id,
      changes: c.req.valid("json"),
      writeId: c.req.valid("header")["idempotency-key"],
    });
    return c.json(item, 200);
  });

  router.openapi(remove, async (c) => {
    await deleteItem(db, c.get("caller").id, c.req.valid("param").id);
    return c.body(null, 204);
  });

  return router;
}
