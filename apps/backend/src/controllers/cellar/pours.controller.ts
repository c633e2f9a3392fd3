import { afterPour, afterUndo } from "@copita/common/bottle";
import { objectionToPour } from "@copita/common/bottle-objections";
import type { CellarItem, NewPour } from "@copita/validators/cellar";
import { clamp } from "date-fns/clamp";
import { sql } from "kysely";
import type { Services } from "@/services";
import { reviseItem } from "./cellar-items";

export function logPour(
  { db, now }: Services,
  userId: string,
  { id, cellarItemId, ml, pouredAt: phoneTime }: NewPour,
): Promise<CellarItem> {
  // A pour that waited offline keeps its own time, as far as the phone's clock can be believed.
  const pouredAt = clamp(phoneTime ?? now(), {
    start: 0,
    end: now(),
  }).toISOString();

  return reviseItem(db, {
    userId,
    itemId: cellarItemId,
    isRepeat: sql`EXISTS (SELECT FROM pours WHERE "cellarItemId" = ${cellarItemId} AND id = ${id})`,
    objection: objectionToPour,
    apply: (item) => afterPour(item, { id, ml, pouredAt }),
    record: (before, after) => sql`
      INSERT INTO pours (id, "cellarItemId", ml, "pouredAt")
      SELECT ${id}, saved.id, ${before.remainingMl - after.remainingMl}, ${pouredAt} FROM saved`,
  });
}

/** The pour's row stays, so that a late repeat of the pour is still known as one. */
export function undoPour(
  { db, now }: Services,
  userId: string,
  itemId: string,
  pourId: string,
): Promise<CellarItem> {
  const isStanding = sql`"cellarItemId" = ${itemId} AND pours.id = ${pourId} AND "undoneAt" IS NULL`;

  return reviseItem(db, {
    userId,
    itemId,
    isRepeat: sql`NOT EXISTS (SELECT FROM pours WHERE ${isStanding})`,
    objection: objectionToPour,
    apply: (item) => afterUndo(item, pourId),
    record: () =>
      sql`UPDATE pours SET "undoneAt" = ${now()} FROM saved WHERE ${isStanding}`,
  });
}
