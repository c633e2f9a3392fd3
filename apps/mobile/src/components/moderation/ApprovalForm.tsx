import type { SpiritFacts } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { entryFormSchema, toTypedEntry } from "./entry-form";
import { FactInputs } from "./FactInputs";

interface ApprovalFormProps {
  spirit: SpiritFacts;
  onApprove: (facts: SpiritFacts) => Promise<void>;
}

export function ApprovalForm({
  spirit,
  onApprove,
}: ApprovalFormProps): ReactElement {
  const { form, submission } = useTaskForm({
    schema: entryFormSchema,
    initialValues: toTypedEntry(spirit),
    onSubmit: onApprove,
  });

  return (
    <>
      <FactInputs form={form} />
      <SubmitButton label="Approve" submission={submission} />
    </>
  );
}
