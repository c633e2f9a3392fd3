import type { MemberName } from "@copita/validators/user";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Question } from "@/components/Question";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import {
  useReportMemberMutation,
  useSetBlockedMutation,
} from "@/lib/api/safety";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";
import { layout } from "@/styles/layout";
import { ReportSheet } from "./ReportSheet";

export function MemberSafetyButtons({
  member: { id, displayName },
}: {
  member: MemberName;
}): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const showNotice = useNotice();
  const [setBlocked, { isLoading }] = useSetBlockedMutation();
  const [reportMember] = useReportMemberMutation();
  const [asking, setAsking] = useState<"report" | "block" | null>(null);

  async function block(): Promise<void> {
    await setBlocked({ id, isBlocked: true }).unwrap();
    router.back();
    showNotice(`${displayName} is blocked.`);
    // A cancelled gift frees the bottle that it had reserved.
    await dispatch(refreshCellar());
  }

  return (
    <View style={[layout.wrappingRow, layout.centred]}>
      <Button
        kind="plain"
        isCompact
        icon="flag-outline"
        label="Report"
        onPress={() => setAsking("report")}
      />
      <Button
        kind="danger"
        isCompact
        icon="cancel"
        label="Block"
        onPress={() => setAsking("block")}
      />
      {asking === "report" && (
        <ReportSheet
          title={`Report ${displayName} for`}
          onReport={(reason) => reportMember({ id, reason }).unwrap()}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === "block" && (
        <Question
          title={`Block ${displayName}?`}
          message="You won't see each other's reviews, and gifts between you are cancelled. They are not told. You can lift it in Settings."
          yesLabel="Block member"
          isBusy={isLoading}
          onYes={() => attempt(block)}
          onNo={() => setAsking(null)}
        />
      )}
    </View>
  );
}
