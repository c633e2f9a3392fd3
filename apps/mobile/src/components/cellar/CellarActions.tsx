import type { CellarItem } from "@copita/validators/cellar";
import type { SpiritSummary } from "@copita/validators/spirit";
import { type ReactElement, useState } from "react";
import { RoundAction } from "@/components/RoundAction";
import { useNotice } from "@/contexts/notices";
import { selectItemsOfSpirit } from "@/store/cellar/selectors";
import { addBottle, removeFromCellar, editBottle } from "@/store/cellar/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { DeleteQuestion } from "./DeleteQuestion";

interface CellarActionsProps {
  spirit: SpiritSummary;
  /** The size that a barcode told. */
  bottleMl?: number | null;
}

export function CellarActions({
  spirit,
  bottleMl,
}: CellarActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const [isRemovingWish, setIsRemovingWish] = useState(false);
  const wish = useAppSelector((state) =>
    selectItemsOfSpirit(state, spirit.id).find(
      ({ list }) => list === "wishlist",
    ),
  );

  async function add(list: CellarItem["list"]): Promise<void> {
    const item = await dispatch(addBottle(spirit, list, bottleMl));
    showNotice(`Added to your ${list}.`, {
      label: "Undo",
      onPress: () => dispatch(removeFromCellar(item)),
    });
  }

  async function fulfil(item: CellarItem): Promise<void> {
    await dispatch(
      editBottle(item, { list: "collection", ...(bottleMl && { bottleMl }) }),
    );
    showNotice("Moved from your wishlist to your collection.");
  }

  return (
    <>
      <RoundAction
        isMain
        icon="plus"
        label="Cellar"
        accessibleName="Add to cellar"
        onPress={() => (wish ? fulfil(wish) : add("collection"))}
      />
      <RoundAction
        icon={wish ? "heart" : "heart-outline"}
        label="Wishlist"
        accessibleName={wish ? "Remove from wishlist" : "Add to wishlist"}
        onPress={() => (wish ? setIsRemovingWish(true) : add("wishlist"))}
      />
      {wish && isRemovingWish && (
        <DeleteQuestion item={wish} onClose={() => setIsRemovingWish(false)} />
      )}
    </>
  );
}
