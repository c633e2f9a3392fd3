import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useTheme } from "react-native-paper";
import { layout, RADIUS, SPACE, TOUCH_TARGET } from "@/styles/layout";
import type { ColourRole } from "@/styles/palette";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type ButtonKind = "filled" | "tonal" | "outlined" | "plain" | "danger";

const COLOURS: Record<
  ButtonKind,
  { text: ColourRole; ground?: ColourRole; border?: ColourRole }
> = {
  filled: { text: "onPrimary", ground: "primary" },
  tonal: { text: "onPrimaryContainer", ground: "primaryContainer" },
  outlined: { text: "primary", border: "outline" },
  plain: { text: "primary" },
  danger: { text: "error" },
};

interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone would not tell it from others. */
  accessibleName?: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** For a button within a row or a header. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibleName = label,
  kind = "filled",
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, ground, border } = COLOURS[kind];

  return (
    <Tappable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.button,
        isCompact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={20} colour={text} />}
      <Text
        variant={isCompact ? "labelMedium" : "labelLarge"}
        colour={text}
        style={[layout.shrink, layout.centredText]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  compact: {
    gap: SPACE.xs,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
});
