import { verifyRequestSchema } from "@copita/validators/auth";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { useBackButton } from "@/hooks/use-back-button";
import { useRequestCodeMutation } from "@/lib/api/auth";
import { WelcomePage } from "./WelcomePage";

const schema = verifyRequestSchema.pick({ code: true });

interface CodeStepProps {
  email: string;
  onCode: (code: string) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({
  email,
  onCode,
  onBack,
}: CodeStepProps): ReactElement {
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const showNotice = useNotice();
  const attempt = useAttempt();
  useBackButton(onBack);

  const { form, submission } = useTaskForm({
    schema,
    initialValues: { code: "" },
    onSubmit: ({ code }) => onCode(code),
  });

  async function resend(): Promise<void> {
    await requestCode({ email }).unwrap();
    showNotice("A new code is on its way.");
  }

  return (
    <WelcomePage
      title="Check your e-mail"
      lead={`We sent a code to ${email}. It works for ten minutes.`}
    >
      <Card>
        <form.AppField name="code">
          {(field) => (
            <field.TextInput
              label="One-time code"
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              onSubmitEditing={submission.submit}
            />
          )}
        </form.AppField>
      </Card>
      <SubmitButton label="Continue" submission={submission} />
      <Button
        kind="outlined"
        label="Send a new code"
        isBusy={isResending}
        onPress={() => attempt(resend)}
      />
      <Button kind="plain" label="Use another address" onPress={onBack} />
    </WelcomePage>
  );
}
