import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { SwitchRow } from "@/components/MenuRow";
import { Question } from "@/components/Question";
import type { OwnData } from "@/hooks/account/use-own-data";
import { layout } from "@/styles/layout";

interface DeleteAccountQuestionProps {
  ownData: OwnData;
  onNo: () => void;
}

export function DeleteAccountQuestion({
  ownData: { runningTask, exportData, deleteAccount },
  onNo,
}: DeleteAccountQuestionProps): ReactElement {
  const [deleteReviews, setDeleteReviews] = useState(false);

  return (
    <Question
      title="Delete your account?"
      message="Your profile is hidden at once. Your cellar, photos and other data are erased within 30 days. This cannot be undone."
      yesLabel="Delete account"
      isBusy={runningTask === "deletion"}
      onYes={() => deleteAccount({ deleteReviews })}
      onNo={onNo}
    >
      <Button
        kind="tonal"
        icon="tray-arrow-up"
        label="Export my data first"
        isBusy={runningTask === "export"}
        onPress={exportData}
      />
      <View style={layout.edgeToEdge}>
        <SwitchRow
          label="Also delete my reviews"
          detail="Otherwise they stay, by “Former member”."
          isOn={deleteReviews}
          onChange={setDeleteReviews}
        />
      </View>
    </Question>
  );
}
