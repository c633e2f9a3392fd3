import type { CellarItem } from "@copita/validators/cellar";
import type { ReactElement } from "react";
import { Question } from "@/components/Question";
import { removeFromCellar } from "@/store/cellar/thunks";
import { useAppDispatch } from "@/store/hooks";

interface DeleteQuestionProps {
  item: CellarItem;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteQuestion({
  item,
  onClose,
  onDeleted,
}: DeleteQuestionProps): ReactElement {
  const dispatch = useAppDispatch();
  const thing = item.list === "wishlist" ? "wish" : "bottle";
  const lost = item.pours.length > 0 ? "its pours and details" : "its details";

  function confirm(): void {
    onClose();
    onDeleted?.();
    void dispatch(removeFromCellar(item));
  }

  return (
    <Question
      title={`Delete this ${thing}?`}
      message={`${item.spirit.name} leaves your ${item.list}, with ${lost}.`}
      yesLabel={`Delete ${thing}`}
      onYes={confirm}
      onNo={onClose}
    />
  );
}
