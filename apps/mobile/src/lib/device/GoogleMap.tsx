import type { Position } from "@copita/validators/position";
import Constants from "expo-constants";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, {
  type Camera,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from "react-native-maps";
import { type MapFocus, type MapProps, ZOOM } from "./map";

// Google Maps reports no failure. With a refused key or no tiles, it just never finishes loading.
const LOAD_PATIENCE_MS = 15_000;
const GLIDE = { duration: 250 };

export function GoogleMap(props: MapProps): ReactElement | null {
  // Without a key, the native view ends the app as it is created.
  const hasKey = Boolean(
    Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS],
  );
  const { onUnavailable } = props;

  useEffect(() => {
    if (!hasKey) onUnavailable();
  }, [hasKey, onUnavailable]);

  return hasKey ? <NativeMap {...props} /> : null;
}

function NativeMap({
  focus,
  pins,
  isMotionReduced,
  onMoved,
  onUnavailable,
}: MapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(onUnavailable, LOAD_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onUnavailable]);

  useEffect(() => {
    if (!isLoaded) return;
    if (isMotionReduced) map.current?.setCamera(toCamera(focus));
    else map.current?.animateCamera(toCamera(focus), GLIDE);
  }, [isLoaded, focus, isMotionReduced]);

  async function reportMove(): Promise<void> {
    // This rejects if the screen closes first.
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;

    const { latitude: lat, longitude: lng } = camera.center;
    onMoved({ centre: { lat, lng }, zoom: camera.zoom });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toCamera(focus)}
      minZoomLevel={ZOOM.farthest}
      maxZoomLevel={ZOOM.closest}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={() => setIsLoaded(true)}
      onRegionChangeComplete={reportMove}
    >
      {pins.map(({ key, position, label, face, onPress }) => (
        <Marker
          key={key}
          accessibilityLabel={label}
          coordinate={toLatLng(position)}
          anchor={{ x: 0.5, y: 0.5 }}
          onPress={onPress}
        >
          {face}
        </Marker>
      ))}
    </MapView>
  );
}

function toCamera({ centre, zoom }: MapFocus): Camera {
  return { center: toLatLng(centre), zoom, heading: 0, pitch: 0 };
}

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}
