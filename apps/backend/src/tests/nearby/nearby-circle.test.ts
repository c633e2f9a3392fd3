import { distanceKm } from "@copita/common/position";
import fc from "fast-check";
import { expect, test } from "vitest";
import { circleAround, toCell, toPosition } from "@/nearby/circle";

// fast-check favours the ends of a range: here the poles and the 180° meridian.
const cells = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }),
  lng: fc.integer({ min: -18_000, max: 17_999 }),
});
const steps = fc.integer({ min: -40, max: 40 });

test("a circle covers each cell within its radius once, and no other", () => {
  fc.assert(
    fc.property(cells, steps, steps, (centre, north, east) => {
      const place = toPosition({
        lat: centre.lat + north,
        lng: centre.lng + east,
      });
      fc.pre(Math.abs(place.lat) <= 90);
      const { lat, lng } = toCell(place);

      const covering = circleAround(centre, 25).filter(
        (strip) => strip.lat === lat && strip.west <= lng && lng <= strip.east,
      );

      expect(covering).toHaveLength(
        distanceKm(toPosition(centre), place) <= 25 ? 1 : 0,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("London is 344 km from Paris", () => {
  expect(
    distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }),
  ).toBeCloseTo(344, 0);
});
