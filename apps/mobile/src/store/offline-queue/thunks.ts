import type { UnknownAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { type Failure, OFFLINE } from "@/lib/api/failure";
import { selectIsOnline } from "@/store/network";
import { saveState } from "@/store/storage/thunks";
import type { AppThunk } from "@/store/types";
import { type QueuedWrite, selectWaitingWrites, writeQueued } from "./slice";

const STILL_SYNCING: Failure = {
  status: null,
  reason: "still_syncing",
  message: "Your latest changes have not reached Copita yet. Try again soon.",
};

/** The change shows at once. Resolves when it is stored on the phone, without waiting for the server. */
export function queueWrite(write: Omit<QueuedWrite, "id">): AppThunk {
  return joinQueue({ ...write, id: randomUUID() });
}

/** Puts a write last in line. */
export function joinQueue(write: QueuedWrite): AppThunk {
  return async (dispatch, _, { sendWaiting }) => {
    dispatch(writeQueued(write));
    await dispatch(saveState());
    void sendWaiting();
  };
}

export function sendQueuedWrites(): AppThunk {
  return (_dispatch, _getState, { sendWaiting }) => sendWaiting();
}

/**
 * Loads something that queued writes change. A reply that overlaps a write may or may not
 * include it, so only one that was read while the queue stayed empty is kept.
 */
export function loadBetweenWrites<Reply>(
  url: string,
  loaded: (reply: Reply) => UnknownAction,
): AppThunk {
  return async (dispatch, getState, { readNewest, sendWaiting }) => {
    await sendWaiting();
    const waiting = selectWaitingWrites(getState());
    if (waiting.length > 0)
      throw selectIsOnline(getState()) ? STILL_SYNCING : OFFLINE;

    const reply = await readNewest<Reply>(url);
    if (selectWaitingWrites(getState()) !== waiting)
      return dispatch(loadBetweenWrites(url, loaded));
    if (reply) dispatch(loaded(reply));
  };
}
