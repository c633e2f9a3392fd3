import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import {
  DatePickerInput,
  DatePickerModal,
  en,
  enGB,
  registerTranslation,
} from "react-native-paper-dates";
import { IconButton } from "@/components/IconButton";
import { toDay, typedDay } from "@/lib/days";
import { layout, RADIUS } from "@/styles/layout";
import { problemWith, useFieldContext } from "./contexts";
import { type InputWording, Labelled } from "./Labelled";

const IS_MONTH_FIRST = new Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.startsWith("en-US");
const LOCALE = IS_MONTH_FIRST ? "en" : "en-GB";
const PATTERN = IS_MONTH_FIRST ? "MM/DD/YYYY" : "DD/MM/YYYY";

registerTranslation(LOCALE, IS_MONTH_FIRST ? en : enGB);

/** A day such as "1990-04-23", typed or picked from a calendar. Empty is "". */
export function DayInput({
  label,
  hint = PATTERN,
}: InputWording): ReactElement {
  const { colors, animation } = useTheme();
  const field = useFieldContext<string>();
  const [picked, setPicked] = useState(
    field.state.value ? parseISO(field.state.value) : undefined,
  );
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const problem = problemWith(field);

  function pick({ date }: { date: Date | undefined }): void {
    setIsCalendarOpen(false);
    if (!date) return;
    setPicked(date);
    field.handleChange(toDay(date));
  }

  return (
    <Labelled
      label={label}
      hint={hint}
      problem={problem && `${problem} Write it as ${PATTERN}.`}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <DatePickerInput
            aria-label={label}
            accessibilityHint={PATTERN}
            locale={LOCALE}
            inputMode="start"
            mode="outlined"
            withModal={false}
            withDateFormatInLabel={false}
            hideValidationErrors
            hasError={Boolean(problem)}
            value={picked}
            // The library's own reading turns 31 February into 3 March, so we read the text.
            onChange={() => {}}
            onChangeText={(text = "") =>
              field.handleChange(typedDay(text, IS_MONTH_FIRST))
            }
            outlineStyle={styles.outline}
            style={{ backgroundColor: colors.surface }}
          />
        </View>
        <IconButton
          isTonal
          icon="calendar-outline"
          label="Open the calendar"
          onPress={() => setIsCalendarOpen(true)}
        />
      </View>
      {isCalendarOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALE}
          label={label}
          date={picked}
          allowEditing={false}
          startWeekOnMonday={!IS_MONTH_FIRST}
          startYear={1900}
          endYear={new Date().getFullYear() + 10}
          animationType={animation.scale === 0 ? "none" : "fade"}
          onConfirm={pick}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: RADIUS.control } });
