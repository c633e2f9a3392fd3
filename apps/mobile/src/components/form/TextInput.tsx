import { type ReactElement, useState } from "react";
import { StyleSheet, type TextInputProps } from "react-native";
import { TextEntry } from "@/components/TextEntry";
import { problemWith, useFieldContext } from "./contexts";
import { type InputWording, Labelled, useInputBox } from "./Labelled";

export function TextInput({
  label,
  hint,
  style,
  ...props
}: InputWording & TextInputProps): ReactElement {
  const field = useFieldContext<string>();
  const [isFocused, setIsFocused] = useState(false);
  const problem = problemWith(field);
  const box = useInputBox(problem, isFocused);

  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <TextEntry
        aria-label={label}
        value={field.state.value}
        onChangeText={field.handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[box, props.multiline && styles.paragraph, style]}
        {...props}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  paragraph: { minHeight: 96, textAlignVertical: "top" },
});
