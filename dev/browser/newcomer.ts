import { randomUUID } from "node:crypto";
import { answerAgeGate, proveAddress } from "./preview";
import type { Tour } from "./tour";

/** Signs up a member who has nothing yet, and opens their cellar. */
export async function openEmptyCellar({
  page,
  preview,
  tap,
}: Tour): Promise<void> {
  await answerAgeGate(page, "23041990");
  await proveAddress(page, preview, `${randomUUID()}@example.com`);
  await page.getByLabel("Display name").fill("Robin");
  await tap("Create account");
  await tap("Skip");
  await tap(/^Cellar/, "tab");
  await page.getByText("Your shelves are empty").waitFor();
}

export async function chooseSpreadsheet(
  { page, tap }: Tour,
  content: Buffer,
): Promise<void> {
  const [picker] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap("Choose a file"),
  ]);
  await picker.setFiles({
    name: "My whisky.csv",
    mimeType: "text/csv",
    buffer: content,
  });
}
