import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTheme } from "react-native-paper";

export function ScreenStack({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { animation } = useTheme();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: animation.scale === 0 ? "none" : "default",
      }}
    >
      {children}
    </Stack>
  );
}
