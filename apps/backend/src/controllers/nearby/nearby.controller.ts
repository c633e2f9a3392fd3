import {
  type Marker,
  type Nearby,
  NEARBY_DAYS,
  NEARBY_RADIUS_KM,
} from "@copita/validators/nearby";
import type { Position } from "@copita/validators/position";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { subHours } from "date-fns/subHours";
import { LRUCache } from "lru-cache";
import { type Cell, circleAround, toCell } from "@/nearby/circle";
import { MARKER_REACH_KM, placeMarkers } from "@/nearby/markers";
import {
  countMembersByCell,
  rankSpirits,
  readRevision,
  type SpiritCrowd,
} from "@/nearby/queries";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import { withActiveSpirits } from "@/controllers/catalog/spirits.controller";

const TALLIES_KEPT = 500;

interface Tally {
  ranking: SpiritCrowd[];
  markers: Marker[];
}

/** Keeps each cell's tally until any instance changes a sighting around it, so none is out of date. */
export function createNearbyFinder({
  db,
  now,
}: Services): (position: Position) => Promise<Nearby> {
  // Members who ask while a tally is being taken share it.
  const kept = new LRUCache<string, Tally, { centre: Cell; since: Date }>({
    max: TALLIES_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) =>
      takeTally(db, context.centre, context.since),
  });

  return async (position) => {
    const centre = toCell(position);
    const since = startOfPeriod(now());
    const revision = await readRevision(
      db,
      circleAround(centre, MARKER_REACH_KM),
    );

    const key = JSON.stringify([centre, since, revision]);
    const tally = await kept.forceFetch(key, { context: { centre, since } });

    const ranked = await withActiveSpirits(db, tally.ranking);
    return {
      spirits: ranked.map(({ spirit, memberCount }) => ({
        ...spirit,
        memberCount,
      })),
      markers: tally.markers,
    };
  };
}

/** Moves in steps of ten minutes, or no two requests would ask the same question. */
function startOfPeriod(now: Date): Date {
  return roundToNearestMinutes(subHours(now, NEARBY_DAYS * 24), {
    nearestTo: 10,
    roundingMethod: "ceil",
  });
}

async function takeTally(db: Db, centre: Cell, since: Date): Promise<Tally> {
  const [ranking, crowds] = await Promise.all([
    rankSpirits(db, circleAround(centre, NEARBY_RADIUS_KM), since),
    countMembersByCell(db, circleAround(centre, MARKER_REACH_KM), since),
  ]);
  return { ranking, markers: placeMarkers(crowds, centre) };
}
