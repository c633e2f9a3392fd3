import { hasAroma } from "@copita/common/compatibility";
import type { Aroma } from "@copita/validators/aroma";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Line } from "react-native-svg";
import { Caption } from "@/components/Text";
import { layout } from "@/styles/layout";
import { TASTE_DASHES } from "./AromaRadar";

export function RadarLegend({ taste }: { taste: Aroma }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[layout.wrappingRow, layout.shrink]}>
      <LegendEntry label="Community" colour={colors.primary} />
      {hasAroma(taste) && (
        <LegendEntry
          label="You"
          colour={colors.onTertiaryContainer}
          dashes={TASTE_DASHES}
        />
      )}
    </View>
  );
}

interface LegendEntryProps {
  label: string;
  colour: string;
  dashes?: string;
}

function LegendEntry({
  label,
  colour,
  dashes,
}: LegendEntryProps): ReactElement {
  return (
    <View style={layout.tightRow}>
      <Svg width={12} height={2}>
        <Line
          x2={12}
          y1={1}
          y2={1}
          stroke={colour}
          strokeWidth={2}
          strokeDasharray={dashes}
        />
      </Svg>
      <Caption>{label}</Caption>
    </View>
  );
}
