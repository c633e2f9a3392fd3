import {
  cellarImportSchema,
  spreadsheetPreviewSchema,
  newImportSchema,
  readingOptionsSchema,
  undoneImportSchema,
} from "@copita/validators/cellar-import";
import { idParamsSchema } from "@copita/validators/fields";
import { listOf } from "@copita/validators/page";
import { createRoute, z } from "@hono/zod-openapi";
import { compress } from "hono/compress";
import { previewSpreadsheet } from "@/controllers/cellar/import-preview.controller";
import {
  confirmImport,
  listImports,
  undoImport,
} from "@/controllers/cellar/imports.controller";
import { answers, sends, sendsForm } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const preview = createRoute({
  method: "post",
  path: "/cellar/import/preview",
  summary: "Read a CSV, TSV or xlsx file and match its rows, saving nothing",
  middleware: compress(),
  request: {
    body: sendsForm(
      readingOptionsSchema.extend({
        file: z
          .file("Attach a spreadsheet.")
          .openapi({ type: "string", format: "binary" }),
      }),
    ),
  },
  responses: answers(spreadsheetPreviewSchema),
});

const confirm = createRoute({
  method: "post",
  path: "/cellar/import",
  summary: "Add the previewed rows to the cellar, all or none",
  request: { body: sends(newImportSchema) },
  responses: answers(cellarImportSchema),
});

const list = createRoute({
  method: "get",
  path: "/cellar/imports",
  summary: "The member's latest imports that can be undone",
  responses: answers(listOf(cellarImportSchema)),
});

const undo = createRoute({
  method: "delete",
  path: "/cellar/imports/{id}",
  summary: "Take back an import's bottles, but for those used since",
  request: { params: idParamsSchema },
  responses: answers(undoneImportSchema),
});

export function cellarImportRoutes(services: Services): Router {
  const { db } = services;
  const router = createRouter();

  router.openapi(preview, async (c) =>
    c.json(
      await previewSpreadsheet(
        services,
        c.get("caller").id,
        c.req.valid("form"),
      ),
      200,
    ),
  );

  router.openapi(confirm, async (c) =>
    c.json(
      await confirmImport(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(list, async (c) =>
    c.json(await listImports(db, c.get("caller").id), 200),
  );

  router.openapi(undo, async (c) =>
    c.json(
      await undoImport(db, c.get("caller").id, c.req.valid("param").id),
      200,
    ),
  );

  return router;
}
