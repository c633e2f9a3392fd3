import type { SpiritType } from "@copita/validators/spirit";

export const CANVAS = { width: 60, height: 140, middle: 30, base: 138 };

interface Box {
  y: number;
  width: number;
  height: number;
}

export interface BottleShape {
  glass: string;
  cap: Box;
  label: Box;
  /** Where the liquid of a full bottle stands. */
  fillLine: number;
}

export const BOTTLE_SHAPES: Record<SpiritType, BottleShape> = {
  whisky: {
    glass:
      "M24 14h12l2 16-2 16q15 4 15 20v67q0 5-5 5H14q-5 0-5-5V66q0-16 15-20l-2-16z",
    cap: { y: 2, width: 16, height: 14 },
    label: { y: 82, width: 36, height: 36 },
    fillLine: 46,
  },
  bourbon: {
    glass: "M24 18h12l2 34q16 3 16 14v68q0 4-4 4H10q-4 0-4-4V66q0-11 16-14z",
    cap: { y: 6, width: 15, height: 16 },
    label: { y: 82, width: 40, height: 36 },
    fillLine: 50,
  },
  rum: {
    glass:
      "M24 22h12v26q20 6 20 26l-5 58q-1 6-7 6H16q-6 0-7-6L4 74q0-20 20-26z",
    cap: { y: 12, width: 17, height: 12 },
    label: { y: 80, width: 36, height: 36 },
    fillLine: 48,
  },
  gin: {
    glass: "M23 30h14v16q17 2 17 16v71q0 5-5 5H11q-5 0-5-5V62q0-14 17-16z",
    cap: { y: 20, width: 20, height: 12 },
    label: { y: 76, width: 38, height: 38 },
    fillLine: 48,
  },
  cognac: {
    glass:
      "M25 18h10v30c2 12 22 18 22 50q0 26-13 40H16Q3 124 3 98c0-32 20-38 22-50z",
    cap: { y: 6, width: 16, height: 14 },
    label: { y: 84, width: 36, height: 34 },
    fillLine: 52,
  },
  tequila: {
    glass: "M23 34h14v22q19 1 19 13v64q0 5-5 5H9q-5 0-5-5V69q0-12 19-13z",
    cap: { y: 20, width: 20, height: 16 },
    label: { y: 84, width: 40, height: 34 },
    fillLine: 57,
  },
  mezcal: {
    glass: "M24 14h12v28l16 20v72q0 4-4 4H12q-4 0-4-4V62l16-20z",
    cap: { y: 6, width: 16, height: 10 },
    label: { y: 80, width: 36, height: 38 },
    fillLine: 46,
  },
  vodka: {
    glass: "M25 14h10v22q14 4 14 18v80q0 4-4 4H15q-4 0-4-4V54q0-14 14-18z",
    cap: { y: 2, width: 13, height: 14 },
    label: { y: 72, width: 32, height: 38 },
    fillLine: 38,
  },
  other: {
    glass:
      "M25 14h10v24c0 14 15 18 15 36v59q0 5-5 5H15q-5 0-5-5V74c0-18 15-22 15-36z",
    cap: { y: 2, width: 13, height: 16 },
    label: { y: 86, width: 34, height: 36 },
    fillLine: 46,
  },
};
