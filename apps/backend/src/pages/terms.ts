import { html } from "hono/html";
import type { Operator } from "@/services";
import { mailLink, type Markup, page } from "./layout";

export function termsPage({ name, email }: Operator): Markup {
  return page(
    "Terms",
    html`<p>
        Copita is run by ${name}. By creating an account you accept these terms.
      </p>

      <h2>Who can join</h2>
      <p>
        You must be of legal drinking age in your country, and give your true
        birth date. An account is for one person.
      </p>

      <h2>Drink responsibly</h2>
      <p>
        Copita is about tasting and collecting. Nothing in it rewards drinking,
        and nothing in it is health advice. Never drink and drive.
      </p>

      <h2>What you post</h2>
      <ul>
        <li>
          Your reviews and photos stay yours. You allow us to show them to other
          members, and to count them in ratings and aroma profiles.
        </li>
        <li>
          The facts in a bottle or barcode that you suggest may become part of
          the catalog.
        </li>
        <li>
          Post only what is yours to share. Abuse, harassment, hate, sexual
          content, spam, offers to sell alcohol and anything that encourages
          dangerous drinking are not tolerated.
        </li>
        <li>
          You can report a review, and report or block a member. Three reports
          hide a review until a moderator decides. Moderators may remove reviews
          and suspend accounts.
        </li>
      </ul>

      <h2>Gifts, codes and LXR</h2>
      <p>
        A gift is a record between two members: Copita sells and ships nothing.
        An offer lasts until its code expires. LXR, levels and badges have no
        money value.
      </p>

      <h2>The catalog</h2>
      <p>
        Bottle facts come from public product lists and from members, and a scan
        can be wrong. Trust the label for strength and ingredients. Copita is
        provided as it is, as far as the law allows.
      </p>

      <h2>Leaving</h2>
      <p>
        You can <a href="/delete-account">delete your account</a> at any time.
        For questions, or to appeal a decision, write to ${mailLink(email)}.
      </p>`,
  );
}
