import type { SoundRow } from "@copita/validators/cellar-import";
import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { DiscardGuard } from "@/components/form/DiscardGuard";
import { Screen } from "@/components/Screen";
import { type ImportDraft, useImportDraft } from "@/contexts/import-draft";
import { useImportConfirmation } from "@/hooks/spreadsheet/use-import-confirmation";
import { type RowChoice, rowKey, undecidedRows } from "@/lib/spreadsheet/rows";
import { ImportDone } from "./ImportDone";
import { PreviewFooter } from "./PreviewFooter";
import { PreviewList } from "./PreviewList";
import { RowChoiceSheet } from "./RowChoiceSheet";

export function PreviewScreen(): ReactElement {
  const { draft } = useImportDraft();
  return draft ? <Preview draft={draft} /> : <Redirect href="/import" />;
}

function Preview({ draft }: { draft: ImportDraft }): ReactElement {
  const { choose } = useImportDraft();
  const confirmation = useImportConfirmation(draft);
  const [openRow, setOpenRow] = useState<SoundRow>();
  const undecided = undecidedRows(draft.preview.rows, draft.choices);

  // Answering one question leads straight to the next.
  function answer(row: SoundRow, choice: RowChoice): void {
    choose({ [rowKey(row)]: choice });
    const place = undecided.indexOf(row);
    setOpenRow(place < 0 ? undefined : undecided[place + 1]);
  }

  if (confirmation.saved) return <ImportDone saved={confirmation.saved} />;
  return (
    <Screen title="Check your import">
      <PreviewList
        draft={draft}
        confirmation={confirmation}
        onOpenRow={setOpenRow}
      />
      <PreviewFooter
        rows={draft.preview.rows}
        undecided={undecided}
        confirmation={confirmation}
        onStartChoosing={() => setOpenRow(undecided[0])}
      />
      {openRow && (
        <RowChoiceSheet
          key={openRow.rowNumber}
          row={openRow}
          onChoose={(choice) => answer(openRow, choice)}
          onClose={() => setOpenRow(undefined)}
        />
      )}
      <DiscardGuard submission={confirmation} />
    </Screen>
  );
}
