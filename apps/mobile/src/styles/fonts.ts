import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import type { MD3Theme } from "react-native-paper";

export const FONT_FILES = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
};

export const FONTS = {
  title: "Fraunces_600SemiBold",
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
} as const;

type TypeScale = MD3Theme["fonts"];
export type TextVariant = Exclude<`${keyof TypeScale}`, "default">;

// Each file holds one weight. Asking Android for a bolder one makes it fall back to the system font.
function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TypeScale["bodyLarge"] {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: "normal",
    letterSpacing: 0,
  };
}

export const TYPE_SCALE: TypeScale = {
  default: {
    fontFamily: FONTS.regular,
    fontWeight: "normal",
    letterSpacing: 0,
  },
  displayLarge: face(FONTS.title, 48, 56),
  displayMedium: face(FONTS.title, 44, 52),
  displaySmall: face(FONTS.title, 36, 44),
  headlineLarge: face(FONTS.title, 30, 38),
  headlineMedium: face(FONTS.title, 26, 32),
  headlineSmall: face(FONTS.title, 22, 28),
  titleLarge: face(FONTS.title, 19, 26),
  titleMedium: face(FONTS.strong, 16, 22),
  titleSmall: face(FONTS.strong, 14, 20),
  labelLarge: face(FONTS.strong, 16, 22),
  labelMedium: face(FONTS.strong, 14, 20),
  labelSmall: face(FONTS.strong, 14, 20),
  bodyLarge: face(FONTS.regular, 16, 23),
  bodyMedium: face(FONTS.regular, 14, 20),
  bodySmall: face(FONTS.regular, 14, 20),
};
