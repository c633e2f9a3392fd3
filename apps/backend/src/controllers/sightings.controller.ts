import { toHundredths } from "@copita/common/position";
import type { Position } from "@copita/validators/position";
import type { Db } from "@/schema/tables";

interface Sighting extends Partial<Position> {
  userId: string;
  spiritId: string;
  /** The scan or the review. */
  sourceId: string;
}

/** Counts a scan or a review towards Nearby, if it came with a position. */
export async function recordSighting(
  db: Db,
  { userId, spiritId, sourceId, lat, lng }: Sighting,
  now: Date,
): Promise<void> {
  if (lat === undefined || lng === undefined) return;

  const row = {
    userId,
    spiritId,
    sourceId,
    lat: toHundredths(lat),
    lng: toHundredths(lng),
    createdAt: now,
  };
  await db
    .insertInto("sightings")
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(["userId", "sourceId"]).doUpdateSet(row),
    )
    .execute();
}
