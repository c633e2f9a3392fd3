import type { CellarChanges, CellarItem } from "@copita/validators/cellar";
import { useCallback, useState } from "react";
import { useNotice } from "@/contexts/notices";
import type { BottleAction } from "@/lib/cellar/actions";
import { editBottle } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";

export type PerformAction = (action: BottleAction, item: CellarItem) => void;

/** An action that has to ask the member something first. */
export interface BottlePrompt {
  action: "pour" | "level" | "delete";
  itemId: string;
  close: () => void;
}

interface BottleActions {
  perform: PerformAction;
  /** For the screen to show with `BottlePromptView`. */
  prompt: BottlePrompt | null;
}

export function useBottleActions(): BottleActions {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [prompt, setPrompt] = useState<BottlePrompt | null>(null);

  const perform = useCallback<PerformAction>(
    (action, item) => {
      const { state, remainingMl } = item;

      function edit(changes: CellarChanges): void {
        void dispatch(editBottle(item, changes));
      }

      function offerUndo(message: string, changes: CellarChanges): void {
        showNotice(message, { label: "Undo", onPress: () => edit(changes) });
      }

      switch (action) {
        case "move":
          edit({ list: "collection" });
          return showNotice("Moved to your collection.");
        case "open":
          edit({ state: "open" });
          return offerUndo("Bottle opened.", { state });
        case "seal":
          return edit({ state: "sealed" });
        case "finish":
          edit({ state: "finished" });
          return offerUndo("Marked finished.", { state, remainingMl });
        default:
          setPrompt({ action, itemId: item.id, close: () => setPrompt(null) });
      }
    },
    [dispatch, showNotice],
  );

  return { perform, prompt };
}
