import { type ReactElement, useState, useTransition } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Question } from "@/components/Question";
import { Caption, Text } from "@/components/Text";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";
import { type QueuedWrite, writeDismissed } from "@/store/offline-queue/slice";
import { sendQueuedWrites } from "@/store/offline-queue/thunks";
import { layout } from "@/styles/layout";

export function WaitingWrites({
  waiting,
}: {
  waiting: QueuedWrite[];
}): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isSending, startSending] = useTransition();

  return (
    <Card title="Waiting">
      <Caption>
        {isOnline
          ? "These have not reached Copita yet. We keep trying."
          : "You're offline. These sync by themselves, in this order, once you are connected."}
      </Caption>
      {waiting.map((write) => (
        <WaitingWrite key={write.id} write={write} />
      ))}
      {isOnline && (
        <Button
          kind="tonal"
          label="Sync now"
          isBusy={isSending}
          onPress={() => startSending(() => dispatch(sendQueuedWrites()))}
        />
      )}
    </Card>
  );
}

function WaitingWrite({ write }: { write: QueuedWrite }): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <View style={layout.row}>
      <Text style={layout.fill}>{write.label}</Text>
      <IconButton
        icon="close"
        label={`Discard: ${write.label}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title="Discard this change?"
          message={`“${write.label}” will not be sent.`}
          yesLabel="Discard"
          noLabel="Keep"
          onYes={() => dispatch(writeDismissed({ write }))}
          onNo={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
