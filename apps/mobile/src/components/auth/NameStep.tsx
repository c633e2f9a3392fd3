import { introductionSchema } from "@copita/validators/auth";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { z } from "zod";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Caption } from "@/components/Text";
import { useBackButton } from "@/hooks/use-back-button";
import { useServerPage } from "@/hooks/use-server-page";
import { layout } from "@/styles/layout";
import { WelcomePage } from "./WelcomePage";

export type Introduction = z.infer<typeof introductionSchema>;

interface NameStepProps {
  initialValues: Introduction;
  onIntroduced: (introduction: Introduction) => Promise<void>;
  onBack: () => void;
}

export function NameStep({
  initialValues,
  onIntroduced,
  onBack,
}: NameStepProps): ReactElement {
  const openPage = useServerPage();
  const { form, submission } = useTaskForm({
    schema: introductionSchema,
    initialValues,
    onSubmit: onIntroduced,
  });
  useBackButton(onBack);

  return (
    <WelcomePage
      title="What shall we call you?"
      lead="Other members see this name on your reviews and gifts."
    >
      <Card>
        <form.AppField name="displayName">
          {(field) => (
            <field.TextInput
              label="Display name"
              autoComplete="nickname"
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="promoCode">
          {(field) => (
            <field.TextInput
              label="Promo or referral code"
              hint="Optional"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </Card>
      <SubmitButton label="Create account" submission={submission} />
      <Caption style={layout.centredText}>
        By continuing you accept our terms and privacy policy.
      </Caption>
      <View style={[layout.wrappingRow, layout.centred]}>
        <Button kind="plain" isCompact label="Back" onPress={onBack} />
        <Button
          kind="plain"
          isCompact
          label="Terms"
          onPress={() => openPage("/terms")}
        />
        <Button
          kind="plain"
          isCompact
          label="Privacy"
          onPress={() => openPage("/privacy")}
        />
      </View>
    </WelcomePage>
  );
}
