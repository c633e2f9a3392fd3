import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk({ page, signIn, tap, shoot }: Tour): Promise<void> {
  await signIn(MEMBER_LOGIN);
  await tap("Cocktails", "tab");
  await page.getByText("You have everything").first().waitFor();
  await shoot("cocktails");
  await tap("Missing one", "tab");
  await shoot("cocktails-missing-one");

  await page.getByLabel("Search recipes").fill("sparkling");
  await tap("Can make now", "tab");
  await shoot("cocktails-no-match");
  await tap("Search all recipes");
  await shoot("cocktails-all");

  await page.getByLabel("Search recipes").fill("negroni");
  await tap(/^Negroni Gin/);
  await shoot("recipe");
  await tap("Back");

  await tap("Pantry");
  await shoot("pantry");

  await tap("Explore", "tab");
  await page.getByLabel("Search spirits").fill("bacardi superior");
  await tap(/^Bacardí Superior/);
  await tap("See cocktails");
  await page.getByText(/counts as/).waitFor();
  await shoot("spirit-cocktails");
}
