import {
  accountDeletionSchema,
  dataExportSchema,
  departedUserSchema,
} from "@copita/validators/account";
import { createRoute } from "@hono/zod-openapi";
import { deleteAccount } from "@/controllers/accounts/deletion.controller";
import { exportMemberData } from "@/controllers/accounts/export.controller";
import { answers } from "@/openapi/describe";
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
  responses: answers(departedUserSchema),
});

export function accountRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(exportMe, async (c) =>
    c.json(await exportMemberData(services, c.get("caller").id), 200),
  );

  router.openapi(deleteMe, async (c) =>
    c.json(
      await deleteAccount(services, c.get("caller").id, c.req.valid("query")),
      200,
    ),
  );

  return router;
}
