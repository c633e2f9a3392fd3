import type { ReactElement } from "react";
import type { BottlePrompt } from "@/hooks/cellar/use-bottle-actions";
import { selectCellarItem } from "@/store/cellar/selectors";
import { useAppSelector } from "@/store/hooks";
import { DeleteQuestion } from "./DeleteQuestion";
import { LevelSheet } from "./LevelSheet";
import { PourSheet } from "./PourSheet";

interface BottlePromptViewProps {
  prompt: BottlePrompt;
  onDeleted?: () => void;
}

export function BottlePromptView({
  prompt: { action, itemId, close },
  onDeleted,
}: BottlePromptViewProps): ReactElement | null {
  const item = useAppSelector((state) => selectCellarItem(state, itemId));

  if (!item) return null;
  if (action === "pour") return <PourSheet item={item} onClose={close} />;
  if (action === "level") return <LevelSheet item={item} onClose={close} />;
  return <DeleteQuestion item={item} onClose={close} onDeleted={onDeleted} />;
}
