import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { layout, SPACE, TOUCH_TARGET } from "@/styles/layout";
import { Icon, type IconName } from "./Icon";
import { Caption } from "./Text";

interface BannerProps {
  icon: IconName;
  message: string;
  isProblem?: boolean;
  action?: ReactNode;
}

/** A tinted strip across the screen. */
export function Banner({
  icon,
  message,
  isProblem,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const ink = isProblem ? "onErrorContainer" : "onPrimaryContainer";

  return (
    <View
      style={[
        layout.row,
        styles.strip,
        {
          backgroundColor: isProblem
            ? colors.errorContainer
            : colors.primaryContainer,
        },
      ]}
    >
      <Icon name={icon} size={20} colour={ink} />
      <Caption colour={ink} style={styles.message}>
        {message}
      </Caption>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.edge },
  message: { flex: 1, paddingVertical: SPACE.sm },
});
