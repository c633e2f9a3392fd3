import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk(tour: Tour): Promise<void> {
  await tour.signIn(MEMBER_LOGIN);
  await walkOffers(tour);
  await walkGiving(tour);
  await walkInbox(tour);
}

async function walkGiving({ page, tap, shoot }: Tour): Promise<void> {
  await tap(/^Cellar/, "tab");
  await tap(/^Gifts I received/, "tab");
  await page.getByText("From Isla").waitFor();
  await shoot("gifts-received");

  await tap(/Give a gift/);
  await page.getByRole("heading", { name: "Recent" }).waitFor();
  await shoot("gift-member");
  await page.getByRole("searchbox", { name: "Search members" }).fill("soren");
  await tap(/Søren/);
  await page.getByRole("button", { name: /pours/ }).first().waitFor();
  await shoot("gift-private-taste");
  await tap("Back");

  await page.getByRole("searchbox", { name: "Search members" }).fill("andre");
  await tap(/Andre/);
  await tap("Catalog", "tab");
  await page.getByRole("button", { name: /match/ }).first().waitFor();
  await shoot("gift-catalog");
  await tap("Ideas", "tab");
  const firstIdea = page.getByRole("button", { name: /review/ }).first();
  await firstIdea.waitFor();
  await shoot("gift-ideas");

  await firstIdea.click();
  await page.getByLabel("Message").fill("This one made me think of you.");
  await shoot("gift-message");
  await tap("Send gift");
}

async function walkInbox({ page, tap, shoot }: Tour): Promise<void> {
  await tap(/Gift inbox/);
  await page.getByText("From Mateo").waitFor();
  await shoot("gift-inbox");

  await tap("Sent", "tab");
  const cancelNewest = page.getByRole("button", { name: /^Cancel / }).first();
  await cancelNewest.waitFor();
  await shoot("gifts-sent");
  await cancelNewest.click();
  await shoot("gift-cancel");
  await tap("Cancel gift");
}

async function walkOffers({ page, tap, shoot }: Tour): Promise<void> {
  await tap("Profile", "tab");
  await tap("I have a code");
  await page.getByLabel("Code", { exact: true }).fill("early bird");
  await tap("Apply code");
  await page.getByText("That code has been used up.").waitFor();
  await shoot("code-refused");

  await page.getByLabel("Code", { exact: true }).fill("fair");
  await tap("Apply code");
  await page.getByText(/Your offer is active|already used/).waitFor();
  await page.reload();
  await page.getByText("Northern Spirits Fair").scrollIntoViewIfNeeded();
  await shoot("offers");
}
