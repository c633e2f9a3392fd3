import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Heading } from "@/components/Text";
import { useBackButton } from "@/hooks/use-back-button";
import { layout, SPACE } from "@/styles/layout";

export function ReadingProgress({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const { colors } = useTheme();
  useBackButton(onCancel);

  return (
    <View
      accessibilityViewIsModal
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.backdrop },
      ]}
    >
      <Card>
        <ActivityIndicator size="large" color={colors.primary} />
        <Heading aria-live="polite" style={layout.centredText}>
          Finding your bottle…
        </Heading>
        <Button kind="outlined" label="Cancel" onPress={onCancel} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "center", padding: SPACE.xl },
});
