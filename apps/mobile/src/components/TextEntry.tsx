import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useTheme } from "react-native-paper";
import { FONTS } from "@/styles/fonts";

/** A bare text input in the theme's colours. In a sheet, it lifts the sheet above the keyboard. */
export function TextEntry({ style, ...props }: TextInputProps): ReactElement {
  const { colors, dark } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? "dark" : "light"}
      style={[styles.entry, { color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  entry: { fontFamily: FONTS.regular, fontSize: 16 },
});
