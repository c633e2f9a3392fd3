import type { SpiritSummary } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { ServerPhoto } from "@/components/ServerPhoto";
import { layout, RADIUS } from "@/styles/layout";
import { DrawnBottle } from "./DrawnBottle";

interface BottleTileProps {
  spirit: SpiritSummary;
  /** The share that is left, which only the drawing can show. */
  level?: number;
}

/** The picture at the start of a row. */
export function BottleTile({ spirit, level }: BottleTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        layout.centred,
        styles.tile,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {spirit.imageUrl && level === undefined ? (
        <ServerPhoto url={spirit.imageUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <DrawnBottle spirit={spirit} height={66} level={level} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 60,
    height: 76,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
});
