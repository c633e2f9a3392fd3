import { configureStore, type Store } from "@reduxjs/toolkit";
import { rememberReducer } from "redux-remember";
import { baseApi } from "@/lib/api/base";
import { createServerCaller } from "@/lib/api/client";
import type { DeviceServices } from "@/lib/device/services";
import { selectIsOnline } from "./network";
import { createSender } from "./offline-queue/sender";
import { selectWaitingWrites } from "./offline-queue/slice";
import { createReactions } from "./reactions";
import { rootReducer, type RootState } from "./root-reducer";
import { selectToken, sessionExpired } from "./session/slice";
import { keepOnPhone } from "./storage/enhancer";
import type { AppDispatch, ThunkTools } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(device: DeviceServices): AppStore {
  const token = (): string | null => selectToken(store.getState());
  const isOnline = (): boolean => selectIsOnline(store.getState());

  const callServer = createServerCaller(device, {
    token,
    isOnline,
    onExpired: () => store.dispatch(sessionExpired()),
  });
  const sendWaiting = createSender(callServer, {
    nextWrite: () =>
      token() && isOnline()
        ? selectWaitingWrites(store.getState())[0]
        : undefined,
    dispatch: (action) => store.dispatch(action),
  });
  const tools: ThunkTools = { device, callServer, sendWaiting };

  const reducer = rememberReducer(rootReducer);
  const store: AppStore = configureStore({
    reducer,
    middleware: (defaults) =>
      // The two checks walk the whole state on each action, which a large cellar makes slow.
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createReactions(device), baseApi.middleware),
    // First, so that its actions pass through the middleware.
    enhancers: (defaults) => defaults().prepend(keepOnPhone()),
  });
  return store;
}
