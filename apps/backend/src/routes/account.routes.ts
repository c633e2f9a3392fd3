import {
  accountDeletionSchema,
  dataExportSchema,
} from "@copita/validators/account";
import { createRoute } from "@hono/zod-openapi";
import { deleteAccount } from "@/controllers/deletion.controller";
import { exportMemberData } from "@/controllers/export.controller";
import { answers, answersNothing } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const exportMe = createRoute({
  method: "get",
  path: "/me/export",
  summary: "Everything held about the member",
  responses: answers(dataExportSchema),
});

const deleteMe = createRoute({
  method: "delete",
  path: "/me",
  summary: "Close the account at once, and have it erased",
  request: { query: accountDeletionSchema },
  responses: answersNothing,
});

export function accountRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(exportMe, async (c) =>
    c.json(await exportMemberData(services, c.get("caller").id), 200),
  );

  router.openapi(deleteMe, async (c) => {
    await deleteAccount(services, c.get("caller").id, c.req.valid("query"));
    return c.body(null, 204);
  });

  return router;
}
