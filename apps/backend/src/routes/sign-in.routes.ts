import {
  codeRequestSchema,
  drinkingAgesSchema,
  signInSchema,
  verifyRequestSchema,
} from "@copita/validators/auth";
import { createRoute } from "@hono/zod-openapi";
import { readDrinkingAges } from "@/controllers/accounts/drinking-ages.controller";
import { sendSignInCode } from "@/controllers/accounts/sign-in-codes.controller";
import { signIn } from "@/controllers/accounts/sign-in.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const drinkingAges = createRoute({
  method: "get",
  path: "/drinking-ages",
  summary: "The legal drinking ages, so that the age gate sends nothing",
  security: [],
  responses: answers(drinkingAgesSchema),
});

const requestCode = createRoute({
  method: "post",
  path: "/auth/code",
  summary: "Mail a one-time code",
  security: [],
  request: { body: sends(codeRequestSchema) },
  responses: answersNothing,
});

const verifyCode = createRoute({
  method: "post",
  path: "/auth/verify",
  summary:
    "Trade the code for a session, creating the account if the address is new",
  security: [],
  request: { body: sends(verifyRequestSchema) },
  responses: answers(signInSchema),
});

export function signInRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(drinkingAges, async (c) =>
    c.json(await readDrinkingAges(services.db), 200),
  );

  router.openapi(requestCode, async (c) => {
    await sendSignInCode(
      services,
      c.req.valid("json").email,
      c.get("networkAddress"),
    );
    return c.body(null, 204);
  });

  router.openapi(verifyCode, async (c) =>
    c.json(
      await signIn(services, c.req.valid("json"), c.get("networkAddress")),
      200,
    ),
  );

  return router;
}
