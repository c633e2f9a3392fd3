import { countOf } from "@copita/common/wording";
import type { CellarImport } from "@copita/validators/cellar-import";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Question } from "@/components/Question";
import { useImportUndo } from "@/hooks/spreadsheet/use-import-undo";

interface UndoImportButtonProps {
  saved: CellarImport;
  onUndone?: () => void;
}

export function UndoImportButton({
  saved,
  onUndone,
}: UndoImportButtonProps): ReactElement {
  const { undo, isUndoing } = useImportUndo(saved.id, onUndone);
  const [isAsking, setIsAsking] = useState(false);

  async function undoAndClose(): Promise<void> {
    await undo();
    setIsAsking(false);
  }

  return (
    <>
      <Button
        kind="plain"
        label="Undo"
        accessibleName={`Undo: ${saved.fileName}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title="Undo this import?"
          message={`This removes the ${countOf(saved.addedCount, "bottle")} that it added. Any that you have since poured from, edited or reserved for a gift will stay.`}
          yesLabel="Undo import"
          isBusy={isUndoing}
          onYes={undoAndClose}
          onNo={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
