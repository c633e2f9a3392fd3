import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, RADIUS } from "@/styles/layout";

export const TILE_DRAWING_HEIGHT = 66;

/** Frames the picture at the start of a row. */
export function PictureTile({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        layout.centred,
        styles.tile,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {children}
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
