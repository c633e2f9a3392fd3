import { type Objection, OBJECTIONS } from "@copita/common/bottle-objections";
import type { CellarItem } from "@copita/validators/cellar";
import { type RawBuilder, sql } from "kysely";
import { Refusal } from "@/errors";
import { isoTextOf } from "@/schema/instants";
import type { Db } from "@/schema/tables";
import { spiritSummaryOf } from "@/controllers/catalog/spirits.controller";

/** Whether a pending gift names a row of "cellarItems". */
export const IS_RESERVED = sql`EXISTS (
  SELECT FROM gifts WHERE "sourceCellarItemId" = "cellarItems".id AND gifts.state = 'pending'
)`;

/** Makes a CellarItem of a row of "cellarItems". */
export const ITEM_FIELDS = sql`
  "cellarItems".*,
  ${spiritSummaryOf("cellarItems.spiritId")} AS spirit,
  ${IS_RESERVED} AS "isReserved",
  to_json(ARRAY(
    SELECT json_build_object(
      'id', id,
      'ml', ml,
      'pouredAt', ${isoTextOf("pouredAt")}
    )
    FROM pours WHERE "cellarItemId" = "cellarItems".id AND "undoneAt" IS NULL AND ml > 0
    ORDER BY "pouredAt" DESC, id
  )) AS pours`;

export function bottleGone(): Refusal {
  return new Refusal(
    404,
    "not_found",
    "This bottle is no longer in your cellar.",
  );
}

export function refusalFor(objection: Objection): Refusal {
  return new Refusal(409, objection, OBJECTIONS[objection]);
}

/** The member's own bottles that meet `condition`, newest first. */
export async function readItems(
  db: Db,
  userId: string,
  condition: RawBuilder<unknown> = sql`true`,
): Promise<CellarItem[]> {
  const { rows } = await sql<CellarItem>`
    SELECT ${ITEM_FIELDS} FROM "cellarItems"
    WHERE "userId" = ${userId} AND (${condition})
    ORDER BY "addedAt" DESC, id
  `.execute(db);
  return rows;
}

interface Revision {
  userId: string;
  itemId: string;
  /** A condition that holds once this very write has been applied. */
  isRepeat: RawBuilder<unknown>;
  objection(item: CellarItem): Objection | null;
  apply(item: CellarItem): CellarItem;
  /** The statement that makes `isRepeat` hold. It reads FROM saved, which has a row only if the bottle was saved. */
  record(before: CellarItem, after: CellarItem): RawBuilder<unknown>;
}

/**
 * Applies a write to a bottle exactly once. It saves only if the row is still as it was read
 * (xmin is PostgreSQL's row version), and otherwise starts over.
 */
export async function reviseItem(
  db: Db,
  revision: Revision,
): Promise<CellarItem> {
  const { version, isRepeat, ...item } = await readForRevision(db, revision);
  if (isRepeat) return item;

  const objection = revision.objection(item);
  if (objection) throw refusalFor(objection);

  const next = revision.apply(item);
  const { rows: saved } = await sql`
    WITH saved AS (
      UPDATE "cellarItems"
      SET list = ${next.list}, state = ${next.state}, "bottleMl" = ${next.bottleMl},
        "remainingMl" = ${next.remainingMl}, "pourMl" = ${next.pourMl}, price = ${next.price},
        "purchaseDate" = ${next.purchaseDate}, shelf = ${next.shelf}, note = ${next.note}
      WHERE id = ${item.id} AND xmin = ${version}
      RETURNING id, "userId"
    ), recorded AS (${revision.record(item, next)})
    SELECT id FROM saved
  `.execute(db);
  return saved.length > 0 ? next : reviseItem(db, revision);
}

interface VersionedItem extends CellarItem {
  version: string;
  isRepeat: boolean;
}

async function readForRevision(
  db: Db,
  { userId, itemId, isRepeat }: Revision,
): Promise<VersionedItem> {
  const { rows } = await sql<VersionedItem>`
    SELECT ${ITEM_FIELDS}, xmin AS version, ${isRepeat} AS "isRepeat"
    FROM "cellarItems" WHERE id = ${itemId} AND "userId" = ${userId}
  `.execute(db);
  if (!rows[0]) throw bottleGone();
  return rows[0];
}
