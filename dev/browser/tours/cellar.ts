import type { Page } from "playwright-core";
import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

const BOTTLE = "Lagavulin 16 Year Old";

export async function walk(tour: Tour): Promise<void> {
  await tour.signIn(MEMBER_LOGIN);
  await tour.tap(/^Cellar/, "tab");
  await walkLists(tour);
  await walkBottle(tour);
  await walkOffline(tour);
  await swipeSecondRow(tour.page);
  await tour.shoot("cellar-swipe");
}

async function walkLists({ page, tap, shoot }: Tour): Promise<void> {
  await page.getByText("Bottles", { exact: true }).waitFor();
  await shoot("cellar-collection");
  await tap("Sort and filter");
  await shoot("cellar-sort");
  await tap("Done");
  await tap("Cellar menu");
  await shoot("cellar-menu");
  await page.goto("/cellar");
  await tap("Wishlist", "tab");
  await shoot("cellar-wishlist");

  await tap("Open", "tab");
  await shoot("cellar-open");
}

// From the row's margin, because a browser takes a drag that stays on one button for a click.
async function swipeSecondRow(page: Page): Promise<void> {
  const pour = page.getByRole("button", { name: /^Log pour/ }).nth(1);
  await pour.hover();
  const box = await pour.boundingBox();
  if (!box) throw new Error("There is no second open bottle");

  await page.mouse.move(box.x + box.width + 8, box.y);
  await page.mouse.down();
  await page.mouse.move(0, box.y, { steps: 12 });
  await page.mouse.up();
}

async function walkBottle({ page, tap, shoot }: Tour): Promise<void> {
  await tap(new RegExp(`^${BOTTLE}`));
  await shoot("bottle");
  await page.getByText("Please drink responsibly.").scrollIntoViewIfNeeded();
  await shoot("bottle-history");
  await tap("Set level");
  await shoot("bottle-level");
  await tap("Save level");
  await tap("Edit details");
  await shoot("bottle-edit");
  await tap("Save");
  await tap("Back");
}

// The pour is discarded again, which leaves the demo cellar as it was.
async function walkOffline({ page, tap, shoot }: Tour): Promise<void> {
  await page.evaluate(() => dispatchEvent(new Event("offline")));
  await tap(`Log pour: ${BOTTLE}`);
  await shoot("cellar-pour");
  await tap("Log pour");
  await page.getByText(/waiting to sync/).waitFor();
  await shoot("cellar-offline");
  await tap(/waiting to sync/);
  await shoot("sync-waiting");
  await tap(/^Discard: Pour/);
  await tap("Discard");
  await tap("Back");
}
