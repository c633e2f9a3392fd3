import { html } from "hono/html";
import type { Operator } from "@/services";
import { mailLink, type Markup, page } from "./layout";

export function contactPage({ name, email }: Operator): Markup {
  return page(
    "Contact",
    html`<p>
        Copita is run by ${name}. For help, a question about your data, or to
        appeal a moderator's decision, write to ${mailLink(email)}.
      </p>
      <p>
        A review or a member is quickest to report in the app, where moderators
        see it.
      </p>
      <p>We will never ask you for a sign-in code.</p>`,
  );
}
