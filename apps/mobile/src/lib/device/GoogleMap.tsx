import type { ReactElement } from "react";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";

export function GoogleMap(): ReactElement {
  return <MapView provider={PROVIDER_GOOGLE} />;
}
