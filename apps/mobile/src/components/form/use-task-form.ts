import {
  createFormHook,
  revalidateLogic,
  type StandardSchemaV1,
  useStore,
} from "@tanstack/react-form";
import { useState } from "react";
import type { z } from "zod";
import { toFailure } from "@/lib/api/failure";
import { AromaInput } from "./AromaInput";
import { ChipsInput } from "./ChipsInput";
import { fieldContext, formContext } from "./contexts";
import { CountryInput } from "./CountryInput";
import { DayInput } from "./DayInput";
import { PickerInput } from "./PickerInput";
import type { Submission } from "./SubmitButton";
import { TextInput } from "./TextInput";

// With more fields than this, the one at fault may be out of sight from the button.
const MOST_FIELDS_IN_VIEW = 3;

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    AromaInput,
    ChipsInput,
    CountryInput,
    DayInput,
    PickerInput,
    TextInput,
  },
  formComponents: {},
});

// TanStack Form has a type parameter for each moment at which it can validate. We use one of them.
type Unused = undefined;
type SchemaForm<Typed> = ReturnType<
  typeof useAppForm<
    Typed,
    Unused,
    Unused,
    Unused,
    Unused,
    Unused,
    Unused,
    Unused,
    StandardSchemaV1<Typed, unknown>,
    Unused,
    Unused,
    unknown
  >
>;

interface Task<Typed, Parsed> {
  /** Turns what was typed into what `onSubmit` gets, and words each field's error. */
  schema: z.ZodType<Parsed, Typed>;
  initialValues: NoInfer<Typed>;
  onSubmit: (values: Parsed) => Promise<unknown> | void;
}

export interface TaskForm<Typed> {
  form: SchemaForm<Typed>;
  submission: Submission;
}

/** A form that checks on submit, then as the member corrects it, and keeps its values if saving fails. */
export function useTaskForm<Typed, Parsed>({
  schema,
  initialValues,
  onSubmit,
}: Task<Typed, Parsed>): TaskForm<Typed> {
  const [failure, setFailure] = useState<string>();
  const [sentValues, setSentValues] = useState<Typed>();

  const onDynamic: StandardSchemaV1<Typed, unknown> = schema;
  const form: SchemaForm<Typed> = useAppForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic },
    onSubmit: async ({ value }) => {
      setFailure(undefined);
      setSentValues(value);
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        setFailure(toFailure(error).message);
        setSentValues(undefined);
      }
    },
  });
  const isBusy = useStore(form.store, (state) => state.isSubmitting);
  const hasUnsavedEdits = useStore(
    form.store,
    (state) => !state.isDefaultValue && state.values !== sentValues,
  );

  const pointerToProblem = useStore(
    form.store,
    ({ isFieldsValid, fieldMeta }) =>
      !isFieldsValid && Object.keys(fieldMeta).length > MOST_FIELDS_IN_VIEW
        ? "Correct what is marked above."
        : undefined,
  );

  function submit(): void {
    if (!form.state.isSubmitting) void form.handleSubmit();
  }

  return {
    form,
    submission: {
      submit,
      isBusy,
      hasUnsavedEdits,
      failure: pointerToProblem ?? failure,
    },
  };
}
