import type { Position } from "@copita/validators/position";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type PermissionResponse,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Access } from "./access";

const RECENT_FIX_MS = 15 * 60_000;

export interface Locator {
  checkAccess(): Promise<Access>;
  askForAccess(): Promise<Access>;
  /** Shows no dialog. It rejects when location is switched off, and indoors it may never settle. */
  readPosition(): Promise<Position>;
}

/** One refusal counts as "denied", though Android would ask again, so that it leads to the city picker. */
function toAccess({ granted, status }: PermissionResponse): Access {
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
