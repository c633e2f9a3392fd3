import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore, type Store } from "@reduxjs/toolkit";
import { baseApi } from "@/lib/api/base";
import { createServerCaller } from "@/lib/api/client";
import { createNewestReader } from "@/lib/api/read-order";
import type { DeviceServices } from "@/lib/device/services";
import { selectIsOnline } from "./network";
import { selectCanSend } from "./offline-queue/can-send";
import { sendWrite } from "./offline-queue/send-write";
import { createSender } from "./offline-queue/sender";
import { selectWaitingWrites } from "./offline-queue/slice";
import { createReactions } from "./reactions";
import { rootReducer, type RootState } from "./root-reducer";
import { selectToken, sessionExpired } from "./session/slice";
import type { KeyValueStore } from "./storage/parts";
import { createPhoneStorage } from "./storage/phone-storage";
import { readStoredState } from "./storage/thunks";
import type { AppDispatch, ThunkTools } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(
  device: DeviceServices,
  keyValues: KeyValueStore = AsyncStorage,
): AppStore {
  const token = (): string | null => selectToken(store.getState());
  const isOnline = (): boolean => selectIsOnline(store.getState());

  const callServer = createServerCaller(device, {
    token,
    isOnline,
    onExpired: () => store.dispatch(sessionExpired()),
  });
  const sendWaiting = createSender({
    send: (write) => sendWrite(callServer, device.files, write),
    canSend: () => selectCanSend(store.getState()),
    firstInLine: () => selectWaitingWrites(store.getState())[0],
    dispatch: (action) => store.dispatch(action),
  });
  const storage = createPhoneStorage(keyValues);
  const tools: ThunkTools = {
    device,
    callServer,
    readNewest: createNewestReader(callServer),
    sendWaiting,
    storage,
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // The two checks walk the whole state on each action, which a large cellar makes slow.
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createReactions(device), baseApi.middleware),
  });
  void store.dispatch(readStoredState());
  return store;
}
