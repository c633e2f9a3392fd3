import { fromMl, type VolumeUnit } from "@copita/common/volume";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Caption } from "@/components/Text";
import { TextEntry } from "@/components/TextEntry";
import { parseVolume, stepVolume } from "@/lib/typed-amounts";
import { FONTS } from "@/styles/fonts";
import { layout, SPACE } from "@/styles/layout";

const FIGURE_SIZE = 48;
// An input does not grow with its text, so it is given this much for each character.
const FIGURE_WIDTH = 33;

interface AmountPickerProps {
  label: string;
  unit: VolumeUnit;
  text: string;
  presets: { label: string; ml: number }[];
  onChangeText: (text: string) => void;
}

/** An amount that can be stepped, typed or chosen. */
export function AmountPicker({
  label,
  unit,
  text,
  presets,
  onChangeText,
}: AmountPickerProps): ReactElement {
  const ml = parseVolume(text, unit);

  return (
    <>
      <View style={[layout.row, layout.centred, styles.stepper]}>
        <IconButton
          isTonal
          icon="minus"
          label="Less"
          onPress={() => onChangeText(stepVolume(text, unit, -1))}
        />
        <View style={styles.amount}>
          <TextEntry
            aria-label={`${label} in ${unit}`}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={6}
            maxFontSizeMultiplier={1}
            value={text}
            onChangeText={onChangeText}
            style={[
              styles.figures,
              { width: Math.max(text.length, 2) * FIGURE_WIDTH },
            ]}
          />
          <Caption aria-hidden>{unit}</Caption>
        </View>
        <IconButton
          isTonal
          icon="plus"
          label="More"
          onPress={() => onChangeText(stepVolume(text, unit, 1))}
        />
      </View>
      <View role="radiogroup" style={[layout.wrappingRow, layout.centred]}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isChosen={preset.ml === ml}
            onPress={() => onChangeText(String(fromMl(preset.ml, unit)))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACE.md },
  amount: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "baseline",
    justifyContent: "center",
    gap: SPACE.xs,
    // Keeps the buttons under the thumb as the number grows.
    minWidth: 160,
  },
  figures: {
    flexShrink: 1,
    padding: 0,
    fontFamily: FONTS.title,
    fontSize: FIGURE_SIZE,
    textAlign: "center",
  },
});
