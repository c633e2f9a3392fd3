import type { ReactElement } from "react";
import { ScreenStack } from "@/components/shell/ScreenStack";
import { ImportDraftContext } from "@/contexts/import-draft";
import { useImportDrafting } from "@/hooks/spreadsheet/use-import-drafting";

export function ImportFlow(): ReactElement {
  return (
    <ImportDraftContext value={useImportDrafting()}>
      <ScreenStack />
    </ImportDraftContext>
  );
}
