import type { Cocktail } from "@copita/validators/cocktail";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { GLASS } from "@/components/bottle/colours";
import { DRINK_COLOURS, SHINE } from "./colours";
import { DrawnGarnish } from "./DrawnGarnish";
import { CANVAS, GLASS_SHAPES } from "./shapes";

const FIZZY = /sparkling|soda|tonic|cola|lemonade|ginger (beer|ale)/;

/** Around the heart of the drink. */
const BUBBLES = [
  { x: -5, y: -9, r: 1.6 },
  { x: 5, y: -5, r: 1.2 },
  { x: -2, y: 0, r: 1.2 },
  { x: 4, y: 6, r: 1.6 },
  { x: -6, y: 7, r: 1 },
];

interface DrawnGlassProps {
  cocktail: Cocktail;
  height: number;
}

export function DrawnGlass({
  cocktail: { glass, tint, garnish, ingredients, steps },
  height,
}: DrawnGlassProps): ReactElement {
  const { outline, drink, rim, heart, ice } = GLASS_SHAPES[glass];
  // A recipe chills the glass when it serves the drink without ice.
  const cubes = steps.includes("chilled glass") ? [] : ice;
  const bubbles = ingredients.some(({ name }) => FIZZY.test(name))
    ? BUBBLES
    : [];

  return (
    <Svg
      aria-hidden
      width={(height * CANVAS.width) / CANVAS.height}
      height={height}
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
    >
      <Path d={outline} fill={GLASS} stroke={GLASS} strokeLinejoin="round" />
      <Path d={drink} fill={DRINK_COLOURS[tint]} />
      <G fill={SHINE} fillOpacity={0.45}>
        {cubes.map(({ x, y, size, tilt }) => (
          <Rect
            key={y}
            x={x}
            y={y}
            width={size}
            height={size}
            rx={3}
            transform={`rotate(${tilt} ${x + size / 2} ${y + size / 2})`}
          />
        ))}
      </G>
      <G fill={SHINE} fillOpacity={0.8}>
        {bubbles.map(({ x, y, r }) => (
          <Circle key={y} cx={heart.x + x} cy={heart.y + y} r={r} />
        ))}
      </G>
      {garnish !== null && (
        <DrawnGarnish garnish={garnish} rim={rim} heart={heart} />
      )}
    </Svg>
  );
}
