import { capitalise } from "@copita/common/wording";
import type { ScanMode } from "@copita/validators/scan";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { layout, RADIUS, SPACE, TOUCH_TARGET } from "@/styles/layout";

const MODES: ScanMode[] = ["label", "barcode"];

interface ModeSwitchProps {
  mode: ScanMode;
  onChange: (mode: ScanMode) => void;
}

export function ModeSwitch({
  mode: chosen,
  onChange,
}: ModeSwitchProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label="What to scan"
      style={[styles.track, { backgroundColor: colors.background }]}
    >
      {MODES.map((mode) => (
        <Tappable
          key={mode}
          role="radio"
          aria-checked={mode === chosen}
          onPress={() => onChange(mode)}
          style={[
            layout.centred,
            styles.mode,
            {
              backgroundColor:
                mode === chosen ? colors.primary : colors.background,
            },
          ]}
        >
          <Text
            variant="labelLarge"
            colour={mode === chosen ? "onPrimary" : "onSurface"}
          >
            {capitalise(mode)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: SPACE.xs, borderRadius: RADIUS.pill },
  mode: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
});
