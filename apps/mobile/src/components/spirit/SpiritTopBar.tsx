import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScanDoubt } from "@/components/scan/ScanDoubt";
import { BackArrow } from "@/components/Screen";
import { Text } from "@/components/Text";
import { layout, SPACE, TITLE_SCALE_LIMIT } from "@/styles/layout";

interface SpiritTopBarProps {
  /** The spirit's name, once the page has scrolled past it. */
  title?: string;
  scanId?: string;
}

export function SpiritTopBar({
  title,
  scanId,
}: SpiritTopBarProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[
        layout.row,
        styles.bar,
        { paddingTop: top + SPACE.xs, backgroundColor: colors.surfaceVariant },
      ]}
    >
      <BackArrow />
      <Text
        aria-hidden
        variant="titleLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
        style={layout.fill}
      >
        {title}
      </Text>
      {scanId !== undefined && !title && <ScanDoubt scanId={scanId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.xs, paddingRight: SPACE.edge },
});
