import type { Position } from "@copita/validators/position";
import type { ComponentType, ReactElement } from "react";

/** At zoom 0 the world is this many points wide, and each level doubles it. */
export const WORLD_POINTS = 256;
export const ZOOM = { farthest: 8, opening: 10, closest: 14 };

export interface MapFocus {
  centre: Position;
  zoom: number;
}

export interface MapPin {
  /** Changes whenever `face` does. */
  key: string;
  position: Position;
  label: string;
  face: ReactElement;
  onPress: () => void;
}

export interface MapProps {
  /** The map moves there whenever this changes. In between, the member may move it. */
  focus: MapFocus;
  pins: MapPin[];
  isMotionReduced: boolean;
  onMoved: (view: MapFocus) => void;
  /** The build has no key, or the map did not load. */
  onUnavailable: () => void;
}

/** Fills its parent. */
export type MapComponent = ComponentType<MapProps>;
