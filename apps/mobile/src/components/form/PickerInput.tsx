import { type ReactElement, useState } from "react";
import { type Choice, ChoiceSheet } from "@/components/ChoiceSheet";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { layout } from "@/styles/layout";
import { problemWith, useFieldContext } from "./contexts";
import { type InputWording, Labelled, useInputBox } from "./Labelled";

/** One of many choices, picked in a sheet. The value is "" until one is. */
export function PickerInput({
  choices,
  ...wording
}: InputWording & { choices: readonly Choice[] }): ReactElement {
  const field = useFieldContext<string>();
  const [isPicking, setIsPicking] = useState(false);
  const problem = problemWith(field);
  const box = useInputBox(problem);
  const chosenLabel = choices.find(
    ({ value }) => value === field.state.value,
  )?.label;

  return (
    <Labelled {...wording} problem={problem}>
      <Tappable
        aria-label={wording.label}
        aria-valuetext={chosenLabel}
        onPress={() => setIsPicking(true)}
        style={[layout.row, box]}
      >
        <Text
          colour={chosenLabel ? "onSurface" : "onSurfaceVariant"}
          style={layout.fill}
        >
          {chosenLabel ?? "Choose"}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      {isPicking && (
        <ChoiceSheet
          title={wording.label}
          choices={choices}
          chosen={field.state.value}
          onChoose={field.handleChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Labelled>
  );
}
