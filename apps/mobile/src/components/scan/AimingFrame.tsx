import type { ScanMode } from "@copita/validators/scan";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Caption } from "@/components/Text";
import { layout, RADIUS, SPACE } from "@/styles/layout";

const ADVICE: Record<ScanMode, string> = {
  label: "Fill the frame with the front label",
  barcode: "Hold the barcode inside the frame",
};

export function AimingFrame({ mode }: { mode: ScanMode }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[layout.fill, layout.centred, styles.area]}>
      <View
        style={[styles.frame, styles[mode], { borderColor: colors.primary }]}
      />
      <Caption
        colour="onSurface"
        style={[styles.advice, { backgroundColor: colors.background }]}
      >
        {ADVICE[mode]}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACE.md, padding: SPACE.md },
  frame: { flex: 1, width: "76%", borderWidth: 3, borderRadius: RADIUS.pill },
  label: { maxHeight: 380 },
  barcode: { maxHeight: 160 },
  advice: {
    textAlign: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
});
