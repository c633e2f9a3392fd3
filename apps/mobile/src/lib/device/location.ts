import type { Position } from "@copita/validators/position";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type PermissionResponse,
  requestForegroundPermissionsAsync,
} from "expo-location";

const RECENT_FIX_MS = 15 * 60_000;

/** "askable" until the member has answered the system's question. */
export type LocationAccess = "granted" | "askable" | "denied";

export interface Locator {
  checkAccess(): Promise<LocationAccess>;
  askForAccess(): Promise<LocationAccess>;
  /** Shows no dialog. It rejects when location is switched off, and indoors it may never settle. */
  readPosition(): Promise<Position>;
}

function toAccess({ granted, status }: PermissionResponse): LocationAccess {
  if (granted) return "granted";
  return status === "undetermined" ? "askable" : "denied";
}

export const phoneLocator: Locator = {
  checkAccess: () => getForegroundPermissionsAsync().then(toAccess),
  askForAccess: () => requestForegroundPermissionsAsync().then(toAccess),
  async readPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
