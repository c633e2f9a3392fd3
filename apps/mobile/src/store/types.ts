import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { CallServer } from "@/lib/api/client";
import type { ReadNewest } from "@/lib/api/read-order";
import type { DeviceServices } from "@/lib/device/services";
import type { SendWaiting } from "./offline-queue/sender";
import type { RootState } from "./root-reducer";
import type { PhoneStorage } from "./storage/phone-storage";

export interface ThunkTools {
  device: DeviceServices;
  callServer: CallServer;
  readNewest: ReadNewest;
  sendWaiting: SendWaiting;
  storage: PhoneStorage;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkTools,
  UnknownAction
>;
