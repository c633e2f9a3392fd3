// Walks the preview that `npm run dev` serves. Name tours to take only those.
import { mkdir, readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import type { Page } from "playwright-core";
import { saveContactSheet } from "./contact-sheet";
import {
  launchChromium,
  openPhonePage,
  type Preview,
  proveAddress,
} from "./preview";
import type { Tour } from "./tour";

const OUTPUT = "data/screenshots";
const TOURS = join(import.meta.dirname, "tours");

const preview: Preview = {
  appUrl: `http://localhost:${process.env.PREVIEW_PORT ?? 8081}`,
  apiUrl: `http://localhost:${process.env.PORT ?? 3000}`,
};

function tourOf(page: Page): Tour {
  const tap: Tour["tap"] = (name, role = "button") =>
    page.getByRole(role, { name, exact: true }).last().click();

  return {
    page,
    preview,
    tap,
    async signIn(email) {
      await tap("I already have an account");
      await proveAddress(page, preview, email);
      await page.getByRole("tab", { name: "Explore" }).waitFor();
    },
    async shoot(name) {
      const path = join(OUTPUT, `${name}.png`);
      await saveContactSheet(page, path);
      console.log(path);
    },
  };
}

const named = process.argv.slice(2);
const names =
  named.length > 0
    ? named
    : (await readdir(TOURS)).map((file) => basename(file, ".ts"));

await mkdir(OUTPUT, { recursive: true });
const browser = await launchChromium();
for (const name of names) {
  const { walk }: { walk(tour: Tour): Promise<void> } = await import(
    join(TOURS, `${name}.ts`)
  );
  const page = await openPhonePage(browser, preview);
  page.on("pageerror", (error) => console.error(error));
  try {
    await walk(tourOf(page));
  } catch (error) {
    await page.screenshot({ path: join(OUTPUT, `${name}-failed.png`) });
    console.error(error);
    process.exitCode = 1;
  }
  await page.close();
}
await browser.close();
