import type { MD3Theme } from "react-native-paper";

type Palette = MD3Theme["colors"];
export type ColourRole = Exclude<keyof Palette, "elevation">;

const LIGHT = {
  background: "#FAF6EF",
  surface: "#FFFFFF",
  surfaceVariant: "#F1E8DA",
  onSurface: "#221A12",
  onSurfaceVariant: "#574838",
  primary: "#8A4510",
  onPrimary: "#FFFFFF",
  primaryContainer: "#FBE3C5",
  onPrimaryContainer: "#3B1C00",
  tertiaryContainer: "#D5EFE2",
  onTertiaryContainer: "#14503D",
  outline: "#857461",
  outlineVariant: "#E4D8C6",
  error: "#A3261B",
  onError: "#FFFFFF",
  errorContainer: "#FBDDD7",
  onErrorContainer: "#5C130C",
};

const DARK: typeof LIGHT = {
  background: "#17120D",
  surface: "#221B14",
  surfaceVariant: "#33291E",
  onSurface: "#F3EADD",
  onSurfaceVariant: "#CDBDA8",
  primary: "#F2B66D",
  onPrimary: "#3B1C00",
  primaryContainer: "#5C3208",
  onPrimaryContainer: "#FBE3C5",
  tertiaryContainer: "#17402F",
  onTertiaryContainer: "#A9E5CB",
  outline: "#988873",
  outlineVariant: "#3D3225",
  error: "#FFB0A3",
  onError: "#4A0D07",
  errorContainer: "#6B1D14",
  onErrorContainer: "#FBDDD7",
};

/** Fills in every other role that Paper has, so that none of its purple shows. */
function complete(own: typeof LIGHT, opposite: typeof LIGHT): Palette {
  const { surface, surfaceVariant, onSurface } = own;
  return {
    ...own,
    onBackground: onSurface,
    secondary: own.onSurfaceVariant,
    onSecondary: surface,
    secondaryContainer: own.primaryContainer,
    onSecondaryContainer: own.onPrimaryContainer,
    tertiary: own.onTertiaryContainer,
    onTertiary: own.tertiaryContainer,
    inverseSurface: opposite.surfaceVariant,
    inverseOnSurface: opposite.onSurface,
    inversePrimary: opposite.primary,
    surfaceDisabled: surfaceVariant,
    onSurfaceDisabled: own.outline,
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "#00000099",
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surfaceVariant,
      level5: surfaceVariant,
    },
  };
}

export const PALETTES = {
  light: complete(LIGHT, DARK),
  dark: complete(DARK, LIGHT),
};
