import { uploadedPhotoSchema } from "@copita/validators/photo";
import { createRoute, z } from "@hono/zod-openapi";
import { readPhoto, savePhoto } from "@/controllers/photos/photos.controller";
import { answers, refusals, sendsForm } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const upload = createRoute({
  method: "post",
  path: "/media",
  summary: "Store a photo, upright and without its metadata",
  request: {
    body: sendsForm(
      z.object({
        photo: z
          .file("Attach a photo.")
          .openapi({ type: "string", format: "binary" }),
      }),
    ),
  },
  responses: answers(uploadedPhotoSchema),
});

const download = createRoute({
  method: "get",
  path: "/media/{file}",
  summary: "A photo that the member may see",
  request: {
    params: z.object({ file: z.string().regex(/^[0-9a-f-]{36}\.jpg$/) }),
  },
  responses: { 200: { description: "A JPEG" }, ...refusals },
});

export function mediaRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(upload, async (c) =>
    c.json(
      await savePhoto(services, c.get("caller").id, c.req.valid("form").photo),
      200,
    ),
  );

  router.openapi(download, async (c) =>
    c.body(await readPhoto(services, c.get("caller"), c.req.path), 200, {
      "Content-Type": "image/jpeg",
      "Cache-Control": "private, max-age=86400",
    }),
  );

  return router;
}
