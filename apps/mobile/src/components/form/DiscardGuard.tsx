import { useNavigation } from "expo-router";
import {
  type NavigationAction,
  usePreventRemove,
} from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { Question } from "@/components/Question";
import type { Submission } from "./SubmitButton";

/** Asks before the member leaves a screen with changes that are not saved. */
export function DiscardGuard({
  submission,
}: {
  submission: Submission;
}): ReactElement | null {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState<NavigationAction | null>(null);
  usePreventRemove(submission.hasUnsavedEdits, ({ data }) =>
    setDeparture(data.action),
  );

  if (!departure) return null;
  return (
    <Question
      title="Discard your changes?"
      message="They have not been saved."
      yesLabel="Discard"
      noLabel="Keep editing"
      onYes={() => navigation.dispatch(departure)}
      onNo={() => setDeparture(null)}
    />
  );
}
