import { countOf } from "@copita/common/wording";
import type { SpreadsheetPreview } from "@copita/validators/cellar-import";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { CardFrame } from "@/components/Card";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { MenuRow, SwitchRow } from "@/components/MenuRow";
import { type ImportDraft, useImportDraft } from "@/contexts/import-draft";
import type { ImportConfirmation } from "@/hooks/spreadsheet/use-import-confirmation";
import { useAttempt } from "@/hooks/use-attempt";

interface FileSettingsProps {
  draft: ImportDraft;
  confirmation: ImportConfirmation;
}

export function FileSettings({
  draft,
  confirmation,
}: FileSettingsProps): ReactElement {
  const { sheet, sheets, columns } = draft.preview;
  const { reread } = useImportDraft();
  const attempt = useAttempt();
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);

  return (
    <CardFrame>
      {sheets.length > 1 && (
        <MenuRow
          icon="table-multiple"
          label={`Sheet: ${sheet}`}
          detail={`This file has ${sheets.length} sheets. Import them one at a time.`}
          onPress={() => setIsChoosingSheet(true)}
        />
      )}
      <MenuRow
        icon="view-column-outline"
        label="Columns"
        detail={describeColumns(columns)}
        onPress={() => router.navigate("/import/columns")}
      />
      {confirmation.ownedCount > 0 && (
        <SwitchRow
          icon="content-duplicate"
          label="Add duplicates too"
          detail={`Your cellar has ${countOf(confirmation.ownedCount, "bottle")} from this file already.`}
          isOn={confirmation.addsOwnedAgain}
          onChange={confirmation.setAddsOwnedAgain}
        />
      )}
      {isChoosingSheet && (
        <ChoiceSheet
          title="Which sheet?"
          choices={sheets.map((name) => ({ value: name, label: name }))}
          chosen={sheet}
          onChoose={(name) => attempt(() => reread({ sheet: name }))}
          onClose={() => setIsChoosingSheet(false)}
        />
      )}
    </CardFrame>
  );
}

function describeColumns(columns: SpreadsheetPreview["columns"]): string {
  const ignored = columns
    .filter(({ role, example }) => role === "ignored" && example !== "")
    .map(({ heading }) => heading);
  return ignored.length > 0
    ? `Not imported: ${ignored.join(", ")}`
    : "All are imported";
}
