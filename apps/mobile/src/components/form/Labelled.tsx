import type { ReactElement, ReactNode } from "react";
import {
  type StyleProp,
  StyleSheet,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native";
import { useTheme } from "react-native-paper";
import { Caption, Text } from "@/components/Text";
import { RADIUS, SPACE } from "@/styles/layout";
import { Problem } from "./Problem";

export interface InputWording {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

interface LabelledProps extends InputWording {
  problem: string | undefined;
  children: ReactNode;
}

export function Labelled({
  label,
  hint,
  problem,
  children,
}: LabelledProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="labelMedium" colour="onSurfaceVariant">
        {label}
      </Text>
      {children}
      <Problem message={problem} />
      {hint !== undefined && !problem && <Caption>{hint}</Caption>}
    </View>
  );
}

/** The outlined box that holds a field's value. */
export function useInputBox(
  problem: string | undefined,
  isFocused = false,
): StyleProp<ViewStyle & TextStyle> {
  const { colors } = useTheme();
  const restingBorder = isFocused ? colors.primary : colors.outline;
  return [
    styles.box,
    {
      backgroundColor: colors.surface,
      borderColor: problem ? colors.error : restingBorder,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: {
    minHeight: 52,
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
