import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, RADIUS, SPACE, TOUCH_TARGET } from "@/styles/layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  /** "radio" where one of a set is chosen, "checkbox" where each is on or off. */
  role?: "radio" | "checkbox";
  isChosen: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  role = "radio",
  isChosen,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const colouring = isChosen
    ? {
        backgroundColor: colors.primaryContainer,
        borderColor: colors.primaryContainer,
      }
    : { borderColor: colors.outline };

  return (
    <Tappable
      role={role}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={[layout.centred, styles.chip, colouring]}
    >
      <Text
        variant="labelMedium"
        colour={isChosen ? "onPrimaryContainer" : "onSurface"}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
