import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk({ page, signIn, tap, shoot }: Tour): Promise<void> {
  const searchBox = page.getByRole("searchbox", { name: "Search spirits" });

  await signIn(MEMBER_LOGIN);
  await page.getByText("Lagavulin 16 Year Old").waitFor();
  await shoot("explore");

  await searchBox.fill("lafroig");
  await page.getByText("Laphroaig Quarter Cask").waitFor();
  await shoot("explore-search");

  await tap("Filters");
  await tap("Rum", "radio");
  await tap("4+", "radio");
  await shoot("explore-filters");
  await tap("Show spirits");
  await page.getByText("No spirits found").waitFor();
  await shoot("explore-nothing-found");
  await tap("Clear filters");
  await tap("Clear search");

  await tap("Sort");
  await shoot("explore-sort");
  await tap("Best match", "radio");
  await shoot("explore-best-match");

  await page.context().setOffline(true);
  await page.getByText("You're offline").waitFor();
  await shoot("explore-offline");
  await page.context().setOffline(false);

  await page.goto("/credits");
  await page.getByText("The catalog", { exact: true }).waitFor();
  await shoot("credits");
}
