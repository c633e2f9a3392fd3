import { z } from "zod";

export const MAX_PHOTO_MEGABYTES = 15;

/** A path on our own server, as `POST /media` answers it. */
export const photoUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f-]{36}\.jpg$/, "Upload the photo first.");

export const uploadedPhotoSchema = z.object({ url: photoUrlSchema });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
