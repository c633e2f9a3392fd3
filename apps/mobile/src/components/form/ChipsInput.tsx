import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import type { Choice } from "@/components/ChoiceSheet";
import { layout } from "@/styles/layout";
import { problemWith, useFieldContext } from "./contexts";
import { type InputWording, Labelled } from "./Labelled";

/** One of a few choices, all in view. */
export function ChipsInput({
  choices,
  ...wording
}: InputWording & { choices: readonly Choice[] }): ReactElement {
  const field = useFieldContext<string>();

  return (
    <Labelled {...wording} problem={problemWith(field)}>
      <View
        role="radiogroup"
        aria-label={wording.label}
        style={layout.wrappingRow}
      >
        {choices.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isChosen={value === field.state.value}
            onPress={() => field.handleChange(value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
