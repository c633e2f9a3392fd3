import { MODERATOR_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk({ page, signIn, tap, shoot }: Tour): Promise<void> {
  await signIn(MODERATOR_LOGIN);
  await tap("Profile", "tab");
  await tap(/^Moderation/);
  await page.getByRole("button", { name: "Dismiss" }).first().waitFor();
  await shoot("moderation-reports");
  await tap("Suspend");
  await shoot("moderation-suspend");
  await tap("Cancel");

  await tap(/^Suggestions/, "tab");
  await shoot("moderation-suggestions");
  await tap(/^Lagavulin 16/);
  await shoot("moderation-decide");
  await tap("Reject");
  await shoot("moderation-reject");

  await page.goto("/moderation");
  await tap("Catalog", "tab");
  await page.getByRole("searchbox").last().fill("Lagavulin 8");
  await tap(/^Lagavulin 8 Year Old Whisky/);
  await page.getByLabel("Producer").waitFor();
  await shoot("moderation-fix");
  await tap("Merge");
  await shoot("moderation-merge");

  await page.goto("/moderation");
  await tap(/ #\w{4}/);
  await tap("Block");
  await shoot("block-member");
  await tap("Block member");
  await page.getByText(/is blocked/).waitFor();
  await page.goto("/blocked");
  await page.getByText("Unblock").waitFor();
  await shoot("blocked-members");
  await tap(/^Unblock/);
}
