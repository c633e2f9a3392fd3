import { typedCodeSchema } from "@copita/validators/code";
import type { ReactElement } from "react";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Sheet } from "@/components/Sheet";
import { useNotice } from "@/contexts/notices";
import { useRedeemCodeMutation } from "@/lib/api/codes";

export function CodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="I have a code" onClose={onClose}>
      <CodeForm onRedeemed={onClose} />
    </Sheet>
  );
}

function CodeForm({ onRedeemed }: { onRedeemed: () => void }): ReactElement {
  const showNotice = useNotice();
  const [redeem] = useRedeemCodeMutation();
  const { form, submission } = useTaskForm({
    schema: typedCodeSchema,
    initialValues: { code: "" },
    async onSubmit(typed) {
      const { offer } = await redeem(typed).unwrap();
      showNotice(`Your offer is active: ${offer}`);
      onRedeemed();
    },
  });

  return (
    <>
      <form.AppField name="code">
        {(field) => (
          <field.TextInput
            label="Code"
            hint="A promo, referral or trade-show code."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={submission.submit}
          />
        )}
      </form.AppField>
      <SubmitButton label="Apply code" submission={submission} />
    </>
  );
}
