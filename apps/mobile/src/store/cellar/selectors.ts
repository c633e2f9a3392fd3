import type { CellarItem } from "@copita/validators/cellar";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { selectWaitingWrites } from "@/store/offline-queue/slice";
import type { RootState } from "@/store/root-reducer";
import { afterChange, isCellarChange } from "./changes";
import { selectConfirmedItems } from "./slice";

// A bottle with a waiting change keeps its identity while other bottles change.
const afterChangeOnce = weakMapMemoize(afterChange);

const selectItemsById = createSelector(
  [selectConfirmedItems, selectWaitingWrites],
  (confirmed, waiting) => {
    const items: Partial<typeof confirmed> = { ...confirmed };
    for (const { change } of waiting) {
      if (!isCellarChange(change)) continue;
      const { id } = change.payload;
      items[id] = afterChangeOnce(items[id], change);
    }
    return items;
  },
);

/** The collection and the wishlist with the waiting changes applied, in no particular order. */
export const selectCellarItems = createSelector([selectItemsById], (items) =>
  Object.values(items).filter((item) => item !== undefined),
);

export function selectCellarItem(
  state: RootState,
  id: string,
): CellarItem | undefined {
  return selectItemsById(state)[id];
}

export const selectItemsOfSpirit = createSelector(
  [selectCellarItems, (_: RootState, spiritId: string) => spiritId],
  (items, spiritId) => items.filter((item) => item.spiritId === spiritId),
);
