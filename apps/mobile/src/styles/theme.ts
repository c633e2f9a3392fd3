import { DefaultTheme, type Theme } from "expo-router";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { TYPE_SCALE } from "./fonts";
import { PALETTES } from "./palette";

export function paperTheme(
  scheme: keyof typeof PALETTES,
  isMotionReduced: boolean,
): MD3Theme {
  return {
    ...(scheme === "dark" ? MD3DarkTheme : MD3LightTheme),
    colors: PALETTES[scheme],
    fonts: TYPE_SCALE,
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export function routerTheme({ dark, colors }: MD3Theme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
