import type { AppThunk } from "@/store/types";
import {
  selectStorageStatus,
  storageStatusChanged,
  storedStateRead,
} from "./slice";

/** The app starts once this succeeds. Starting empty instead would soon save over what is stored. */
export function readStoredState(): AppThunk {
  return async (dispatch, _, { storage }) => {
    dispatch(storageStatusChanged("reading"));
    const state = await storage.read().catch(() => null);
    dispatch(
      state ? storedStateRead(state) : storageStatusChanged("unreadable"),
    );
  };
}

/** A failure is shown and not thrown: the app works on from memory, and the next save catches up. */
export function saveState(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const isSaved = await storage.save(getState).then(
      () => true,
      () => false,
    );
    const wasSaved = selectStorageStatus(getState()) !== "unsaved";
    if (isSaved !== wasSaved)
      dispatch(storageStatusChanged(isSaved ? "saved" : "unsaved"));
  };
}

export function startAfresh(): AppThunk {
  return async (dispatch, _, { storage }) => {
    await storage.erase();
    await dispatch(readStoredState());
  };
}
