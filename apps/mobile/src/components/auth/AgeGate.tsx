import { drinkingAgeIn, isOfDrinkingAge } from "@copita/common/age";
import { type AgeProof, ageProofSchema } from "@copita/validators/auth";
import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DrinkResponsibly } from "@/components/DrinkResponsibly";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { useLazyDrinkingAgesQuery } from "@/lib/api/auth";
import { toDay } from "@/lib/days";
import { WelcomePage } from "./WelcomePage";

interface AgeGateProps {
  onPass: (proof: AgeProof) => void;
  /** Under the main button. */
  children?: ReactNode;
}

/** Judged on the phone, so that the birth date of someone who fails never leaves it. */
export function AgeGate({ onPass, children }: AgeGateProps): ReactElement {
  const [loadDrinkingAges] = useLazyDrinkingAgesQuery();
  const [unmetAge, setUnmetAge] = useState<number | null>(null);

  const { form, submission } = useTaskForm({
    schema: ageProofSchema,
    initialValues: { birthDate: "", country: "" },
    async onSubmit(proof): Promise<void> {
      const ages = await loadDrinkingAges().unwrap();
      if (isOfDrinkingAge(proof, ages, toDay(new Date()))) return onPass(proof);
      setUnmetAge(drinkingAgeIn(proof.country, ages));
      form.reset();
    },
  });

  if (unmetAge !== null) {
    return (
      <WelcomePage
        title="Copita is for adults"
        lead={`You must be at least ${unmetAge} to use Copita in your country. We have kept nothing that you entered.`}
      >
        <Button
          kind="outlined"
          label="Back"
          onPress={() => setUnmetAge(null)}
        />
      </WelcomePage>
    );
  }

  return (
    <WelcomePage
      title="Welcome to Copita"
      lead="Know any bottle from its label. First, we need to check that you are of legal drinking age."
    >
      <Card>
        <form.AppField name="birthDate">
          {(field) => <field.DayInput label="Birth date" />}
        </form.AppField>
        <form.AppField name="country">
          {(field) => <field.CountryInput label="Country" />}
        </form.AppField>
      </Card>
      <SubmitButton label="Continue" submission={submission} />
      {children}
      <DrinkResponsibly />
    </WelcomePage>
  );
}
