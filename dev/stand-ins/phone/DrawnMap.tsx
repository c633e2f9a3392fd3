import type { Position } from "@copita/validators/position";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Tappable } from "@/components/Tappable";
import { type MapFocus, type MapProps, WORLD_POINTS } from "@/lib/device/map";
import { layout, TOUCH_TARGET } from "@/styles/layout";

const RING_RADII = [50, 100, 150, 200];

/** Puts the pins where Google Maps would, on a plain ground that cannot be dragged. */
export function DrawnMap({ focus, pins, onMoved }: MapProps): ReactElement {
  const { colors } = useTheme();
  useEffect(() => onMoved(focus), [focus, onMoved]);

  return (
    <View
      style={[
        layout.fill,
        layout.centred,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Svg
        aria-hidden
        width={500}
        height={500}
        viewBox="-250 -250 500 500"
        style={styles.ground}
      >
        <G fill="none" stroke={colors.outline} strokeOpacity={0.3}>
          <Path d="M-250 0 H250 M0 -250 V250" />
          {RING_RADII.map((radius) => (
            <Circle key={radius} r={radius} />
          ))}
        </G>
      </Svg>
      {pins.map(({ key, position, label, face, onPress }) => (
        <Tappable
          key={key}
          aria-label={label}
          onPress={onPress}
          style={[layout.centred, styles.pin, placeAt(position, focus)]}
        >
          {face}
        </Tappable>
      ))}
    </View>
  );
}

/** Mercator's projection, which is near enough to linear across one city. */
function placeAt(
  { lat, lng }: Position,
  { centre, zoom }: MapFocus,
): ViewStyle {
  const pointsPerDegree = (WORLD_POINTS * 2 ** zoom) / 360;
  const stretch = 1 / Math.cos((centre.lat * Math.PI) / 180);
  return {
    transform: [
      { translateX: (lng - centre.lng) * pointsPerDegree },
      { translateY: (centre.lat - lat) * pointsPerDegree * stretch },
    ],
  };
}

const styles = StyleSheet.create({
  ground: { position: "absolute" },
  pin: {
    position: "absolute",
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
