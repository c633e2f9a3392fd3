import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { adjustableProps } from "@/lib/adjustable";
import { TOUCH_TARGET } from "@/styles/layout";

const THUMB = 24;
const TRACK = 6;
const GLIDE = { duration: 150 };
// A drag must go this far sideways before it counts, so that the page can still scroll.
const DRAG_START = 8;

interface StepSliderProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

/** Whole steps from 0 to `max`, by tap or drag. */
export function StepSlider({
  label,
  value,
  max,
  onChange,
}: StepSliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const filledWidth = (trackWidth * value) / max;
  const fill = useAnimatedStyle(() => ({
    width: withTiming(filledWidth, GLIDE),
  }));

  function moveTo({ x }: { x: number }): void {
    const step = clamp(
      Math.round(((x - THUMB / 2) / trackWidth) * max),
      0,
      max,
    );
    if (step !== value) onChange(step);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_START, DRAG_START])
      .onUpdate(moveTo),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_START).onStart(moveTo),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps({ label, value, min: 0, max, step: 1, onChange })}
        onLayout={({ nativeEvent }) =>
          setTrackWidth(nativeEvent.layout.width - THUMB)
        }
        style={styles.slider}
      >
        <View
          style={[styles.track, { backgroundColor: colors.outlineVariant }]}
        >
          <Animated.View
            style={[styles.track, { backgroundColor: colors.primary }, fill]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.primary }]} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    height: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: THUMB / 2,
  },
  track: { height: TRACK, borderRadius: TRACK / 2 },
  thumb: {
    position: "absolute",
    top: (TRACK - THUMB) / 2,
    right: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
  },
});
