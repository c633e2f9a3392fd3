import { countOf } from "@copita/common/wording";
import type { Marker } from "@copita/validators/nearby";
import type { Position } from "@copita/validators/position";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useDevice } from "@/contexts/device";
import { useNotice } from "@/contexts/notices";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { type MapFocus, type MapPin, ZOOM } from "@/lib/device/map";
import { type Cluster, createClusterer } from "@/lib/nearby/clusters";
import { SPACE } from "@/styles/layout";
import { PinFace } from "./PinFace";

interface NearbyMapProps {
  centre: Position;
  markers: Marker[];
}

/** Takes no room once the map has proved unavailable. */
export function NearbyMap({
  centre,
  markers,
}: NearbyMapProps): ReactElement | null {
  const { Map } = useDevice();
  const showNotice = useNotice();
  const isMotionReduced = useIsMotionReduced();
  const opening: MapFocus = { centre, zoom: ZOOM.opening };
  const [focus, setFocus] = useState(opening);
  const [view, setView] = useState(opening);
  const [isAvailable, setIsAvailable] = useState(true);
  const hide = useCallback(() => setIsAvailable(false), []);
  const clustersIn = useMemo(() => createClusterer(markers), [markers]);
  if (!isAvailable) return null;

  function open(cluster: Cluster): void {
    if (cluster.kind === "spot") showNotice(describe(cluster));
    else setFocus({ centre: cluster.position, zoom: cluster.opensAtZoom });
  }

  const pins = clustersIn(view).map((cluster): MapPin => ({
    key: JSON.stringify(cluster),
    position: cluster.position,
    label: describe(cluster),
    face: <PinFace cluster={cluster} />,
    onPress: () => open(cluster),
  }));

  return (
    <View style={styles.frame}>
      <Map
        focus={focus}
        pins={pins}
        isMotionReduced={isMotionReduced}
        onMoved={setView}
        onUnavailable={hide}
      />
      <View style={styles.corner}>
        <IconButton
          isTonal
          icon="image-filter-center-focus"
          label="Centre the map"
          onPress={() => setFocus({ ...opening })}
        />
      </View>
    </View>
  );
}

function describe(cluster: Cluster): string {
  if (cluster.kind === "group") return countOf(cluster.spotCount, "busy spot");
  return `${countOf(cluster.memberCount, "member")} scanned or reviewed around here`;
}

const styles = StyleSheet.create({
  frame: { height: 260, overflow: "hidden" },
  corner: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
});
