import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RoundAction } from "@/components/RoundAction";
import { Tappable } from "@/components/Tappable";
import { layout, SPACE } from "@/styles/layout";
import type { OtherWaysToScan } from "./WithoutCamera";

const SHUTTER = 72;

interface ShutterBarProps extends OtherWaysToScan {
  /** Left out for barcodes, which need no button. */
  onTakePhoto?: () => void;
}

export function ShutterBar({
  onTakePhoto,
  onChoosePhoto,
  onTypeBarcode,
}: ShutterBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[layout.row, styles.bar, { backgroundColor: colors.background }]}
    >
      <View style={layout.fill}>
        <RoundAction
          icon="image-outline"
          label="Choose photo"
          onPress={onChoosePhoto}
        />
      </View>
      {onTakePhoto && (
        <Tappable
          aria-label="Take photo"
          onPress={onTakePhoto}
          style={[styles.ring, { borderColor: colors.onSurface }]}
        >
          <View style={[styles.disc, { backgroundColor: colors.primary }]} />
        </Tappable>
      )}
      <View style={layout.fill}>
        <RoundAction
          icon="dialpad"
          label="Type barcode"
          onPress={onTypeBarcode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.md },
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: SPACE.xs,
    borderWidth: 3,
    borderRadius: SHUTTER / 2,
  },
  disc: { flex: 1, borderRadius: SHUTTER / 2 },
});
