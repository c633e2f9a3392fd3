import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { useTheme } from "react-native-paper";
import type { TextVariant } from "@/styles/fonts";
import type { ColourRole } from "@/styles/palette";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourRole;
}

export function Text({
  variant = "bodyLarge",
  colour = "onSurface",
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <NativeText
      style={[fonts[variant], { color: colors[colour] }, style]}
      {...props}
    />
  );
}

/** The smaller, quieter line that explains what stands beside it. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="bodyMedium" colour="onSurfaceVariant" {...props} />;
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" variant="titleLarge" {...props} />;
}
