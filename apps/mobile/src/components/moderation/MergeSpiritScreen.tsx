import type { SpiritSummary } from "@copita/validators/spirit";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { CardFrame } from "@/components/Card";
import { Page } from "@/components/Page";
import { Question } from "@/components/Question";
import { SpiritRow } from "@/components/spirit/SpiritRow";
import { Loaded } from "@/components/StatusViews";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { useMergeSpiritMutation } from "@/lib/api/moderation";
import { useSpiritPageQuery } from "@/lib/api/spirit-page";
import { useLikelyTwinsQuery } from "@/lib/api/suggestions";
import { ModeratorScreen } from "./ModeratorScreen";
import { TwinFinder } from "./TwinFinder";

export function MergeSpiritScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSpiritPageQuery(id);

  return (
    <ModeratorScreen title="Merge">
      <Loaded query={query}>
        {(spirit) => <SurvivorChoice twin={spirit} />}
      </Loaded>
    </ModeratorScreen>
  );
}

function SurvivorChoice({ twin }: { twin: SpiritSummary }): ReactElement {
  const attempt = useAttempt();
  const showNotice = useNotice();
  const likely = useLikelyTwinsQuery(twin.name).data?.items ?? [];
  const [mergeSpirit, { isLoading }] = useMergeSpiritMutation();
  const [survivor, setSurvivor] = useState<SpiritSummary | null>(null);

  async function mergeInto({ id, name }: SpiritSummary): Promise<void> {
    await mergeSpirit({ id: twin.id, survivorId: id }).unwrap();
    showNotice(`Merged into ${name}.`);
    router.back();
  }

  return (
    <Page>
      <CardFrame>
        <SpiritRow spirit={twin} aside={null} />
      </CardFrame>
      <TwinFinder
        title="Merge it into"
        spirit={twin}
        likely={likely}
        onPick={setSurvivor}
      />
      {survivor && (
        <Question
          title={`Merge into ${survivor.name}?`}
          message={`${twin.name} leaves the catalog. Its reviews, bottles, barcodes, gifts and scans move. This can't be undone.`}
          yesLabel="Merge them"
          isBusy={isLoading}
          onYes={() => attempt(() => mergeInto(survivor))}
          onNo={() => setSurvivor(null)}
        />
      )}
    </Page>
  );
}
