import { phoneCamera } from "./camera";
import { createConnectivity } from "./connectivity";
import { phoneFiles } from "./files";
import { phoneLocator } from "./location";
import { createPhoneNotifier } from "./notifier";
import { phonePhotos } from "./photos";
import { createPushGateway } from "./push";
import type { DeviceServices } from "./services";
import { secureTokenStore } from "./token-store";

/** The real services but for the map, which only a native build can import. */
export function createPhoneServices(
  apiUrl: string,
): Omit<DeviceServices, "Map"> {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    connectivity: createConnectivity(),
    camera: phoneCamera,
    photos: phonePhotos,
    files: phoneFiles,
    location: phoneLocator,
    push: createPushGateway(apiUrl, createPhoneNotifier()),
  };
}
