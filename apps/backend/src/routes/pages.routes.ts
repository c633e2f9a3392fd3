import { accountDeletionSchema } from "@copita/validators/account";
import { codeRequestSchema, signInCodeSchema } from "@copita/validators/auth";
import type { Context } from "hono";
import { z } from "zod";
import { deleteAccountWithCode } from "@/controllers/accounts/deletion.controller";
import { sendSignInCode } from "@/controllers/accounts/sign-in-codes.controller";
import { Refusal } from "@/errors";
import { contactPage } from "@/pages/contact";
import {
  accountDeletedPage,
  askForAddressPage,
  askForCodePage,
} from "@/pages/delete-account";
import { STYLESHEET } from "@/pages/layout";
import { privacyPage } from "@/pages/privacy";
import { termsPage } from "@/pages/terms";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const confirmationSchema = z.object({
  ...codeRequestSchema.shape,
  ...accountDeletionSchema.shape,
  code: signInCodeSchema,
});

/** Pages for people in a browser, so they are not in the OpenAPI document. */
export function pagesRoutes(services: Services): Router {
  const router = createRouter();

  router.get("/terms", (c) => c.html(termsPage(services.operator)));
  router.get("/privacy", (c) => c.html(privacyPage(services.operator)));
  router.get("/contact", (c) => c.html(contactPage(services.operator)));
  router.get("/delete-account", (c) => c.html(askForAddressPage("")));
  router.get("/pages.css", (c) =>
    c.body(STYLESHEET, 200, { "Content-Type": "text/css" }),
  );

  router.post("/delete-account", async (c) => {
    const form = await formOf(c);
    try {
      const { email } = codeRequestSchema.parse(form);
      await sendSignInCode(services, email, c.get("networkAddress"));
      return c.html(askForCodePage({ email, deleteReviews: false }));
    } catch (error) {
      const { message, status } = toRefusal(error);
      return c.html(askForAddressPage(form.email ?? "", message), status);
    }
  });

  router.post("/delete-account/confirm", async (c) => {
    const form = await formOf(c);
    try {
      await deleteAccountWithCode(
        services,
        confirmationSchema.parse(form),
        c.get("networkAddress"),
      );
      return c.html(accountDeletedPage());
    } catch (error) {
      const { message, status } = toRefusal(error);
      const typed = {
        email: form.email ?? "",
        deleteReviews: "deleteReviews" in form,
      };
      return c.html(askForCodePage({ ...typed, problem: message }), status);
    }
  });

  return router;
}

async function formOf(c: Context): Promise<Record<string, string>> {
  return Object.fromEntries(new URLSearchParams(await c.req.text()));
}

/** What a form shows under its field. Any other error is ours, and is thrown on. */
function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof z.ZodError) {
    return new Refusal(
      400,
      "invalid_input",
      error.issues.map(({ message }) => message).join(" "),
    );
  }
  throw error;
}
