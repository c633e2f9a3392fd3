import type { UploadedPhoto } from "@copita/validators/photo";
import type { CallServer } from "@/lib/api/client";
import type { Failure } from "@/lib/api/failure";
import { photoUpload } from "@/lib/api/photos";
import type { Files } from "@/lib/device/files";
import type { QueuedWrite } from "./slice";

// No later try would find it, so it counts as a refusal.
const PHOTO_GONE: Failure = {
  status: 410,
  reason: "photo_gone",
  message: "Its photo is no longer on this phone. Remove it or choose another.",
};

export async function sendWrite(
  callServer: CallServer,
  files: Files,
  { id, request, photo }: QueuedWrite,
): Promise<unknown> {
  const headers = { "Idempotency-Key": id };
  if (!photo) return callServer({ ...request, headers });

  const file = files.findKept(photo);
  if (!file) throw PHOTO_GONE;

  const { url } = await callServer<UploadedPhoto>(photoUpload(file));
  const body = { ...request.body, photoUrl: url };
  return callServer({ ...request, headers, body });
}
