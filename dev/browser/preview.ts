import { execSync } from "node:child_process";
import { type Browser, chromium, type Page } from "playwright-core";
import { z } from "zod";
import { signInCodeIn } from "../stand-ins/server/mailbox";

export interface Preview {
  appUrl: string;
  apiUrl: string;
}

const mailboxSchema = z.object({
  items: z.array(z.object({ text: z.string() })),
});

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser", {
      encoding: "utf8",
    }).trim();
  return chromium.launch({
    executablePath,
    args: ["--disable-gpu", "--disable-quic"],
  });
}

/** A phone-sized page that can reach this computer and nothing else. */
export async function openPhonePage(
  browser: Browser,
  { appUrl }: Preview,
): Promise<Page> {
  const page = await browser.newPage({
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    reducedMotion: "reduce",
  });
  await page.route(
    ({ hostname }) => !["localhost", "127.0.0.1"].includes(hostname),
    (route) => route.abort(),
  );
  // The first visit waits for Metro to build the bundle.
  await page.goto("/", { timeout: 480_000 });
  return page;
}

export async function proveAddress(
  page: Page,
  { apiUrl }: Preview,
  email: string,
): Promise<void> {
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByText("Check your e-mail").waitFor();

  const reply = await fetch(
    `${apiUrl}/dev/mailbox?to=${encodeURIComponent(email)}`,
  );
  const [newest] = mailboxSchema.parse(await reply.json()).items;
  await page.getByLabel("One-time code").fill(signInCodeIn(newest));
  await page.getByRole("button", { name: "Continue" }).click();
}

export async function answerAgeGate(
  page: Page,
  birthDate: string,
): Promise<void> {
  await page.getByLabel("Birth date").pressSequentially(birthDate);
  await page.getByRole("button", { name: "Country" }).click();
  await page.getByRole("searchbox").fill("united k");
  await page.getByRole("radio", { name: "United Kingdom" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
}
