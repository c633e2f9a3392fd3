import { type ReactElement, useState } from "react";
import { Surface } from "react-native-paper";
import { Button } from "@/components/Button";
import { Question } from "@/components/Question";
import { MessageView } from "@/components/StatusViews";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch } from "@/store/hooks";
import { readStoredState, startAfresh } from "@/store/storage/thunks";
import { layout } from "@/styles/layout";

export function UnreadableStorageScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Surface style={layout.fill}>
      <MessageView
        icon="content-save-alert-outline"
        title="We can't open what is saved on this phone"
        message="Nothing has been changed. If trying again doesn't help, restart your phone or update Copita."
      >
        <Button label="Try again" onPress={() => dispatch(readStoredState())} />
        <Button
          kind="danger"
          label="Start afresh"
          onPress={() => setIsAsking(true)}
        />
      </MessageView>
      {isAsking && (
        <Question
          title="Start afresh?"
          message="Your cellar and reviews come back when you sign in. Drafts and changes that had not synced are lost."
          yesLabel="Erase and start"
          onYes={() => attempt(() => dispatch(startAfresh()))}
          onNo={() => setIsAsking(false)}
        />
      )}
    </Surface>
  );
}
