import { addSpirit } from "../fixtures/spirits";
import type { Client } from "../support/client";
import { test as base } from "./moderator";

export const barcode = "012345678905";

export const test = base
  .extend("twin", ({ api }) =>
    addSpirit(api, { name: "Glen Test 12", barcodes: { [barcode]: 700 } }),
  )
  .extend("survivor", ({ api }) => addSpirit(api));

export function merge(
  moderator: Client,
  twin: { id: string },
  survivor: { id: string },
) {
  return moderator.post(`/moderation/spirits/${twin.id}/merge`, {
    survivorId: survivor.id,
  });
}
