import type { SpiritFix } from "@copita/validators/moderation";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { readBarcode } from "@/controllers/scanning/barcodes.controller";
import { setBarcodes } from "./catalog-barcodes";
import { changeFacts, editCatalog, holdActiveSpirit } from "./catalog-edits";
import { recordDecision } from "./decisions.controller";
import { findOwnPhoto } from "@/controllers/photos/photos.controller";

export async function fixSpirit(
  { db, now }: Services,
  moderatorId: string,
  spiritId: string,
  { barcodes, ...changes }: SpiritFix,
): Promise<void> {
  const storedBarcodes = barcodes?.map((typed) => readBarcode(typed)[0]);

  await editCatalog(db, async (trx) => {
    const spirit = await holdActiveSpirit(trx, spiritId);
    if (changes.imageUrl && changes.imageUrl !== spirit.imageUrl)
      await giveToCatalog(trx, moderatorId, changes.imageUrl);
    await changeFacts(trx, spirit, changes);
    if (storedBarcodes) await setBarcodes(trx, spiritId, storedBarcodes);
    await recordDecision(
      trx,
      { moderatorId, action: "spirit_fix", subject: spiritId },
      now(),
    );
  });
}

/** The image must outlast the account of the moderator who uploaded it. */
async function giveToCatalog(
  trx: Trx,
  moderatorId: string,
  url: string,
): Promise<void> {
  await findOwnPhoto(trx, moderatorId, url);
  await trx
    .updateTable("photos")
    .set({ userId: null, originalName: "" })
    .where("url", "=", url)
    .execute();
}
