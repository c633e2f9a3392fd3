import { randomUUID } from "node:crypto";
import type { UploadedPhoto } from "@copita/validators/photo";
import sharp from "sharp";
import { notFound, Refusal } from "@/errors";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import { countTry, type RateLimit } from "./rate-limits";
import type { Caller } from "./sessions.controller";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const MAX_UPLOAD_SIDE_PX = 12_000;
const STORED_SIDE_PX = 1600;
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
    .select("id")
    .where("photoUrl", "=", url);
  const suggestions = db
    .selectFrom("suggestions")
    .select("id")
    .where("photoUrl", "=", url);
  const placesShown =
    caller.role === "moderator"
      ? [spirits, reviews, suggestions]
      : [spirits, reviews.where("state", "=", "visible")];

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

/** sharp writes no metadata unless asked to, so the camera's position is dropped here. */
async function toCleanJpeg(bytes: ArrayBuffer): Promise<Buffer> {
  if (bytes.byteLength === 0) refuseUnreadable();
  const image = sharp(bytes, { failOn: "truncated" });
  const { format, width, height } = await image
    .metadata()
    .catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) refuseUnreadable();
  if (Math.max(width, height) > MAX_UPLOAD_SIDE_PX) {
    throw new Refusal(
      422,
      "photo_too_large",
      `Use a photo of at most ${MAX_UPLOAD_SIDE_PX} pixels a side.`,
    );
  }

  return image
    .autoOrient()
    .resize(STORED_SIDE_PX, STORED_SIDE_PX, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: 88 })
    .toBuffer()
    .catch(refuseUnreadable);
}

function refuseUnreadable(): never {
  throw new Refusal(
    422,
    "unreadable_photo",
    "We can't read that photo. Use a whole JPEG, PNG or WebP file.",
  );
}
