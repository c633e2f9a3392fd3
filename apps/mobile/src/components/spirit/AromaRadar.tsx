import { hasAroma } from "@copita/common/compatibility";
import { capitalise } from "@copita/common/wording";
import {
  type Aroma,
  AROMA_FAMILIES,
  type AromaFamily,
  MAX_INTENSITY,
} from "@copita/validators/aroma";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Polygon, Text } from "react-native-svg";
import { listAromas } from "@/lib/aroma-words";
import { FONTS } from "@/styles/fonts";
import { layout } from "@/styles/layout";

const WIDTH = 280;
const HEIGHT = 212;
const RADIUS = 80;
// Zero has a ring too. At the very centre, it would turn a lone aroma into a line.
const RINGS = [0, 1, 2, 3, 4, 5];
const LABEL_SIZE = 14;
// Words are wider than they are tall, so their centres lie on an ellipse.
const LABEL_REACH = { x: RADIUS + 36, y: RADIUS + 17 };
export const TASTE_DASHES = "4 3";

interface AromaRadarProps {
  community: Aroma;
  taste: Aroma;
}

export function AromaRadar({
  community,
  taste,
}: AromaRadarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={describe({ community, taste })}
      style={[layout.centred, layout.edgeToEdge]}
    >
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        {RINGS.map((ring) => (
          <Polygon
            key={ring}
            points={outline(() => ring)}
            fill="none"
            stroke={colors.outlineVariant}
          />
        ))}
        <Polygon
          points={outline((family) => community[family] ?? 0)}
          fill={colors.primary}
          fillOpacity={0.28}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {hasAroma(taste) && (
          <Polygon
            points={outline((family) => taste[family] ?? 0)}
            fill="none"
            stroke={colors.onTertiaryContainer}
            strokeWidth={2}
            strokeDasharray={TASTE_DASHES}
            strokeLinejoin="round"
          />
        )}
        {AROMA_FAMILIES.map((family) => (
          <Text
            key={family}
            x={directionOf(family).x * LABEL_REACH.x}
            y={directionOf(family).y * LABEL_REACH.y + LABEL_SIZE / 3}
            textAnchor="middle"
            fontFamily={FONTS.regular}
            fontSize={LABEL_SIZE}
            fill={colors.onSurfaceVariant}
          >
            {capitalise(family)}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

/** The first family points straight up, and the rest follow clockwise. */
function directionOf(family: AromaFamily): { x: number; y: number } {
  const angle =
    (2 * Math.PI * AROMA_FAMILIES.indexOf(family)) / AROMA_FAMILIES.length;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

function outline(intensityOf: (family: AromaFamily) => number): string {
  return AROMA_FAMILIES.map((family) => {
    const { x, y } = directionOf(family);
    const reach = (RADIUS * (intensityOf(family) + 1)) / RINGS.length;
    return `${(x * reach).toFixed(1)},${(y * reach).toFixed(1)}`;
  }).join(" ");
}

function describe({ community, taste }: AromaRadarProps): string {
  const aromas = `Aromas out of ${MAX_INTENSITY}: ${listAromas(community).join(", ")}.`;
  if (!hasAroma(taste)) return aromas;
  return `${aromas} Your taste: ${listAromas(taste).join(", ")}.`;
}
