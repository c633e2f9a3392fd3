import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Problem } from "./Problem";

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  hasUnsavedEdits: boolean;
  /** Why the last save failed. */
  failure: string | undefined;
}

interface SubmitButtonProps {
  label: string;
  submission: Submission;
}

export function SubmitButton({
  label,
  submission,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <Problem message={submission.failure} />
      <Button
        label={label}
        isBusy={submission.isBusy}
        onPress={submission.submit}
      />
    </>
  );
}
