import type { Marker } from "@copita/validators/nearby";
import type { Position } from "@copita/validators/position";
import Supercluster from "supercluster";
import { type MapFocus, WORLD_POINTS, ZOOM } from "@/lib/device/map";

// Pins nearer to each other than this many points could not be tapped apart.
const PIN_SPACING = 48;
// Each pin is a native view, so only those within a screen or so of the centre get one.
const DRAWN_REACH = 400;

export type Cluster =
  | { kind: "spot"; position: Position; memberCount: number }
  | {
      kind: "group";
      position: Position;
      spotCount: number;
      opensAtZoom: number;
    };

export function createClusterer(
  markers: Marker[],
): (view: MapFocus) => Cluster[] {
  const index = new Supercluster<{ memberCount: number }, object>({
    extent: WORLD_POINTS,
    radius: PIN_SPACING,
    minZoom: ZOOM.farthest,
    maxZoom: ZOOM.closest - 1,
  }).load(
    markers.map(({ lat, lng, memberCount }) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties: { memberCount },
    })),
  );

  return (view) =>
    index
      .getClusters(boundsAround(view), view.zoom)
      .map(({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        const position = { lat, lng };
        if (!("cluster" in properties))
          return { kind: "spot", position, ...properties };

        return {
          kind: "group",
          position,
          spotCount: properties.point_count,
          opensAtZoom: index.getClusterExpansionZoom(properties.cluster_id),
        };
      });
}

function boundsAround({
  centre: { lat, lng },
  zoom,
}: MapFocus): [west: number, south: number, east: number, north: number] {
  const degrees = (360 * DRAWN_REACH) / (WORLD_POINTS * 2 ** zoom);
  return [lng - degrees, lat - degrees, lng + degrees, lat + degrees];
}
