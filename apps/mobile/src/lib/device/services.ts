import type { Camera } from "./camera";
import type { Connectivity } from "./connectivity";
import type { Files } from "./files";
import type { Locator } from "./location";
import type { MapComponent } from "./map";
import type { Photos } from "./photos";
import type { PushGateway } from "./push";
import type { TokenStore } from "./token-store";

/** Everything that the app needs from the phone. An entry point hands these in. */
export interface DeviceServices {
  apiUrl: string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  camera: Camera;
  photos: Photos;
  files: Files;
  location: Locator;
  push: PushGateway;
  Map: MapComponent;
}
