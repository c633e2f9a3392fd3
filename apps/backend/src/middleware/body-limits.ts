import { MAX_PHOTO_MEGABYTES } from "@copita/validators/photo";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "@/errors";

const MEGABYTE = 1024 * 1024;
const MULTIPART_FRAMING_BYTES = 4096;

function limitTo(megabytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: megabytes * MEGABYTE + MULTIPART_FRAMING_BYTES,
    onError: () => {
      throw new Refusal(
        413,
        "too_large",
        `That is too large. The limit is ${megabytes} MB.`,
      );
    },
  });
}

const USUAL_LIMIT = limitTo(1);
const LIMITS_BY_PATH = new Map([
  ["/media", limitTo(MAX_PHOTO_MEGABYTES)],
  ["/cellar/import/preview", limitTo(5)],
  ["/cellar/import", limitTo(15)],
]);

export const limitBodies: MiddlewareHandler = (c, next) => {
  if (c.req.method === "GET") return next();
  return (LIMITS_BY_PATH.get(c.req.path) ?? USUAL_LIMIT)(c, next);
};
