import { randomUUID } from "node:crypto";
import { answerAgeGate, proveAddress } from "../preview";
import type { Tour } from "../tour";

export async function walk({ page, preview, tap, shoot }: Tour): Promise<void> {
  await page.getByLabel("Birth date").waitFor();
  await shoot("age-gate");
  await tap("Open the calendar");
  await shoot("calendar");
  await tap("Close");
  await tap("Country");
  await shoot("country-picker");
  await tap("Albania", "radio");

  await answerAgeGate(page, "01012020");
  await page.getByText("Copita is for adults").waitFor();
  await shoot("age-gate-blocked");
  await tap("Back");

  await answerAgeGate(page, "23041990");
  await page.getByLabel("E-mail").fill("robin@example");
  await tap("Send code");
  await shoot("sign-up-email");
  await page.getByLabel("E-mail").fill("robin@example.com");
  await tap("Send code");
  await page.getByLabel("One-time code").waitFor();
  await shoot("sign-up-code");
  await tap("Use another address");

  await proveAddress(page, preview, `${randomUUID()}@example.com`);
  await page.getByLabel("Display name").fill("Robin");
  await shoot("sign-up-name");
  await tap("Create account");

  await tap("Peaty", "slider");
  await shoot("taste-setup");
  await tap("Skip");
  await page.goto("/nowhere");
  await page.getByText("Nothing here").waitFor();
  await shoot("not-found");
}
