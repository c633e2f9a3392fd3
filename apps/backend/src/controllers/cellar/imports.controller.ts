import {
  type Bottle,
  newBottles,
} from "@copita/common/spreadsheet/new-bottles";
import type {
  CellarImport,
  NewImport,
  UndoneImport,
} from "@copita/validators/cellar-import";
import type { List } from "@copita/validators/page";
import { sql } from "kysely";
import { notFound } from "@/errors";
import type { Db, Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { awardBadges } from "@/controllers/rewards/badges.controller";
import { IS_RESERVED } from "./cellar-items";
import { followMerges, withPrivateSpirits } from "./import-spirits";
import { countTry, type RateLimit } from "@/controllers/rate-limits";
import { lockUser } from "@/controllers/accounts/users.controller";

const IMPORTS_PER_MEMBER: RateLimit = {
  name: "imports",
  tries: 50,
  perMinutes: 24 * 60,
};
const RECENT_IMPORTS_SHOWN = 10;

const IMPORT_COLUMNS = ["id", "fileName", "addedCount", "createdAt"] as const;

/** All that a member can edit. The spirit is not among them, since a merge changes that. */
const DETAILS = sql`list, state, "bottleMl", "remainingMl", "pourMl", price, "purchaseDate", shelf, note`;
const FINGERPRINT = sql`md5(jsonb_build_array(${DETAILS})::text)`;

/** A repeat is answered like the first, and adds nothing. */
export async function confirmImport(
  services: Services,
  userId: string,
  { id, fileName, entries, addsOwnedAgain }: NewImport,
): Promise<CellarImport> {
  await countTry(services, IMPORTS_PER_MEMBER, userId);

  return services.db.transaction().execute(async (trx) => {
    const current = await followMerges(trx, userId, entries);
    await lockUser(trx, userId);
    const repeated = await trx
      .selectFrom("cellarImports")
      .select(IMPORT_COLUMNS)
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirst();
    if (repeated) return repeated;

    const rows = await withPrivateSpirits(trx, userId, current);
    const owned = await trx
      .selectFrom("cellarItems")
      .selectAll()
      .where("userId", "=", userId)
      .execute();
    const bottles = newBottles(rows, owned, { addsOwnedAgain });
    const fingerprints = await insertBottles(trx, userId, bottles);
    await awardBadges(trx, userId, ["bottles"]);

    return trx
      .insertInto("cellarImports")
      .values({
        id,
        userId,
        fileName,
        fingerprints,
        addedCount: Object.keys(fingerprints).length,
        createdAt: services.now(),
      })
      .returning(IMPORT_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

/** Returns each new bottle's fingerprint, by its id. A wish that arrived meanwhile is passed over. */
async function insertBottles(
  trx: Trx,
  userId: string,
  bottles: Bottle[],
): Promise<Record<string, string>> {
  const { rows } = await sql<{ id: string; fingerprint: string }>`
    INSERT INTO "cellarItems" ("userId", "spiritId", ${DETAILS})
    SELECT ${userId}, "spiritId", ${DETAILS}
    FROM json_populate_recordset(NULL::"cellarItems", ${JSON.stringify(bottles)})
    ON CONFLICT DO NOTHING RETURNING id, ${FINGERPRINT} AS fingerprint
  `.execute(trx);
  return Object.fromEntries(
    rows.map(({ id, fingerprint }) => [id, fingerprint]),
  );
}

/** The latest imports that can still be undone. */
export async function listImports(
  db: Db,
  userId: string,
): Promise<List<CellarImport>> {
  const items = await db
    .selectFrom("cellarImports")
    .select(IMPORT_COLUMNS)
    .where("userId", "=", userId)
    .where("isUndone", "=", false)
    .where("addedCount", ">", 0)
    .orderBy("createdAt", "desc")
    .limit(RECENT_IMPORTS_SHOWN)
    .execute();
  return { items };
}

/** Takes back the bottles that are still as the import left them. */
export function undoImport(
  db: Db,
  userId: string,
  id: string,
): Promise<UndoneImport> {
  return db.transaction().execute(async (trx) => {
    const { fingerprints } = await trx
      .updateTable("cellarImports")
      .set({ isUndone: true })
      .where((eb) => eb.and({ id, userId }))
      .returning("fingerprints")
      .executeTakeFirstOrThrow(() => notFound("import"));

    // Waits for a gift that is being sent, which the deletion then sees.
    const remaining = await trx
      .selectFrom("cellarItems")
      .select("id")
      .where("id", "=", sql<string>`ANY(${Object.keys(fingerprints)})`)
      .forUpdate()
      .execute();
    const { numAffectedRows } = await sql`
      DELETE FROM "cellarItems" USING json_each_text(${JSON.stringify(fingerprints)}) AS imported
      WHERE id = imported.key::uuid AND ${FINGERPRINT} = imported.value AND NOT ${IS_RESERVED}
        AND NOT EXISTS (SELECT FROM pours WHERE "cellarItemId" = "cellarItems".id AND "undoneAt" IS NULL)
    `.execute(trx);
    return { keptCount: remaining.length - Number(numAffectedRows) };
  });
}
