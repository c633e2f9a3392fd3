import type { Position } from "@copita/validators/position";

const EARTH_RADIUS_KM = 6371;

/** Degrees as whole hundredths, about a kilometre: the finest position that we ever keep. */
export function toHundredths(degrees: number): number {
  return Math.round(degrees * 100);
}

export function roundPosition({ lat, lng }: Position): Position {
  return { lat: toHundredths(lat) / 100, lng: toHundredths(lng) / 100 };
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Along the Earth's surface, by the haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
