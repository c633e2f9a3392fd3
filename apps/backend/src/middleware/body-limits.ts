import { MAX_SPREADSHEET_MEGABYTES } from "@copita/validators/cellar-import";
import { MAX_PHOTO_MEGABYTES } from "@copita/validators/photo";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "@/errors";

const MEGABYTE = 1024 * 1024;
const MULTIPART_FRAMING_BYTES = 4096;

const USUAL_MEGABYTES = 1;
const MEGABYTES_BY_PATH = new Map([
  ["/media", MAX_PHOTO_MEGABYTES],
  ["/cellar/import/preview", MAX_SPREADSHEET_MEGABYTES],
  ["/cellar/import", 15],
]);

export const limitBodies: MiddlewareHandler = (c, next) => {
  const megabytes = MEGABYTES_BY_PATH.get(c.req.path) ?? USUAL_MEGABYTES;
  const maxSize = megabytes * MEGABYTE + MULTIPART_FRAMING_BYTES;

  // Counting turns the body into a stream, which is slow, so only a body of unstated length is counted.
  if (c.req.header("transfer-encoding")) {
    return bodyLimit({ maxSize, onError: () => refuseOver(megabytes) })(
      c,
      next,
    );
  }
  if (Number(c.req.header("content-length")) > maxSize) refuseOver(megabytes);
  return next();
};

function refuseOver(megabytes: number): never {
  throw new Refusal(
    413,
    "too_large",
    `That is too large. The limit is ${megabytes} MB.`,
  );
}
