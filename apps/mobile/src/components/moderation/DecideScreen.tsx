import type {
  QueuedSuggestion,
  SuggestionRuling,
} from "@copita/validators/moderation";
import type { SpiritSummary } from "@copita/validators/spirit";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { Question } from "@/components/Question";
import { Loaded, MessageView } from "@/components/StatusViews";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import {
  useQueuedSuggestionsQuery,
  useRuleOnSuggestionMutation,
} from "@/lib/api/moderation";
import { ApprovalForm } from "./ApprovalForm";
import { ModeratorScreen } from "./ModeratorScreen";
import { RejectionSheet } from "./RejectionSheet";
import { SuggestionEvidence } from "./SuggestionEvidence";
import { TwinFinder } from "./TwinFinder";

const CONFIRMATIONS: Record<SuggestionRuling["ruling"], string> = {
  approve: "The suggestion is approved.",
  twin: "Marked as a twin.",
  reject: "The suggestion is rejected.",
};

export function DecideScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQueuedSuggestionsQuery();
  const suggestion = query.data?.items.find((queued) => queued.id === id);

  return (
    <ModeratorScreen title="Suggestion">
      <Loaded query={query}>
        {() =>
          suggestion ? (
            <Decision suggestion={suggestion} />
          ) : (
            <MessageView
              icon="check-all"
              title="Decided"
              message="This suggestion has left the queue."
            />
          )
        }
      </Loaded>
    </ModeratorScreen>
  );
}

function Decision({
  suggestion,
}: {
  suggestion: QueuedSuggestion;
}): ReactElement {
  const { id, kind, spirit, twins } = suggestion;
  const attempt = useAttempt();
  const showNotice = useNotice();
  const [ruleOnSuggestion, { isLoading, isSuccess }] =
    useRuleOnSuggestionMutation();
  const [twin, setTwin] = useState<SpiritSummary | null>(null);
  const [isRejecting, setIsRejecting] = useState(false);

  async function rule(ruling: SuggestionRuling): Promise<void> {
    await ruleOnSuggestion({ id, ...ruling }).unwrap();
    showNotice(CONFIRMATIONS[ruling.ruling]);
    router.back();
  }

  return (
    <Page>
      <SuggestionEvidence suggestion={suggestion} />
      {kind === "barcode" && (
        <Button
          label="Approve"
          isBusy={isLoading}
          onPress={() => attempt(() => rule({ ruling: "approve" }))}
        />
      )}
      <TwinFinder
        title={kind === "spirit" ? "Is it a twin?" : "Is it on another bottle?"}
        spirit={spirit}
        likely={twins}
        onPick={setTwin}
      />
      {kind === "spirit" && (
        <ApprovalForm
          isUndecided={!isLoading && !isSuccess}
          spirit={spirit}
          onApprove={(facts) => rule({ ruling: "approve", facts })}
        />
      )}
      <Button
        kind="danger"
        label="Reject"
        onPress={() => setIsRejecting(true)}
      />

      {isRejecting && (
        <RejectionSheet
          onReject={(reason) => rule({ ruling: "reject", reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
      {twin && (
        <Question
          title={`Is it ${twin.name}?`}
          message="What was suggested moves to that entry. This can't be undone."
          yesLabel="Mark as twin"
          isBusy={isLoading}
          onYes={() =>
            attempt(() => rule({ ruling: "twin", spiritId: twin.id }))
          }
          onNo={() => setTwin(null)}
        />
      )}
    </Page>
  );
}
