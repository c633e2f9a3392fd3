import { idParamsSchema } from "@copita/validators/fields";
import { listOf } from "@copita/validators/page";
import {
  barcodeScanSchema,
  labelScanSchema,
  recentScanSchema,
  scanChoiceSchema,
  scanResultSchema,
} from "@copita/validators/scan";
import { createRoute } from "@hono/zod-openapi";
import {
  chooseScannedSpirit,
  listRecentScans,
} from "@/controllers/scanning/scan-events.controller";
import {
  scanBarcode,
  scanLabel,
} from "@/controllers/scanning/scans.controller";
import { answers, answersNothing, sends } from "@/openapi/describe";
import type { Services } from "@/services";
import { createRouter, type Router } from "./router";

const byBarcode = createRoute({
  method: "post",
  path: "/scan/barcode",
  summary: "Identify a spirit by its barcode",
  request: { body: sends(barcodeScanSchema) },
  responses: answers(scanResultSchema),
});

const byLabel = createRoute({
  method: "post",
  path: "/scan/label",
  summary: "Identify a spirit in a photo that the member has uploaded",
  request: { body: sends(labelScanSchema) },
  responses: answers(scanResultSchema),
});

const choose = createRoute({
  method: "put",
  path: "/scans/{id}/spirit",
  summary: "Say which spirit a scan showed",
  request: { params: idParamsSchema, body: sends(scanChoiceSchema) },
  responses: answersNothing,
});

const recent = createRoute({
  method: "get",
  path: "/scans",
  summary: "The spirits that the member scanned last",
  responses: answers(listOf(recentScanSchema)),
});

export function scansRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(byBarcode, async (c) =>
    c.json(
      await scanBarcode(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(byLabel, async (c) =>
    c.json(
      await scanLabel(services, c.get("caller").id, c.req.valid("json")),
      200,
    ),
  );

  router.openapi(choose, async (c) => {
    await chooseScannedSpirit(
      services,
      c.get("caller").id,
      c.req.valid("param").id,
      c.req.valid("json"),
    );
    return c.body(null, 204);
  });

  router.openapi(recent, async (c) =>
    c.json(await listRecentScans(services.db, c.get("caller").id), 200),
  );

  return router;
}
