import { countOf } from "@copita/common/wording";
import { useState } from "react";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { useUndoImportMutation } from "@/lib/api/cellar-imports";
import { refreshCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";

interface ImportUndo {
  undo(): Promise<void>;
  isUndoing: boolean;
}

export function useImportUndo(id: string, onUndone?: () => void): ImportUndo {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const showNotice = useNotice();
  const [undoImport] = useUndoImportMutation();
  const [isUndoing, setIsUndoing] = useState(false);

  async function takeBack(): Promise<void> {
    // This fails while a pour still waits on the phone, whose bottle the server would take for unused.
    await dispatch(refreshCellar());
    const { keptCount } = await undoImport(id).unwrap();
    showNotice(
      keptCount > 0
        ? `Import undone. We kept ${countOf(keptCount, "bottle")} that you have used or changed since.`
        : "Import undone.",
    );
    onUndone?.();
    await dispatch(refreshCellar());
  }

  return {
    isUndoing,
    async undo() {
      setIsUndoing(true);
      await attempt(takeBack);
      setIsUndoing(false);
    },
  };
}
