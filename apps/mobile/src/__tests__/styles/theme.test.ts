import { TYPE_SCALE } from "@/styles/fonts";
import { PALETTES } from "@/styles/palette";

const GROUNDS = ["background", "surface", "surfaceVariant"];
const INKS = ["onSurface", "onSurfaceVariant", "primary", "tertiary", "error"];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["primary", "primaryContainer"],
  ["onTertiaryContainer", "tertiaryContainer"],
  ["onError", "error"],
  ["onErrorContainer", "errorContainer"],
  ["primary", "errorContainer"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: string[]) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s theme", (_, palette) => {
  test.each(PAIRS)("keeps %s on %s at a contrast of 4.5", (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });
});

test("no text is smaller than 14", () => {
  expect(
    Object.values(TYPE_SCALE).filter(({ fontSize }) => fontSize < 14),
  ).toEqual([]);
});
