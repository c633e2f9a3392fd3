import type { MemberRuling, ReportedCase } from "@copita/validators/moderation";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Question } from "@/components/Question";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import {
  useRuleOnMemberMutation,
  useRuleOnReviewMutation,
} from "@/lib/api/moderation";
import { layout, SPACE } from "@/styles/layout";

export function ReportRulings({
  reported: { id, review, member },
}: {
  reported: ReportedCase;
}): ReactElement {
  const attempt = useAttempt();
  const showNotice = useNotice();
  const [ruleOnReview, reviewRuling] = useRuleOnReviewMutation();
  const [ruleOnMember, memberRuling] = useRuleOnMemberMutation();
  const [isAskingToSuspend, setIsAskingToSuspend] = useState(false);
  const isBusy = reviewRuling.isLoading || memberRuling.isLoading;

  function rule(ruling: MemberRuling): Promise<void> {
    setIsAskingToSuspend(false);
    return attempt(() =>
      (review ? ruleOnReview : ruleOnMember)({ id, ruling }).unwrap(),
    );
  }

  async function removeReview(): Promise<void> {
    await ruleOnReview({ id, ruling: "remove" }).unwrap();
    showNotice("The review is removed.", {
      label: "Restore",
      onPress: () => rule("restore"),
    });
  }

  return (
    <View style={[layout.wrappingRow, styles.rulings]}>
      <Button
        kind="tonal"
        isCompact
        label={review ? "Restore" : "Dismiss"}
        disabled={isBusy}
        onPress={() => rule("restore")}
      />
      {review && (
        <Button
          kind="outlined"
          isCompact
          label="Remove"
          disabled={isBusy}
          onPress={() => attempt(removeReview)}
        />
      )}
      {member && (
        <Button
          kind="danger"
          isCompact
          label="Suspend"
          disabled={isBusy}
          onPress={() => setIsAskingToSuspend(true)}
        />
      )}
      {member && isAskingToSuspend && (
        <Question
          title={`Suspend ${member.displayName}?`}
          message="They are signed out until a moderator restores them, and their pending gifts are cancelled."
          yesLabel={review ? "Remove and suspend" : "Suspend member"}
          onYes={() => rule("suspend")}
          onNo={() => setIsAskingToSuspend(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rulings: { padding: SPACE.edge, paddingTop: 0 },
});
