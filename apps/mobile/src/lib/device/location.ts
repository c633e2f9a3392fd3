import type { Position } from "@copita/validators/position";
import { getLastKnownPositionAsync } from "expo-location";

export interface Locator {
  lastKnownPosition(): Promise<Position | null>;
}

export const phoneLocator: Locator = {
  async lastKnownPosition() {
    const known = await getLastKnownPositionAsync();
    return known && { lat: known.coords.latitude, lng: known.coords.longitude };
  },
};
