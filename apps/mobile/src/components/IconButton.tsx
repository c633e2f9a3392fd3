import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, TOUCH_TARGET } from "@/styles/layout";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** Draws a tinted circle behind the icon. */
  isTonal?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  isTonal,
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        layout.centred,
        styles.circle,
        isTonal && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Icon name={icon} colour={isTonal ? "primary" : "onSurface"} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
});
