import type { SpiritFacts } from "@copita/validators/spirit";
import type { ReactElement } from "react";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { entryFormSchema, toTypedEntry } from "./entry-form";
import { FactInputs } from "./FactInputs";

interface ApprovalFormProps {
  spirit: SpiritFacts;
  /** Once any ruling is sent, edits are no longer worth asking about. */
  isUndecided: boolean;
  onApprove: (facts: SpiritFacts) => Promise<void>;
}

export function ApprovalForm({
  spirit,
  isUndecided,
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
      {isUndecided && <DiscardGuard submission={submission} />}
    </>
  );
}
