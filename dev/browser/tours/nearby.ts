import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

export async function walk({ page, signIn, tap, shoot }: Tour): Promise<void> {
  await signIn(MEMBER_LOGIN);
  await tap("Nearby");
  await shoot("nearby-intro");
  await tap("Use my location");
  await page.getByText("Popular around you", { exact: true }).waitFor();
  await shoot("nearby");

  await tap("Choose a city");
  await shoot("city-picker");
  await page.getByLabel("Search cities").fill("portland");
  await tap(/^Portland United States, near Boston/);
  await page.getByText("It's quiet here").waitFor();
  await shoot("nearby-quiet");
}
