import type {
  SpreadsheetPreview,
  ReadingOptions,
} from "@copita/validators/cellar-import";
import { createContext, use } from "react";
import type { LocalFile } from "@/lib/device/files";
import type { RowChoices } from "@/lib/spreadsheet/rows";

/** A file that has been read and not yet imported. */
export interface ImportDraft {
  file: LocalFile;
  options: ReadingOptions;
  preview: SpreadsheetPreview;
  choices: RowChoices;
}

export interface ImportDrafting {
  draft: ImportDraft | null;
  isReading: boolean;
  open(file: LocalFile): Promise<void>;
  /** Reads the file again with these corrections. */
  reread(options: ReadingOptions): Promise<void>;
  choose(choices: RowChoices): void;
}

export const ImportDraftContext = createContext<ImportDrafting | null>(null);

export function useImportDraft(): ImportDrafting {
  const drafting = use(ImportDraftContext);
  if (!drafting) throw new Error("A draft needs an ImportFlow above it");
  return drafting;
}
