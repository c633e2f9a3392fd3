import type { SpiritSummary } from "@copita/validators/spirit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Question } from "@/components/Question";
import { Caption } from "@/components/Text";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectMyReview } from "@/store/reviews/selectors";
import { draftDiscarded, selectDraft } from "@/store/reviews/slice";
import { deleteReview } from "@/store/reviews/thunks";
import { layout } from "@/styles/layout";

/** Discards the draft or deletes the posted review, whichever of them there is. */
export function RemovalButtons({
  spirit,
}: {
  spirit: SpiritSummary;
}): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, spirit.id));
  const review = useAppSelector((state) => selectMyReview(state, spirit.id));

  return (
    <>
      {draft && (
        <>
          <Caption style={layout.centredText}>
            Your draft stays on this phone until you post it.
          </Caption>
          <RemovalButton
            verb="Discard"
            thing="draft"
            warning="What you have not posted will be lost."
            onRemove={() => dispatch(draftDiscarded({ spiritId: spirit.id }))}
          />
        </>
      )}
      {review && (
        <RemovalButton
          verb="Delete"
          thing="review"
          warning="The LXR that it earned goes with it."
          onRemove={() => dispatch(deleteReview(spirit))}
        />
      )}
    </>
  );
}

interface RemovalButtonProps {
  verb: string;
  thing: string;
  warning: string;
  onRemove: () => void;
}

function RemovalButton({
  verb,
  thing,
  warning,
  onRemove,
}: RemovalButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  function removeAndLeave(): void {
    onRemove();
    router.back();
  }

  return (
    <>
      <Button
        kind="danger"
        label={`${verb} ${thing}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title={`${verb} your ${thing}?`}
          message={warning}
          yesLabel={verb}
          onYes={removeAndLeave}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
