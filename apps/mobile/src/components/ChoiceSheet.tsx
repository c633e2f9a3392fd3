import { foldText } from "@copita/common/fold";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout, TOUCH_TARGET } from "@/styles/layout";
import { Icon } from "./Icon";
import { SearchBox } from "./SearchBox";
import { Sheet } from "./Sheet";
import { Tappable } from "./Tappable";
import { Caption, Text } from "./Text";

const MOST_WITHOUT_SEARCH = 12;

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** Other words that find it. */
  keywords?: string;
}

interface ChoicesProps<Value extends string> {
  choices: readonly Choice<Value>[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
}

interface ChoiceSheetProps<Value extends string> extends ChoicesProps<Value> {
  title: string;
  onClose: () => void;
}

/** Picks one of a list and closes. A long list can be searched. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const isLong = choices.length > MOST_WITHOUT_SEARCH;
  const List = isLong ? SearchableChoices : Choices;

  function choose(value: Value): void {
    onChoose(value);
    onClose();
  }

  return (
    <Sheet title={title} isTall={isLong} onClose={onClose}>
      <List choices={choices} chosen={chosen} onChoose={choose} />
    </Sheet>
  );
}

function SearchableChoices<Value extends string>({
  choices,
  ...props
}: ChoicesProps<Value>): ReactElement {
  const [text, setText] = useState("");
  const wanted = foldText(text);
  const found = choices.filter(({ label, keywords = "" }) =>
    ` ${foldText(`${label} ${keywords}`)}`.includes(` ${wanted}`),
  );

  return (
    <>
      <SearchBox label="Search" text={text} onChangeText={setText} />
      {found.length === 0 && (
        <Caption>Nothing matches. Try fewer letters.</Caption>
      )}
      <Choices choices={found} {...props} />
    </>
  );
}

function Choices<Value extends string>({
  choices,
  chosen,
  onChoose,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {choices.map(({ value, label }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[layout.row, styles.choice]}
        >
          <Text style={layout.fill}>{label}</Text>
          {value === chosen && <Icon name="check" colour="primary" />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: TOUCH_TARGET } });
