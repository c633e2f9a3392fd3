import { LXR_REWARDS } from "@copita/common/lxr";
import { suggestedFactsSchema } from "@copita/validators/suggestion";
import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { SubmitButton } from "@/components/form/SubmitButton";
import { typedNumber, typedText } from "@/components/form/typed-schemas";
import { useTaskForm } from "@/components/form/use-task-form";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { TYPE_CHOICES } from "@/components/spirit/type-choices";
import { Text } from "@/components/Text";
import { useNotice } from "@/contexts/notices";
import { usePickScanned } from "@/hooks/scan/use-pick-scanned";
import { useSuggestSpiritMutation } from "@/lib/api/suggestions";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { scanEnded, selectLatestScan } from "@/store/scan/slice";
import { LikelyTwins } from "./LikelyTwins";
import { ScanEvidence } from "./ScanEvidence";

const rules = suggestedFactsSchema.shape;
const schema = z.object({
  name: rules.name,
  type: typedText(rules.type),
  producer: typedText(rules.producer),
  country: typedText(rules.country),
  abvPct: typedNumber(rules.abvPct),
});

export function SuggestScreen(): ReactElement {
  const { name = "", scanId } = useLocalSearchParams<{
    name?: string;
    scanId?: string;
  }>();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const pickScanned = usePickScanned(router.navigate);
  const [suggestSpirit] = useSuggestSpiritMutation();
  const [id] = useState(randomUUID);
  const latestScan = useAppSelector(selectLatestScan);
  const scan = latestScan?.scanId === scanId ? latestScan : null;

  const { form, submission } = useTaskForm({
    schema,
    initialValues: { name, type: "", producer: "", country: "", abvPct: "" },
    async onSubmit(facts) {
      const evidence = {
        photoUrl: scan?.photoUrl,
        barcode: scan?.unknownBarcode ?? undefined,
      };
      const { spirit } = await suggestSpirit({
        id,
        ...facts,
        ...evidence,
      }).unwrap();
      dispatch(scanEnded());
      showNotice("Thank you. A moderator will check it.");
      router.replace(`/spirit/${spirit.id}`);
    },
  });

  function openTwin(spiritId: string): void {
    if (scan) pickScanned(spiritId);
    else router.navigate(`/spirit/${spiritId}`);
  }

  return (
    <Screen title="Suggest new spirit">
      <Page>
        <Text colour="onSurfaceVariant">
          You can put it in your cellar at once, and you earn{" "}
          {LXR_REWARDS.suggestionApproved} LXR when a moderator approves it.
        </Text>
        {scan && <ScanEvidence scan={scan} />}
        <Card>
          <form.AppField name="name">
            {(field) => (
              <>
                <field.TextInput
                  label="Name"
                  hint="As on the label, with its age or edition."
                  autoCapitalize="words"
                  autoCorrect={false}
                />
                <LikelyTwins name={field.state.value} onOpen={openTwin} />
              </>
            )}
          </form.AppField>
          <form.AppField name="type">
            {(field) => (
              <field.ChipsInput label="Type" choices={TYPE_CHOICES} />
            )}
          </form.AppField>
          <form.AppField name="producer">
            {(field) => (
              <field.TextInput
                label="Producer"
                hint="Optional"
                autoCapitalize="words"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <form.AppField name="country">
            {(field) => <field.CountryInput label="Country" isOptional />}
          </form.AppField>
          <form.AppField name="abvPct">
            {(field) => (
              <field.TextInput
                label="ABV (%)"
                hint="Optional"
                inputMode="decimal"
              />
            )}
          </form.AppField>
        </Card>
        <SubmitButton label="Send suggestion" submission={submission} />
      </Page>
      <DiscardGuard submission={submission} />
    </Screen>
  );
}
