import { setTimeout as pause } from "node:timers/promises";
import type { Page } from "playwright-core";
import sharp from "sharp";

interface Look {
  colorScheme: "light" | "dark";
  width: number;
  height: number;
  hasLargeText?: boolean;
}

const USUAL_LOOK: Look = { colorScheme: "light", width: 390, height: 844 };
const LOOKS: Look[] = [
  USUAL_LOOK,
  { colorScheme: "dark", width: 390, height: 844 },
  { colorScheme: "light", width: 320, height: 568 },
  { colorScheme: "dark", width: 320, height: 568 },
  { ...USUAL_LOOK, hasLargeText: true },
];
const GAP = 12;
const SETTLE_MS = 500;

/** The page in each look, side by side. */
export async function saveContactSheet(
  page: Page,
  path: string,
): Promise<void> {
  const shots = [];
  let left = GAP;
  for (const look of LOOKS) {
    await wear(page, look);
    shots.push({ input: await page.screenshot(), left, top: GAP });
    left += look.width + GAP;
  }
  await wear(page, USUAL_LOOK);

  await sharp({
    create: {
      width: left,
      height: USUAL_LOOK.height + 2 * GAP,
      channels: 3,
      background: "#8B8378",
    },
  })
    .composite(shots)
    .toFile(path);
}

async function wear(
  page: Page,
  { colorScheme, width, height, hasLargeText = false }: Look,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(scaleText, hasLargeText ? 2 : 1);
  await pause(SETTLE_MS);
}

/** Runs in the page. A browser has no system text size, so each piece of text is zoomed instead. */
function scaleText(scale: number): void {
  for (const text of document.querySelectorAll<HTMLElement>("[dir=auto]")) {
    const isIcon = getComputedStyle(text)
      .fontFamily.toLowerCase()
      .includes("material");
    const isInTabBar = text.closest("[role=tab][aria-label]") !== null;
    if (!isIcon && !isInTabBar && text.tagName !== "INPUT")
      text.style.zoom = String(scale);
  }
}
