import type { SpiritPage } from "@copita/validators/spirit-page";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useTaskForm } from "@/components/form/use-task-form";
import { Page } from "@/components/Page";
import { Loaded } from "@/components/StatusViews";
import { useNotice } from "@/contexts/notices";
import { useFixSpiritMutation } from "@/lib/api/moderation";
import { useSpiritPageQuery } from "@/lib/api/spirit-page";
import { entryFormSchema, toTypedEntry } from "./entry-form";
import { FactInputs } from "./FactInputs";
import { ModeratorScreen } from "./ModeratorScreen";
import { SpiritImageCard } from "./SpiritImageCard";

export function EditSpiritScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSpiritPageQuery(id);

  return (
    <ModeratorScreen
      title="Fix entry"
      actions={
        <Button
          kind="plain"
          isCompact
          icon="call-merge"
          label="Merge"
          onPress={() => router.replace(`/merge-spirit/${id}`)}
        />
      }
    >
      <Loaded query={query}>{(spirit) => <EntryForm spirit={spirit} />}</Loaded>
    </ModeratorScreen>
  );
}

function EntryForm({ spirit }: { spirit: SpiritPage }): ReactElement {
  const showNotice = useNotice();
  const [fixSpirit] = useFixSpiritMutation();

  const { form, submission } = useTaskForm({
    schema: entryFormSchema,
    initialValues: toTypedEntry(spirit),
    async onSubmit(entry) {
      await fixSpirit({ id: spirit.id, ...entry }).unwrap();
      showNotice("The entry is saved.");
      router.back();
    },
  });

  return (
    <Page>
      <SpiritImageCard spirit={spirit} />
      <FactInputs form={form} />
      <Card>
        <form.AppField name="officialNotes">
          {(field) => <field.TextInput label="Tasting notes" multiline />}
        </form.AppField>
        <form.AppField name="barcodes">
          {(field) => (
            <field.TextInput label="Barcodes" hint="One a line." multiline />
          )}
        </form.AppField>
      </Card>
      <SubmitButton label="Save" submission={submission} />
      <DiscardGuard submission={submission} />
    </Page>
  );
}
