import sharp from "sharp";
import { Refusal } from "@/errors";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const MAX_UPLOAD_SIDE_PX = 12_000;
const STORED_SIDE_PX = 1600;

/** sharp writes no metadata unless asked to, so the camera's position is dropped here. */
export async function toCleanJpeg(bytes: ArrayBuffer): Promise<Buffer> {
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
