import type { Page } from "playwright-core";
import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk(tour: Tour): Promise<void> {
  await tour.signIn(MEMBER_LOGIN);
  await readSpiritPage(tour);
  await writeReview(tour);
  await visitProfile(tour);
}

async function readSpiritPage({ page, tap, shoot }: Tour): Promise<void> {
  await tap(/Lagavulin 16 Year Old/);
  await page.getByText("as you like it").waitFor();
  await shoot("spirit");
  await scrollTo(page, "Details");
  await shoot("spirit-details");
  await scrollTo(page, "Similar bottles");
  await shoot("spirit-similar");

  await tap("See all reviews");
  await shoot("spirit-reviews");
  await tap("Report this review");
  await shoot("review-report");
  await page.getByRole("button", { name: "Close" }).press("Enter");
  await tap(/^Kenji /);
  await page.getByText("Give a gift").waitFor();
  await shoot("member");
  await tap("Back");
  await tap("Back");
}

async function writeReview({ page, tap, shoot }: Tour): Promise<void> {
  await tap("Review");
  await page
    .getByRole("slider", { name: "Rating" })
    .dblclick({ position: { x: 216, y: 24 }, delay: 100 });
  await page
    .getByRole("textbox", { name: "Nose" })
    .fill("Smoked tea, sea air and figs.");
  await shoot("review-editor");

  const chooser = page.waitForEvent("filechooser");
  await tap("Add a photo");
  await (await chooser).setFiles("apps/mobile/assets/icon.png");
  await tap("Peaty", "slider");
  await scrollTo(page, "Aromas");
  await shoot("review-editor-aromas");

  await tap("Post");
  await page.getByText("+30 LXR").waitFor();
  await scrollTo(page, "Reviews");
  await shoot("review-posted");

  await tap(/^Edit your review/);
  await tap("Delete review");
  await shoot("review-delete");
  await tap("Delete");
}

async function visitProfile({ page, tap, shoot }: Tour): Promise<void> {
  await tap("Profile", "tab");
  await shoot("profile");
  await scrollTo(page, "Badges");
  await shoot("profile-badges");

  const screens = {
    badges: "See all badges",
    lxr: /LXR to level/,
    "my-reviews": "My reviews",
    "my-taste": /^My taste/,
  };
  for (const [name, button] of Object.entries(screens)) {
    await tap(button);
    await shoot(name);
    await tap("Back");
  }

  await tap("Settings");
  await shoot("settings");
  await scrollTo(page, "Account");
  await shoot("settings-account");
  await tap(/^Display name/);
  await shoot("settings-name");
}

function scrollTo(page: Page, name: string): Promise<void> {
  return page
    .getByRole("heading", { name, exact: true })
    .last()
    .evaluate((heading) => heading.scrollIntoView());
}
