import { useState } from "react";
import type { ImportDraft, ImportDrafting } from "@/contexts/import-draft";
import { usePreviewSpreadsheetMutation } from "@/lib/api/cellar-imports";

/** The state that the import's screens share. */
export function useImportDrafting(): ImportDrafting {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [readFile, { isLoading }] = usePreviewSpreadsheetMutation();

  return {
    draft,
    isReading: isLoading,

    async open(file) {
      const preview = await readFile({ file }).unwrap();
      setDraft({ file, options: {}, preview, choices: {} });
    },

    async reread(corrections) {
      if (!draft) return;
      const { file } = draft;
      // Columns and dates are corrected for one sheet only.
      const options = corrections.sheet
        ? corrections
        : { ...draft.options, ...corrections };
      const preview = await readFile({ file, ...options }).unwrap();
      setDraft((latest) =>
        latest?.file === file ? { ...latest, options, preview } : latest,
      );
    },

    choose: (choices) =>
      setDraft(
        (latest) =>
          latest && { ...latest, choices: { ...latest.choices, ...choices } },
      ),
  };
}
