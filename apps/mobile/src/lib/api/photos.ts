import type { LocalFile } from "@/lib/device/files";
import type { ServerRequest } from "./client";

/** Answered with an UploadedPhoto. */
export function photoUpload(file: LocalFile): ServerRequest {
  return { method: "POST", url: "/media", upload: { field: "photo", file } };
}
