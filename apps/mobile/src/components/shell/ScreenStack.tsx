import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTheme } from "react-native-paper";

interface ScreenStackProps {
  /** From iOS 26 a swipe anywhere goes back, which would compete with a slider. */
  isEdgeSwipeOnly?: boolean;
  children?: ReactNode;
}

export function ScreenStack({
  isEdgeSwipeOnly,
  children,
}: ScreenStackProps): ReactElement {
  const { animation } = useTheme();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: animation.scale === 0 ? "none" : "default",
        ...(isEdgeSwipeOnly && { fullScreenGestureEnabled: false }),
      }}
    >
      {children}
    </Stack>
  );
}
