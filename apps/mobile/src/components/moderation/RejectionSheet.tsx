import { rejectionSchema } from "@copita/validators/moderation";
import type { ReactElement } from "react";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Sheet } from "@/components/Sheet";

interface RejectionSheetProps {
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function RejectionSheet({
  onReject,
  onClose,
}: RejectionSheetProps): ReactElement {
  const { form, submission } = useTaskForm({
    schema: rejectionSchema,
    initialValues: { reason: "" },
    onSubmit: ({ reason }) => onReject(reason),
  });

  return (
    <Sheet title="Reject" onClose={onClose}>
      <form.AppField name="reason">
        {(field) => (
          <field.TextInput
            label="Reason"
            hint="The author sees this."
            multiline
          />
        )}
      </form.AppField>
      <SubmitButton label="Reject suggestion" submission={submission} />
    </Sheet>
  );
}
