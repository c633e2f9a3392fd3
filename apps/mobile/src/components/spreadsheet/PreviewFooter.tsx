import { countOf } from "@copita/common/wording";
import type { SoundRow } from "@copita/validators/cellar-import";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Problem } from "@/components/form/Problem";
import { Caption } from "@/components/Text";
import { useImportDraft } from "@/contexts/import-draft";
import type { ImportConfirmation } from "@/hooks/spreadsheet/use-import-confirmation";
import { isSound, type PreviewRow } from "@/lib/spreadsheet/rows";
import { layout } from "@/styles/layout";
import { Footer } from "./Footer";

interface PreviewFooterProps {
  rows: PreviewRow[];
  undecided: SoundRow[];
  confirmation: ImportConfirmation;
  onStartChoosing: () => void;
}

/** The next step: answering what is still open, and then importing. */
export function PreviewFooter({
  rows,
  undecided,
  confirmation,
  onStartChoosing,
}: PreviewFooterProps): ReactElement {
  const { isReading } = useImportDraft();
  const { addedCount, failure, isBusy, submit } = confirmation;
  const errorCount = rows.filter((row) => !isSound(row)).length;

  return (
    <Footer>
      {errorCount > 0 && (
        <Caption colour="error" style={layout.centredText}>
          {countOf(errorCount, "row with an error", "rows with errors")} will be
          left out.
        </Caption>
      )}
      <Problem message={failure} />
      {undecided.length > 0 ? (
        <Button
          label={`Choose ${countOf(undecided.length, "bottle")}`}
          isBusy={isReading}
          onPress={onStartChoosing}
        />
      ) : (
        <Button
          label={
            addedCount > 0
              ? `Import ${countOf(addedCount, "bottle")}`
              : "Nothing new to import"
          }
          isBusy={isBusy || isReading}
          disabled={addedCount === 0}
          onPress={submit}
        />
      )}
    </Footer>
  );
}
