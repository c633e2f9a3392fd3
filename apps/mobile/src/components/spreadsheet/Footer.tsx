import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useBottomRoom } from "@/hooks/use-bottom-room";
import { SPACE } from "@/styles/layout";

/** Keeps the next step under the thumb while the rest scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomRoom();

  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, borderColor: colors.outlineVariant },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.edge,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
  },
});
