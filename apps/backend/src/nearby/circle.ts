import { distanceKm, toHundredths } from "@copita/common/position";
import type { Position } from "@copita/validators/position";

const POLE = 9000;
const HALF_TURN = 18_000;
const FULL_TURN = 36_000;

/** A place in whole hundredths of a degree, as sightings store it. */
export interface Cell {
  lat: number;
  lng: number;
}

/** The cells of one latitude from `west` to `east`, both included. */
export interface Strip {
  lat: number;
  west: number;
  east: number;
}

export function toCell({ lat, lng }: Position): Cell {
  return { lat: toHundredths(lat), lng: wrap(toHundredths(lng)) };
}

export function toPosition({ lat, lng }: Cell): Position {
  return { lat: lat / 100, lng: lng / 100 };
}

/** Every cell within `radiusKm`. An index reads a strip as one range, so SQL measures no distances. */
export function circleAround(centre: Cell, radiusKm: number): Strip[] {
  const isInside = (lat: number, cellsEast: number): boolean =>
    distanceKm(
      toPosition(centre),
      toPosition({ lat, lng: centre.lng + cellsEast }),
    ) <= radiusKm;

  // A cell is over a kilometre tall, so no more rows than this can be inside.
  const south = Math.max(centre.lat - Math.ceil(radiusKm), -POLE);
  const north = Math.min(centre.lat + Math.ceil(radiusKm), POLE);

  const strips: Strip[] = [];
  for (let lat = south; lat <= north; lat++) {
    if (!isInside(lat, 0)) continue;
    const reach = largestUpTo(HALF_TURN, (cells) => isInside(lat, cells));
    strips.push(...stripsAcross({ lat, lng: centre.lng }, reach));
  }
  return strips;
}

/** One strip, or two where it crosses the 180° meridian. */
function stripsAcross({ lat, lng }: Cell, reach: number): Strip[] {
  const wholeRow = { lat, west: -HALF_TURN, east: HALF_TURN };
  if (reach === HALF_TURN) return [wholeRow];

  const west = wrap(lng - reach);
  const east = wrap(lng + reach);
  if (west <= east) return [{ lat, west, east }];
  return [
    { ...wholeRow, west },
    { ...wholeRow, east },
  ];
}

function wrap(lng: number): number {
  return ((lng + HALF_TURN + FULL_TURN) % FULL_TURN) - HALF_TURN;
}

/** A binary search, for a test that passes at 0 and, once it fails, fails from there on. */
function largestUpTo(
  limit: number,
  passes: (value: number) => boolean,
): number {
  let low = 0;
  let high = limit;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (passes(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
