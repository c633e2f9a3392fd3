import { userChangesSchema, userSchema } from "@copita/validators/user";
import { createRoute } from "@hono/zod-openapi";
import { endSession } from "@/controllers/accounts/sessions.controller";
import { changeUser, readUser } from "@/controllers/accounts/users.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const readMe = createRoute({
  method: "get",
  path: "/me",
  summary: "The signed-in member",
  responses: answers(userSchema),
});

const changeMe = createRoute({
  method: "patch",
  path: "/me",
  summary: "Change the display name, taste or taste sharing",
  request: { body: sends(userChangesSchema) },
  responses: answers(userSchema),
});

const signOut = createRoute({
  method: "delete",
  path: "/me/session",
  summary: "Sign out on this phone",
  responses: answersNothing,
});

export function meRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(readMe, async (c) =>
    c.json(await readUser(services.db, c.get("caller").id), 200),
  );

  router.openapi(changeMe, async (c) =>
    c.json(
      await changeUser(services.db, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(signOut, async (c) => {
    await endSession(services.db, c.get("caller"));
    return c.body(null, 204);
  });

  return router;
}
