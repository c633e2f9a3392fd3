import { codeRequestSchema } from "@copita/validators/auth";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { useBackButton } from "@/hooks/use-back-button";
import { useRequestCodeMutation } from "@/lib/api/auth";
import { WelcomePage } from "./WelcomePage";

interface EmailStepProps {
  title: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({
  title,
  initialEmail,
  onCodeSent,
  onBack,
}: EmailStepProps): ReactElement {
  const [requestCode] = useRequestCodeMutation();
  useBackButton(onBack);

  const { form, submission } = useTaskForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode({ email }).unwrap();
      onCodeSent(email);
    },
  });

  return (
    <WelcomePage
      title={title}
      lead="We'll e-mail you a six-digit code. There is no password to remember."
    >
      <Card>
        <form.AppField name="email">
          {(field) => (
            <field.TextInput
              label="E-mail"
              hint="Never shown to other members."
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={submission.submit}
            />
          )}
        </form.AppField>
      </Card>
      <SubmitButton label="Send code" submission={submission} />
      <Button kind="plain" label="Back" onPress={onBack} />
    </WelcomePage>
  );
}
