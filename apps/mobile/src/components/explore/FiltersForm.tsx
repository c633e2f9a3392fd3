import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { countryChoice } from "@/components/form/CountryInput";
import { useTaskForm } from "@/components/form/use-task-form";
import { TYPE_CHOICES } from "@/components/spirit/type-choices";
import { useOriginsQuery } from "@/lib/api/catalog";
import { toFailure } from "@/lib/api/failure";
import { layout, SPACE } from "@/styles/layout";
import {
  AGE_CHOICES,
  ANY,
  type FilterChoices,
  filterChoicesSchema,
  NO_FILTERS,
  RATING_CHOICES,
} from "./filter-choices";

interface FiltersFormProps {
  applied: FilterChoices;
  onApply: (choices: FilterChoices) => void;
}

/** Edits a draft, so the list behind stays as it is until the member applies it. */
export function FiltersForm({
  applied,
  onApply,
}: FiltersFormProps): ReactElement {
  const origins = useOriginsQuery();
  const countries = (origins.data?.items ?? []).map(({ country }) =>
    countryChoice(country),
  );
  const { form, submission } = useTaskForm({
    schema: filterChoicesSchema,
    initialValues: applied,
    onSubmit: onApply,
  });

  return (
    <>
      <form.AppField name="type">
        {(field) => (
          <field.ChipsInput label="Type" choices={[ANY, ...TYPE_CHOICES]} />
        )}
      </form.AppField>
      <form.AppField name="country">
        {(field) => (
          <field.PickerInput
            label="Country"
            hint={
              origins.isError ? toFailure(origins.error).message : undefined
            }
            choices={[ANY, ...countries]}
          />
        )}
      </form.AppField>
      <form.AppField name="age">
        {(field) => (
          <field.ChipsInput
            label="Age in years"
            choices={[ANY, ...AGE_CHOICES]}
          />
        )}
      </form.AppField>
      <form.AppField name="minRating">
        {(field) => (
          <field.ChipsInput
            label="Minimum rating"
            choices={[ANY, ...RATING_CHOICES]}
          />
        )}
      </form.AppField>
      <View style={[layout.wrappingRow, styles.buttons]}>
        <Button
          kind="plain"
          label="Reset"
          onPress={() => form.reset(NO_FILTERS, { keepDefaultValues: true })}
        />
        <Button
          label="Show spirits"
          style={layout.grow}
          onPress={submission.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACE.sm },
});
