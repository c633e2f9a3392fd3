import { randomUUID } from "node:crypto";
import type { UploadedPhoto } from "@copita/validators/photo";
import { notFound } from "@/errors";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import { toCleanJpeg } from "./photo-cleaning";
import { countTry, type RateLimit } from "@/controllers/rate-limits";
import type { Caller } from "@/controllers/accounts/sessions.controller";
import { isMemberVisibleTo } from "@/controllers/members/visibility";

const MAX_NAME_LENGTH = 255;

const UPLOADS_PER_MEMBER: RateLimit = {
  name: "uploads",
  tries: 1500,
  perMinutes: 24 * 60,
};

export async function savePhoto(
  services: Services,
  userId: string,
  upload: File,
): Promise<UploadedPhoto> {
  await countTry(services, UPLOADS_PER_MEMBER, userId);
  const jpeg = await toCleanJpeg(await upload.arrayBuffer());

  const url = `/media/${randomUUID()}.jpg`;
  const originalName = upload.name
    .replaceAll("\0", "")
    .slice(0, MAX_NAME_LENGTH);
  // The row comes first: clean-up finds files by their rows, so a file without one would stay for good.
  await services.db
    .insertInto("photos")
    .values({ url, userId, originalName, createdAt: services.now() })
    .execute();
  await services.mediaStore.save(url, jpeg);
  return { url };
}

/** Refuses a photo that someone else uploaded as if it did not exist. */
export function findOwnPhoto(
  db: Db,
  userId: string,
  url: string,
): Promise<{ originalName: string }> {
  return db
    .selectFrom("photos")
    .select("originalName")
    .where("url", "=", url)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(() => notFound("photo"));
}

/** A photo is private to its owner until a review, the catalog or a moderator's queue shows it. */
export async function readPhoto(
  { db, mediaStore }: Services,
  caller: Caller,
  url: string,
): Promise<Buffer<ArrayBuffer>> {
  const spirits = db
    .selectFrom("spirits")
    .select("id")
    .where("imageUrl", "=", url);
  const reviews = db
    .selectFrom("reviews")
    .select("reviews.id")
    .where("photoUrl", "=", url);
  const suggestions = db
    .selectFrom("suggestions")
    .select("id")
    .where("photoUrl", "=", url);
  const reviewsShownToCaller = reviews
    .innerJoin("users", "users.id", "reviews.userId")
    .where("state", "=", "visible")
    .where(isMemberVisibleTo(caller.id));
  const placesShown =
    caller.role === "moderator"
      ? [spirits, reviews, suggestions]
      : [spirits, reviewsShownToCaller];

  await db
    .selectFrom("photos")
    .select("url")
    .where("url", "=", url)
    .where((eb) =>
      eb.or([
        eb("userId", "=", caller.id),
        ...placesShown.map((place) => eb.exists(place)),
      ]),
    )
    .executeTakeFirstOrThrow(() => notFound("photo"));
  return mediaStore.read(url);
}
