import { html } from "hono/html";
import { type Markup, page } from "./layout";

const TITLE = "Delete your account";

interface DeletionForm {
  email: string;
  deleteReviews: boolean;
  problem?: string;
}

export function askForAddressPage(email: string, problem?: string): Markup {
  return page(
    TITLE,
    html`<ul>
        <li>
          At once, you are signed out everywhere, your profile is hidden and
          your pending gifts are cancelled.
        </li>
        <li>
          Within 30 days, and usually within the hour, your details, cellar,
          scans, photos and gift messages are erased.
        </li>
        <li>
          Your reviews stay, by "Former member", unless you delete them too.
          Bottles that you gave or added to the catalog stay, without your name.
        </li>
      </ul>
      <p>
        This cannot be undone. To keep a copy, first export your data in the
        app, under Profile › Settings.
      </p>
      <form method="post" action="/delete-account">
        <label>
          E-mail
          <input
            class="field"
            name="email"
            type="email"
            autocomplete="email"
            value="${email}"
            required
          />
        </label>
        ${alertOf(problem)}
        <button>Send me a code</button>
      </form>`,
  );
}

export function askForCodePage({
  email,
  deleteReviews,
  problem,
}: DeletionForm): Markup {
  return page(
    TITLE,
    html`<p>We sent a six-digit code to ${email}.</p>
      <form method="post" action="/delete-account/confirm">
        <input name="email" type="hidden" value="${email}" />
        <label>
          Code
          <input
            class="field"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            required
          />
        </label>
        ${alertOf(problem)}
        <label>
          <input
            name="deleteReviews"
            type="checkbox"
            ${deleteReviews && "checked"}
          />
          Also delete my reviews
        </label>
        <button>Delete my account</button>
      </form>
      <p><a href="/delete-account">Ask for a new code</a></p>`,
  );
}

export function accountDeletedPage(): Markup {
  return page(
    "Your account is deleted",
    html`<p>
      You are signed out everywhere, and your data is being erased. Thank you
      for having been a member.
    </p>`,
  );
}

function alertOf(problem: string | undefined): Markup | null {
  return problem ? html`<p role="alert">${problem}</p>` : null;
}
