import type { Position } from "@copita/validators/position";
import { toCell } from "@/nearby/circle";
import type { Db } from "@/schema/tables";
import { hasLeft } from "@/controllers/accounts/users.controller";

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
  if (lat === undefined || lng === undefined)
    return correctSpirit(db, { userId, spiritId, sourceId });
  if (await hasLeft(db, userId)) return;

  const row = {
    userId,
    spiritId,
    sourceId,
    ...toCell({ lat, lng }),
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

export async function forgetSighting(
  db: Db,
  { userId, sourceId }: Pick<Sighting, "userId" | "sourceId">,
): Promise<void> {
  await db
    .deleteFrom("sightings")
    .where("userId", "=", userId)
    .where("sourceId", "=", sourceId)
    .execute();
}

export async function erasePositions(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("sightings").where("userId", "=", userId).execute();
}

/** A scan that had a position may be put right later without one. */
async function correctSpirit(
  db: Db,
  { userId, spiritId, sourceId }: Sighting,
): Promise<void> {
  await db
    .updateTable("sightings")
    .set({ spiritId })
    .where("userId", "=", userId)
    .where("sourceId", "=", sourceId)
    .execute();
}
