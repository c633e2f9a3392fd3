import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";
import { GARNISH_COLOURS } from "./colours";
import type { Point } from "./shapes";

const CITRUS = ["lemon", "lime", "orange"] as const;
const SUNKEN_FRUIT = ["cherry", "olive"] as const;

const SPOKES = "M-10 0 H10 M0 -10 V10 M-7 -7 L7 7 M-7 7 L7 -7";
const TWIST = "M-7 3 C-6 -10 9 -9 5 0 C2 7 13 5 9 13 C7 17 11 20 13 20";
const LEAVES =
  "M-8 6 C-20 2 -22 -8 -21 -12 C-12 -10 -8 -4 -8 6 C-14 -6 -9 -14 -5 -18 C0 -10 -2 -2 -8 6 C-4 -4 4 -8 9 -7 C7 1 0 6 -8 6 Z";

interface DrawnGarnishProps {
  /** As the recipe words it, such as "a lemon twist". What has no drawing is left out. */
  garnish: string;
  rim: Point;
  heart: Point;
}

export function DrawnGarnish({
  garnish,
  rim,
  heart,
}: DrawnGarnishProps): ReactElement {
  const citrus = CITRUS.find((fruit) => garnish.includes(fruit));
  const sunken = SUNKEN_FRUIT.find((fruit) => garnish.includes(fruit));
  const Citrus = /twist|peel/.test(garnish) ? Twist : Wheel;

  return (
    <>
      {sunken && (
        <Circle
          cx={heart.x}
          cy={heart.y + 3}
          r={5.5}
          fill={GARNISH_COLOURS[sunken]}
        />
      )}
      <G transform={`translate(${rim.x} ${rim.y})`}>
        {citrus && <Citrus colour={GARNISH_COLOURS[citrus]} />}
        {/mint|basil/.test(garnish) && (
          <Path d={LEAVES} fill={GARNISH_COLOURS.leaf} />
        )}
      </G>
    </>
  );
}

function Twist({ colour }: { colour: string }): ReactElement {
  return (
    <Path
      d={TWIST}
      fill="none"
      stroke={colour}
      strokeWidth={3.5}
      strokeLinecap="round"
    />
  );
}

function Wheel({ colour }: { colour: string }): ReactElement {
  return (
    <>
      <Circle r={13} fill={colour} />
      <G fill="none" stroke={GARNISH_COLOURS.pith} strokeWidth={1.2}>
        <Circle r={10} />
        <Path d={SPOKES} />
      </G>
    </>
  );
}
