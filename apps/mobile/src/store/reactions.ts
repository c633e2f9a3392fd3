import { createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";
import { REMEMBER_REHYDRATED } from "redux-remember";
import { baseApi } from "@/lib/api/base";
import type { DeviceServices } from "@/lib/device/services";
import { refreshUser } from "./account/thunks";
import { connectivityChanged, selectIsOnline } from "./network";
import { writeAccepted } from "./offline-queue/slice";
import type { RootState } from "./root-reducer";
import { selectToken } from "./session/slice";
import { restoreSession } from "./session/thunks";
import type { AppDispatch } from "./types";

const MUTATION_FULFILLED = `${baseApi.reducerPath}/executeMutation/fulfilled`;
const WRITES_SETTLE_MS = 200;

/** What the store does by itself, whichever screen is open. */
export function createReactions({ connectivity }: DeviceServices): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  // Reading the stored state replaces the whole store, so nothing starts before it.
  startListening({
    type: REMEMBER_REHYDRATED,
    effect: async (_, { dispatch }) => {
      connectivity.watch((isOnline) => dispatch(connectivityChanged(isOnline)));
      await dispatch(restoreSession());
    },
  });

  startListening({
    predicate: (_, state, before) =>
      selectIsOnline(state) && !selectIsOnline(before),
    effect: (_, { dispatch }) => {
      dispatch(baseApi.internalActions.onOnline());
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
