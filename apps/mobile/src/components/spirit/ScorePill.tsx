import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Text } from "@/components/Text";
import { RADIUS, SPACE } from "@/styles/layout";

interface ScorePillProps {
  score: number | null;
  /** "96% match" rather than "96%". */
  isSpelledOut?: boolean;
}

export function ScorePill({
  score,
  isSpelledOut,
}: ScorePillProps): ReactElement {
  const { colors } = useTheme();

  if (score === null) {
    return (
      <View
        style={[
          styles.pill,
          styles.outlined,
          {
            backgroundColor: colors.surfaceVariant,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        <Text
          aria-label="No match score"
          variant="labelMedium"
          colour="onSurfaceVariant"
        >
          —
        </Text>
      </View>
    );
  }

  const spelledOut = `${score}% match`;
  return (
    <View style={[styles.pill, { backgroundColor: colors.tertiaryContainer }]}>
      <Text
        aria-label={spelledOut}
        variant="labelMedium"
        colour="onTertiaryContainer"
      >
        {isSpelledOut ? spelledOut : `${score}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    minWidth: 48,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  outlined: { borderWidth: 1 },
});
