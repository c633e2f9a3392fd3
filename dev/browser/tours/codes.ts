import { MODERATOR_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk({ page, signIn, tap, shoot }: Tour): Promise<void> {
  await signIn(MODERATOR_LOGIN);
  await page.goto("/moderation");
  await tap("Codes", "tab");
  await page.getByText("WELCOME", { exact: true }).waitFor();
  await shoot("codes");

  await tap("New code");
  await tap("Trade show", "radio");
  await page.getByLabel("Code", { exact: true }).fill("STAND 12");
  await shoot("new-code");
  await tap("Create code");
  await shoot("new-code-errors");
}
