import { NEARBY_DAYS } from "@copita/validators/nearby";
import { subHours } from "date-fns/subHours";
import { type Expression, sql, type SqlBool } from "kysely";
import type { Services } from "@/services";
import { removePhotos } from "./photo-removal";

// Members are promised a day, and the job does not run every minute.
const UNUSED_PHOTO_HOURS = 23;
const POSITION_HOURS = NEARBY_DAYS * 24;
// Far longer than Nearby keeps the answers that these rows correct.
const SIGHTING_CHANGE_HOURS = 1;
// Until then a late guess is told that its code has expired, and not that it is wrong.
const EXPIRED_CODE_HOURS = 1;

export const COLUMNS_THAT_KEEP_A_PHOTO = [
  "reviews.photoUrl",
  "spirits.imageUrl",
  "suggestions.photoUrl",
];

export const COLUMNS_THAT_KEEP_A_SPIRIT = [
  "cellarItems.spiritId",
  "gifts.spiritId",
  "reviews.spiritId",
  "spirits.mergedIntoId",
  "suggestions.spiritId",
];

export async function cleanUp(services: Services): Promise<void> {
  await removeExpiredRows(services);
  await removeUnusedPendingSpirits(services);
  await removeUnusedPhotos(services);
}

async function removeExpiredRows({ db, now }: Services): Promise<void> {
  const hoursAgo = (hours: number): string =>
    subHours(now(), hours).toISOString();

  await db
    .deleteFrom("signInCodes")
    .where("expiresAt", "<", hoursAgo(EXPIRED_CODE_HOURS))
    .execute();
  await db
    .deleteFrom("sessions")
    .where("expiresAt", "<", now().toISOString())
    .execute();
  await db
    .deleteFrom("rateLimits")
    .where("expire", "<", now().getTime())
    .execute();
  await db
    .deleteFrom("sightings")
    .where("createdAt", "<", hoursAgo(POSITION_HOURS))
    .execute();
  await db
    .deleteFrom("sightingChanges")
    .where("createdAt", "<", hoursAgo(SIGHTING_CHANGE_HOURS))
    .execute();
}

/** Those left behind by an erased member or an undone import. */
async function removeUnusedPendingSpirits({ db }: Services): Promise<void> {
  await db
    .deleteFrom("spirits")
    .where("status", "=", "pending")
    .where(isInNoneOf(COLUMNS_THAT_KEEP_A_SPIRIT, "spirits.id"))
    .execute();
}

function removeUnusedPhotos(services: Services): Promise<void> {
  const cutOff = subHours(services.now(), UNUSED_PHOTO_HOURS);
  return removePhotos(
    services,
    sql`photos."createdAt" < ${cutOff} AND ${isInNoneOf(COLUMNS_THAT_KEEP_A_PHOTO, "photos.url")}`,
  );
}

function isInNoneOf(columns: string[], key: string): Expression<SqlBool> {
  const absences = columns.map((qualified) => {
    const [table = "", column = ""] = qualified.split(".");
    return sql`NOT EXISTS (SELECT FROM ${sql.table(table)} AS keeper WHERE keeper.${sql.id(column)} = ${sql.ref(key)})`;
  });
  return sql`(${sql.join(absences, sql` AND `)})`;
}
