import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import Svg, { Path } from "react-native-svg";

export function CopitaGlass({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size / 2} height={size} viewBox="25 0 50 100">
      <Path d="M32.5 42h35c0 12-7 21-17.5 21S32.5 54 32.5 42z" fill="#D98A2B" />
      <Path
        d="M39 8h22c1 12 7 22 7 34 0 12-7 21-18 21S32 54 32 42c0-12 6-22 7-34zM50 63v27M36 92q14-4 28 0"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
