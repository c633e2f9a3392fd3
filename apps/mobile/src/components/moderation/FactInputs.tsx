import { STYLES_BY_TYPE } from "@copita/common/styles";
import { capitalise } from "@copita/common/wording";
import { spiritTypeSchema } from "@copita/validators/spirit";
import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import type { TaskForm } from "@/components/form/use-task-form";
import { TYPE_CHOICES } from "@/components/spirit/type-choices";
import type { TypedEntry } from "./entry-form";

const NO_STYLE = { value: "", label: "None" };

export function FactInputs({
  form,
}: Pick<TaskForm<TypedEntry>, "form">): ReactElement {
  const type = useStore(form.store, ({ values }) =>
    spiritTypeSchema.parse(values.type),
  );
  const styles = STYLES_BY_TYPE[type].map((style) => ({
    value: style,
    label: capitalise(style),
  }));

  return (
    <Card title="Facts">
      <form.AppField name="name">
        {(field) => <field.TextInput label="Name" autoCorrect={false} />}
      </form.AppField>
      <form.AppField
        name="type"
        listeners={{ onChange: () => form.setFieldValue("style", "") }}
      >
        {(field) => <field.PickerInput label="Type" choices={TYPE_CHOICES} />}
      </form.AppField>
      <form.AppField name="style">
        {(field) => (
          <field.PickerInput label="Style" choices={[NO_STYLE, ...styles]} />
        )}
      </form.AppField>
      <form.AppField name="producer">
        {(field) => <field.TextInput label="Producer" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="country">
        {(field) => <field.CountryInput label="Country" isOptional />}
      </form.AppField>
      <form.AppField name="region">
        {(field) => <field.TextInput label="Region" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="abvPct">
        {(field) => <field.TextInput label="ABV (%)" inputMode="decimal" />}
      </form.AppField>
      <form.AppField name="ageYears">
        {(field) => (
          <field.TextInput label="Age in years" inputMode="numeric" />
        )}
      </form.AppField>
    </Card>
  );
}
