import { type AnyFieldApi, createFormHookContexts } from "@tanstack/react-form";

export const { fieldContext, formContext, useFieldContext } =
  createFormHookContexts();

/** The first thing that the form's schema found wrong with a field. */
export function problemWith(field: AnyFieldApi): string | undefined {
  return field.state.meta.errors[0]?.message;
}
