import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import type { ColourRole } from "@/styles/palette";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({
  name,
  size = 24,
  colour = "onSurfaceVariant",
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[colour]}
    />
  );
}
