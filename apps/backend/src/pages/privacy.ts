import { html } from "hono/html";
import type { Operator } from "@/services";
import { mailLink, type Markup, page } from "./layout";

export function privacyPage({ name, email }: Operator): Markup {
  return page(
    "Privacy",
    html`<p>
        ${name} is responsible for your data in Copita, and uses it only to run
        the app. There are no adverts and no analytics, and nothing is sold.
        Data is encrypted on its way to and from your phone.
      </p>

      <h2>What we hold</h2>
      <ul>
        <li>
          Your e-mail address, to sign you in, and your birth date and country,
          to check your age. If you do not pass the age check, we keep neither.
        </li>
        <li>
          Your display name, taste, scans, reviews, cellar, pours, pantry,
          gifts, codes, suggestions, reports, blocks, LXR and badges.
        </li>
        <li>
          Photos that you upload, without their metadata. Labels are read on our
          own server. A scan photo is erased within a day, unless you attach it
          to a suggestion.
        </li>
        <li>
          Where you scanned or reviewed a bottle, to about a kilometre, only
          while "Count my activity nearby" is on. It is erased after 30 days.
          Opening Nearby sends a position too, which is not kept with your
          account.
        </li>
        <li>
          Scrambled forms of your e-mail and network addresses, for at most a
          few hours, to limit sign-in attempts. Our logs hold no addresses,
          codes or positions.
        </li>
      </ul>

      <h2>What other members see</h2>
      <ul>
        <li>
          Your display name and its tag, your level and badges, and your reviews
          with their photos.
        </li>
        <li>A gift and its message, if you send it to them.</li>
        <li>
          If you share your taste: how well bottles match it, and gift ideas,
          which leave out bottles that you own. They are not shown your taste
          settings.
        </li>
        <li>
          Nearby shows counts and never names. A marker needs three members, so
          that no one's home shows.
        </li>
      </ul>
      <p>
        Members never see your e-mail address, birth date or cellar. Moderators
        also see your suggestions and reports.
      </p>

      <h2>Who else is involved</h2>
      <p>
        Our mail server delivers your sign-in codes. Google Maps draws the
        Nearby map, so Google learns your network address and the area shown,
        under
        <a href="https://policies.google.com/privacy">its privacy policy</a>.
      </p>

      <h2>Your choices</h2>
      <p>
        In Profile › Settings you can export your data, stop sharing your taste
        or position, and delete your account. You can also
        <a href="/delete-account">delete it here</a>, where we say what is
        erased and what stays.
      </p>
      <p>
        For anything else, write to ${mailLink(email)}. You may also complain to
        your data protection authority.
      </p>`,
  );
}
