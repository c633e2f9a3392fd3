import type { Glass } from "@copita/validators/cocktail";

export const CANVAS = { width: 100, height: 124 };

export interface Point {
  x: number;
  y: number;
}

interface GlassShape {
  name: string;
  outline: string;
  drink: string;
  /** Where a garnish sits on the rim. */
  rim: Point;
  /** The middle of the drink, for bubbles and a cherry. */
  heart: Point;
  ice: (Point & { size: number; tilt: number })[];
}

/** From the right of the stem, round the foot, to the left of the stem. */
const FOOT =
  "V109 C52.5 113 61 114 69 116 V118 H31 V116 C39 114 47.5 113 47.5 109";

export const GLASS_SHAPES: Record<Glass, GlassShape> = {
  coupe: {
    name: "Coupe",
    outline: `M14 34 H86 C86 56 70 67 52.5 69 ${FOOT} V69 C30 67 14 56 14 34 Z`,
    drink: "M18 40 H82 C79 56 66 65 50 65 C34 65 21 56 18 40 Z",
    rim: { x: 82, y: 33 },
    heart: { x: 50, y: 54 },
    ice: [],
  },
  martini: {
    name: "Martini glass",
    outline: `M12 28 H88 L52.5 72 ${FOOT} V72 Z`,
    drink: "M22 35 H78 L50 69 Z",
    rim: { x: 82, y: 27 },
    heart: { x: 50, y: 53 },
    ice: [],
  },
  rocks: {
    name: "Rocks glass",
    outline: "M18 46 H82 L78 113 Q78 118 73 118 H27 Q22 118 22 113 Z",
    drink: "M22.5 62 H77.5 L75 104 Q75 108 71 108 H29 Q25 108 25 104 Z",
    rim: { x: 79, y: 45 },
    heart: { x: 50, y: 96 },
    ice: [{ x: 35, y: 56, size: 30, tilt: 12 }],
  },
  highball: {
    name: "Highball glass",
    outline: "M28 22 H72 L70 114 Q70 118 66 118 H34 Q30 118 30 114 Z",
    drink: "M31.5 32 H68.5 L67 107 Q67 110 64 110 H36 Q33 110 33 107 Z",
    rim: { x: 71, y: 22 },
    heart: { x: 50, y: 98 },
    ice: [
      { x: 37, y: 29, size: 17, tilt: 14 },
      { x: 46, y: 49, size: 17, tilt: -12 },
      { x: 37, y: 69, size: 17, tilt: 8 },
    ],
  },
  flute: {
    name: "Flute",
    outline: `M38 14 H62 C66 44 66 72 52.5 82 ${FOOT} V82 C34 72 34 44 38 14 Z`,
    drink: "M40 25 H60 C62 48 62 70 50 79 C38 70 38 48 40 25 Z",
    rim: { x: 63, y: 16 },
    heart: { x: 50, y: 48 },
    ice: [],
  },
  wine: {
    name: "Wine glass",
    outline: `M31 20 H69 C84 50 77 77 52.5 80 ${FOOT} V80 C23 77 16 50 31 20 Z`,
    drink: "M28 37 H72 C77 58 70 76 50 76.5 C30 76 23 58 28 37 Z",
    rim: { x: 69, y: 20 },
    heart: { x: 50, y: 58 },
    ice: [],
  },
  hurricane: {
    name: "Hurricane glass",
    outline: `M31 16 H69 C64 28 63 36 68 52 C77 78 68 99 52.5 101 ${FOOT} V101 C32 99 23 78 32 52 C37 36 36 28 31 16 Z`,
    drink:
      "M37.5 27 H62.5 C61 35 62 43 65 53 C73 77 66 97 50 97.5 C34 97 27 77 35 53 C38 43 39 35 37.5 27 Z",
    rim: { x: 69, y: 17 },
    heart: { x: 50, y: 82 },
    ice: [],
  },
  mug: {
    name: "Mug",
    outline:
      "M20 42 H70 V110 Q70 118 62 118 H28 Q20 118 20 110 Z M70 58 C94 56 94 104 70 102 V96 C86 97 86 63 70 64 Z",
    drink: "M23.5 52 H66.5 V106 Q66.5 112 60 112 H30 Q23.5 112 23.5 106 Z",
    rim: { x: 67, y: 41 },
    heart: { x: 45, y: 84 },
    ice: [],
  },
};
