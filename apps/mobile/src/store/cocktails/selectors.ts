import { takeStock } from "@copita/common/cocktails/can-make";
import { createSelector } from "@reduxjs/toolkit";
import { selectCellarItems } from "@/store/cellar/selectors";
import { selectWaitingWrites } from "@/store/offline-queue/slice";
import { pantryAfter, selectConfirmedPantry } from "./slice";

/** The pantry with the waiting changes applied. */
export const selectPantry = createSelector(
  [selectConfirmedPantry, selectWaitingWrites],
  (confirmed, waiting) =>
    waiting.map(({ change }) => change).reduce(pantryAfter, confirmed),
);

export const selectStock = createSelector(
  [selectPantry, selectCellarItems],
  takeStock,
);
