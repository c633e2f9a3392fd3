import type { SpiritFacts } from "@copita/validators/spirit";
import { type ReactElement, useId } from "react";
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from "react-native-svg";
import { FONTS } from "@/styles/fonts";
import {
  GLASS,
  LABEL_INK,
  LABEL_PAPER,
  liquidColour,
  trimColour,
} from "./colours";
import { brandInitials } from "./initials";
import { BOTTLE_SHAPES, type BottleShape, CANVAS } from "./shapes";

const BAND_HEIGHT = 6;

interface DrawnBottleProps {
  spirit: Pick<SpiritFacts, "name" | "type" | "style">;
  height: number;
  /** The share that is left, from 0 to 1. With it, the label is left off so that the level shows. */
  level?: number;
}

export function DrawnBottle({
  spirit,
  height,
  level,
}: DrawnBottleProps): ReactElement {
  // A recycled row keeps its id, and react-native-svg keeps the clip that it first drew for an id.
  const clipId = `${spirit.type}${useId()}`;
  const { glass, cap, label, fillLine } = BOTTLE_SHAPES[spirit.type];
  const depth = (CANVAS.base - fillLine) * (level ?? 1);
  const trim = trimColour(spirit.name);

  return (
    <Svg
      aria-hidden
      width={(height * CANVAS.width) / CANVAS.height}
      height={height}
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={glass} />
        </ClipPath>
      </Defs>
      <Path d={glass} fill={GLASS} />
      <G clipPath={`url(#${clipId})`}>
        <Rect
          y={CANVAS.base - depth}
          width={CANVAS.width}
          height={depth}
          fill={liquidColour(spirit)}
        />
        <Rect
          x={14}
          y={68}
          width={3}
          height={62}
          rx={1.5}
          fill="#FFFFFF"
          opacity={0.3}
        />
      </G>
      <Rect {...cap} x={CANVAS.middle - cap.width / 2} rx={3} fill={trim} />
      {level === undefined && (
        <Label box={label} initials={brandInitials(spirit.name)} trim={trim} />
      )}
    </Svg>
  );
}

interface LabelProps {
  box: BottleShape["label"];
  initials: string;
  trim: string;
}

function Label({ box, initials, trim }: LabelProps): ReactElement {
  const x = CANVAS.middle - box.width / 2;

  return (
    <>
      <Rect {...box} x={x} rx={2} fill={LABEL_PAPER} />
      <Rect
        x={x}
        y={box.y + box.height - BAND_HEIGHT}
        width={box.width}
        height={BAND_HEIGHT}
        fill={trim}
      />
      <Text
        x={CANVAS.middle}
        y={box.y + box.height / 2 + 3}
        textAnchor="middle"
        fontFamily={FONTS.title}
        fontSize={initials.length > 1 ? 15 : 18}
        fill={LABEL_INK}
      >
        {initials}
      </Text>
    </>
  );
}
