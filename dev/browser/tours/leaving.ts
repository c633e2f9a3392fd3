import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk({
  page,
  preview,
  signIn,
  tap,
  shoot,
}: Tour): Promise<void> {
  await signIn(MEMBER_LOGIN);
  await page.goto("/settings");
  await tap("Delete my account");
  await shoot("delete-account");
  await tap("Cancel");

  for (const name of ["privacy", "delete-account"]) {
    await page.goto(`${preview.apiUrl}/${name}`);
    await shoot(`page-${name}`);
  }
}
