import type { CellarImport, NewImport } from "@copita/validators/cellar-import";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import type { Submission } from "@/components/form/SubmitButton";
import type { ImportDraft } from "@/contexts/import-draft";
import { useAttempt } from "@/hooks/use-attempt";
import { useConfirmImportMutation } from "@/lib/api/cellar-imports";
import { toFailure } from "@/lib/api/failure";
import { chosenEntries, countBottles } from "@/lib/spreadsheet/rows";
import { selectCellarItems } from "@/store/cellar/selectors";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export interface ImportConfirmation extends Submission {
  addedCount: number;
  ownedCount: number;
  addsOwnedAgain: boolean;
  setAddsOwnedAgain: (addsOwnedAgain: boolean) => void;
  /** The import, once the server has it. */
  saved: CellarImport | undefined;
}

export function useImportConfirmation({
  preview,
  choices,
  file,
}: ImportDraft): ImportConfirmation {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const cellar = useAppSelector(selectCellarItems);
  const [addsOwnedAgain, setAddsOwnedAgain] = useState(false);
  const [confirm, { data: saved, error, isLoading }] =
    useConfirmImportMutation();

  // The id lasts as long as the content, so trying again after a lost reply adds nothing twice.
  const request = useMemo<NewImport>(
    () => ({
      id: randomUUID(),
      fileName: file.name,
      entries: chosenEntries(preview.rows, choices),
      addsOwnedAgain,
    }),
    [file, preview, choices, addsOwnedAgain],
  );
  const { newCount, ownedCount } = useMemo(
    () => countBottles(request.entries, cellar),
    [request, cellar],
  );

  async function submit(): Promise<void> {
    const { data } = await confirm(request);
    if (data) await attempt(() => dispatch(refreshCellar()));
  }

  return {
    addedCount: addsOwnedAgain ? newCount + ownedCount : newCount,
    ownedCount,
    addsOwnedAgain,
    setAddsOwnedAgain,
    submit,
    isBusy: isLoading,
    hasUnsavedEdits: !saved && Object.keys(choices).length > 0,
    failure: error && toFailure(error).message,
    saved,
  };
}
