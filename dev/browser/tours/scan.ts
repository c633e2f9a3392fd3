import sharp from "sharp";
import { MEMBER_LOGIN } from "../../backend/demo/logins";
import type { Tour } from "../tour";

async function photograph({ page, tap }: Tour, words: string): Promise<void> {
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="700">
    <rect width="900" height="700" fill="#FCF6E8"/>
    <text x="450" y="380" font-size="96" font-family="sans-serif" text-anchor="middle">${words}</text>
  </svg>`;
  const choosing = page.waitForEvent("filechooser");
  await tap("Choose photo");
  await (
    await choosing
  ).setFiles({
    name: "label.png",
    mimeType: "image/png",
    buffer: await sharp(Buffer.from(label)).png().toBuffer(),
  });
}

async function typeBarcode({ page, tap }: Tour, digits: string): Promise<void> {
  await page.getByLabel("Barcode number").fill(digits);
  await tap("Find bottle");
}

export async function walk(tour: Tour): Promise<void> {
  const { page, signIn, tap, shoot } = tour;
  await signIn(MEMBER_LOGIN);
  await tap("Scan", "tab");
  await shoot("scan-before-camera");
  await tap("Use the camera");
  await shoot("scan-label");

  await photograph(tour, "LAGAVULIN");
  await page.getByText("Which bottle is it?").waitFor();
  await shoot("scan-candidates");
  await tap("None of these");
  await tap("Suggest new spirit");
  await page.getByLabel("Name", { exact: true }).fill("Lagavulin 11");
  await page.getByText("Is it one of these?").waitFor();
  await shoot("suggest");
  await tap("Back");
  await shoot("suggest-discard");
  await tap("Discard");

  await tap("Barcode", "radio");
  await tap("Type barcode");
  await typeBarcode(tour, "012345678904");
  await shoot("scan-type-barcode");
  await typeBarcode(tour, "042100005264");
  await page.getByText("No match").waitFor();
  await shoot("scan-no-match");
  await tap("Scan the label instead");
  await shoot("scan-learn-barcode");
  await tap("Forget this barcode");

  await tap("Type barcode");
  await typeBarcode(tour, "619947000044");
  await page.getByText("Not this bottle?").waitFor();
  await shoot("scan-opened");
  await tap("Not this bottle?");
  await tap("Search by name");
  await shoot("scan-search-by-name");
  await tap("Back");

  await page.context().setOffline(true);
  await shoot("scan-offline");
  await page.context().setOffline(false);

  await page.goto("/recent-scans");
  await page
    .getByText(/^Scanned/)
    .first()
    .waitFor();
  await shoot("recent-scans");
  await page.goto("/suggestions");
  await page.getByRole("heading", { name: "My suggestions" }).waitFor();
  await shoot("my-suggestions");
}
