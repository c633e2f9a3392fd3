import { ThemeProvider as RouterThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { ReducedMotionConfig, ReduceMotion } from "react-native-reanimated";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { paperTheme, routerTheme } from "@/styles/theme";

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => paperTheme(scheme, isMotionReduced),
    [scheme, isMotionReduced],
  );

  // The window shows around the keyboard's corners and behind a sliding screen.
  useEffect(
    () => void setBackgroundColorAsync(theme.colors.background),
    [theme],
  );

  return (
    <PaperProvider theme={theme}>
      {/* PaperProvider resets the theme's animation scale, so the theme is given again. */}
      <ThemeProvider theme={theme}>
        <RouterThemeProvider value={routerTheme(theme)}>
          {isMotionReduced && (
            <ReducedMotionConfig mode={ReduceMotion.Always} />
          )}
          <StatusBar style="auto" />
          {children}
        </RouterThemeProvider>
      </ThemeProvider>
    </PaperProvider>
  );
}
