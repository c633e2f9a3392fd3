import type { Position } from "@copita/validators/position";

/** Degrees as whole hundredths, about a kilometre: the finest position that we ever keep. */
export function toHundredths(degrees: number): number {
  return Math.round(degrees * 100);
}

export function roundPosition({ lat, lng }: Position): Position {
  return { lat: toHundredths(lat) / 100, lng: toHundredths(lng) / 100 };
}
