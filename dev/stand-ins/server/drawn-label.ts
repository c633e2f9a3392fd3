import { createRequire } from "node:module";
import sharp from "sharp";

/** The app's own font, so that the picture is the same on every machine. */
const FONT_FILE = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
);

const PAPER = "#f2e8d0";

/** A JPEG of a plain label, with the brand in large letters above the other lines. */
export async function drawLabel(
  brand: string,
  ...lines: string[]
): Promise<Buffer<ArrayBuffer>> {
  const lettering = await sharp({
    text: {
      text: [`<span size="200%">${brand}</span>`, ...lines].join("\n"),
      font: "Inter Bold 44",
      fontfile: FONT_FILE,
      align: "centre",
      spacing: 50,
      rgba: true,
    },
  })
    .png()
    .toBuffer();

  return sharp(lettering)
    .flatten({ background: PAPER })
    .extend({ top: 350, bottom: 450, left: 180, right: 180, background: PAPER })
    .jpeg()
    .toBuffer();
}
