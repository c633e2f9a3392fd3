import { randomUUID } from "node:crypto";
import { afterEdit } from "@copita/common/bottle";
import { objectionToEdit } from "@copita/common/bottle-objections";
import type {
  CellarChanges,
  CellarItem,
  NewCellarItem,
} from "@copita/validators/cellar";
import { type RawBuilder, sql } from "kysely";
import type { Db, Trx } from "@/schema/tables";
import { awardBadges } from "@/controllers/rewards/badges.controller";
import {
  bottleGone,
  ITEM_FIELDS,
  readItems,
  refusalFor,
  reviseItem,
} from "./cellar-items";
import { resolveSpiritId } from "@/controllers/catalog/spirits.controller";

export async function addItem(
  db: Db,
  userId: string,
  wanted: NewCellarItem,
): Promise<CellarItem> {
  // Nearly every add is a new bottle of an active spirit, which takes one statement.
  const item =
    (await insertOnce(db, userId, wanted, sql`status = 'active'`)) ??
    (await db.transaction().execute((trx) => addOrFind(trx, userId, wanted)));
  if (!item) throw bottleGone();

  // After the commit, so that bottles added at the same moment count each other.
  if (item.list === "collection") await awardBadges(db, userId, ["bottles"]);
  return item;
}

/** For a merged or pending spirit, a repeat, and a second wish, which is answered with the first. */
async function addOrFind(
  trx: Trx,
  userId: string,
  wanted: NewCellarItem,
): Promise<CellarItem | undefined> {
  const spiritId = await resolveSpiritId(trx, wanted.spiritId, userId);
  await insertOnce(trx, userId, { ...wanted, spiritId });
  const [item] = await readItems(
    trx,
    userId,
    wanted.list === "wishlist"
      ? sql`id = ${wanted.id} OR (list = 'wishlist' AND "spiritId" = ${spiritId})`
      : sql`id = ${wanted.id}`,
  );
  return item;
}

async function insertOnce(
  db: Db,
  userId: string,
  { id, spiritId, list, bottleMl }: NewCellarItem,
  spiritCondition: RawBuilder<unknown> = sql`true`,
): Promise<CellarItem | undefined> {
  const { rows } = await sql<CellarItem>`
    WITH "firstArrival" AS (
      INSERT INTO "cellarWrites" ("userId", id)
      SELECT ${userId}, ${id} FROM spirits WHERE id = ${spiritId} AND ${spiritCondition} FOR KEY SHARE
      ON CONFLICT DO NOTHING RETURNING *
    )
    INSERT INTO "cellarItems" (id, "userId", "spiritId", list, "bottleMl", "remainingMl")
    SELECT id, "userId", ${spiritId}, ${list}, ${bottleMl}, ${bottleMl} FROM "firstArrival"
    ON CONFLICT DO NOTHING RETURNING ${ITEM_FIELDS}
  `.execute(db);
  return rows[0];
}

interface Edit {
  itemId: string;
  changes: CellarChanges;
  /** Without one, the edit counts as new each time that it arrives. */
  writeId?: string;
}

export async function editItem(
  db: Db,
  userId: string,
  { itemId, changes, writeId = randomUUID() }: Edit,
): Promise<CellarItem> {
  const edited = await reviseItem(db, {
    userId,
    itemId,
    isRepeat: sql`EXISTS (SELECT FROM "cellarWrites" WHERE "userId" = ${userId} AND id = ${writeId})`,
    objection: (item) => objectionToEdit(item, changes),
    apply: (item) => afterEdit(item, changes),
    record: () => sql`
      INSERT INTO "cellarWrites" ("userId", id) SELECT "userId", ${writeId} FROM saved
      ON CONFLICT DO NOTHING`,
  });
  if (changes.list === "collection") await awardBadges(db, userId, ["bottles"]);
  return edited;
}

/** Succeeds when there is no such bottle, as there is none when the request is repeated. */
export function deleteItem(
  db: Db,
  userId: string,
  itemId: string,
): Promise<void> {
  const isOwnBottle = sql<boolean>`id = ${itemId} AND "userId" = ${userId}`;

  return db.transaction().execute(async (trx) => {
    // Waits for a gift that is being sent, which the read below then sees.
    await trx
      .selectFrom("cellarItems")
      .select("id")
      .where(isOwnBottle)
      .forUpdate()
      .execute();
    const [item] = await readItems(trx, userId, sql`id = ${itemId}`);
    if (item?.isReserved) throw refusalFor("bottle_reserved");

    await trx.deleteFrom("cellarItems").where(isOwnBottle).execute();
  });
}
