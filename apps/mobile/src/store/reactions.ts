import { createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";
import { baseApi } from "@/lib/api/base";
import { spiritPageApi } from "@/lib/api/spirit-page";
import type { DeviceServices } from "@/lib/device/services";
import { refreshOwnReviews } from "@/store/reviews/thunks";
import { refreshUser } from "./account/thunks";
import { isCellarChange } from "./cellar/changes";
import { refreshCellar } from "./cellar/thunks";
import { connectivityChanged, selectIsOnline } from "./network";
import { selectCanSend } from "./offline-queue/can-send";
import { writeAccepted, writeRefused } from "./offline-queue/slice";
import { sendQueuedWrites } from "./offline-queue/thunks";
import { isReviewWriteAccepted } from "./reviews/slice";
import type { RootState } from "./root-reducer";
import { selectToken } from "./session/slice";
import { restoreSession } from "./session/thunks";
import { needsSaving } from "./storage/format";
import { storedStateRead } from "./storage/slice";
import { saveState } from "./storage/thunks";
import type { AppDispatch } from "./types";

const MUTATION_FULFILLED = `${baseApi.reducerPath}/executeMutation/fulfilled`;
const WRITES_SETTLE_MS = 200;

/** What the store does by itself, whichever screen is open. */
export function createReactions({ connectivity }: DeviceServices): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  startListening({
    actionCreator: storedStateRead,
    effect: async (_, { dispatch }) => {
      connectivity.watch((isOnline) => dispatch(connectivityChanged(isOnline)));
      await dispatch(restoreSession());
    },
  });

  startListening({
    predicate: (_, state, before) => needsSaving(state, before),
    effect: (_, { dispatch }) => dispatch(saveState()),
  });

  // Starts the queue when it can send, and calls off its next try when it cannot.
  startListening({
    predicate: (_, state, before) =>
      selectCanSend(state) !== selectCanSend(before),
    effect: (_, { dispatch }) => dispatch(sendQueuedWrites()),
  });

  // A refusal usually means that the bottle changed elsewhere.
  startListening({
    actionCreator: writeRefused,
    effect: async ({ payload }, { cancelActiveListeners, delay, dispatch }) => {
      if (!isCellarChange(payload.write.change)) return;
      cancelActiveListeners();
      await delay(WRITES_SETTLE_MS);
      await dispatch(refreshCellar()).catch(() => {});
    },
  });

  startListening({
    predicate: (_, state, before) =>
      selectIsOnline(state) && !selectIsOnline(before),
    effect: (_, { dispatch }) => {
      dispatch(baseApi.internalActions.onOnline());
    },
  });

  // A page with another id than was asked for tells of a merge, which moved bottles and reviews too.
  startListening({
    matcher: spiritPageApi.endpoints.spiritPage.matchFulfilled,
    effect: async ({ payload: page, meta }, { dispatch }) => {
      if (page.id === meta.arg.originalArgs) return;
      await Promise.allSettled([
        dispatch(refreshCellar()),
        dispatch(refreshOwnReviews()),
      ]);
    },
  });

  // A review changes its spirit's averages, wherever they show.
  startListening({
    predicate: isReviewWriteAccepted,
    effect: (_, { dispatch }) => {
      dispatch(
        baseApi.util.invalidateTags([
          "Spirit",
          "Reviews",
          "Catalog",
          "Members",
        ]),
      );
    },
  });

  // Any write may have earned LXR or a badge. If this read fails, the next one catches up.
  startListening({
    predicate: (action) =>
      writeAccepted.match(action) || action.type === MUTATION_FULFILLED,
    effect: async (_, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(WRITES_SETTLE_MS);
      if (selectToken(getState()))
        await dispatch(refreshUser()).catch(() => {});
    },
  });

  return middleware;
}
