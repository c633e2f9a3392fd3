import { CODE_KINDS, type NewTradeShow } from "@copita/validators/code";
import { useStore } from "@tanstack/react-form";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { ModeratorScreen } from "@/components/moderation/ModeratorScreen";
import { Page } from "@/components/Page";
import { useNotice } from "@/contexts/notices";
import { useCreateCodeMutation } from "@/lib/api/codes";
import { codeFormSchema } from "./code-form";
import { KIND_LABELS } from "./kinds";

const KINDS = CODE_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

/** Opened with a trade show's fields, it starts a further code for that show. */
export function NewCodeScreen(): ReactElement {
  const {
    name = "",
    city = "",
    startDate = "",
  } = useLocalSearchParams<Partial<NewTradeShow>>();
  const showNotice = useNotice();
  const [createCode] = useCreateCodeMutation();
  const { form, submission } = useTaskForm({
    schema: codeFormSchema,
    initialValues: {
      kind: name === "" ? "promo" : "tradeshow",
      code: "",
      offer: "",
      maxUses: "",
      expiresAt: "",
      tradeShow: { name, city, startDate },
    },
    async onSubmit(terms) {
      await createCode(terms).unwrap();
      showNotice(`${terms.code} is ready to use.`);
      router.back();
    },
  });
  const kind = useStore(form.store, ({ values }) => values.kind);

  return (
    <ModeratorScreen title="New code">
      <Page>
        <Card>
          <form.AppField name="kind">
            {(field) => <field.ChipsInput label="Kind" choices={KINDS} />}
          </form.AppField>
          <form.AppField name="code">
            {(field) => (
              <field.TextInput
                label="Code"
                hint="Case, spaces and dashes do not count."
                autoCapitalize="characters"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <form.AppField name="offer">
            {(field) => (
              <field.TextInput
                label="Offer"
                hint="Members see this on their profile."
              />
            )}
          </form.AppField>
          <form.AppField name="maxUses">
            {(field) => (
              <field.TextInput label="Maximum uses" inputMode="numeric" />
            )}
          </form.AppField>
          <form.AppField name="expiresAt">
            {(field) => <field.DayInput label="Last day" />}
          </form.AppField>
        </Card>
        {kind === "tradeshow" && (
          <Card title="The show">
            <form.AppField name="tradeShow.name">
              {(field) => (
                <field.TextInput label="Name" autoCapitalize="words" />
              )}
            </form.AppField>
            <form.AppField name="tradeShow.city">
              {(field) => (
                <field.TextInput label="City" autoCapitalize="words" />
              )}
            </form.AppField>
            <form.AppField name="tradeShow.startDate">
              {(field) => <field.DayInput label="Start date" />}
            </form.AppField>
          </Card>
        )}
        <SubmitButton label="Create code" submission={submission} />
      </Page>
      <DiscardGuard submission={submission} />
    </ModeratorScreen>
  );
}
