import type { DataExport } from "@copita/validators/account";
import { type RawBuilder, sql } from "kysely";
import type { Db, Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { countTry, type RateLimit } from "@/controllers/rate-limits";

const EXPORTS_PER_MEMBER: RateLimit = {
  name: "exports",
  tries: 20,
  perMinutes: 60,
};

// A token's hash is no fact about the member, and belongs nowhere but the database.
const WITHHELD_COLUMNS = ["tokenHash"];

/** Which rows of each table are the member's. A test fails if a table that points to a member is missing. */
function rowsHeldAbout(
  userId: string,
): Partial<Record<keyof Tables, RawBuilder<unknown>>> {
  const own = sql`"userId" = ${userId}`;
  return {
    blocks: own,
    cellarImports: own,
    cellarItems: own,
    cellarWrites: own,
    decisions: sql`"moderatorId" = ${userId}`,
    gifts: sql`"fromUserId" = ${userId} OR "toUserId" = ${userId}`,
    lxrEvents: own,
    pantryItems: own,
    photos: own,
    pours: sql`"cellarItemId" IN (SELECT id FROM "cellarItems" WHERE ${own})`,
    redemptions: own,
    reports: sql`"reporterId" = ${userId}`,
    reviews: own,
    scanEvents: own,
    sessions: own,
    sightings: own,
    spirits: sql`"ownerId" = ${userId}`,
    suggestions: own,
    userBadges: own,
    userTradeShows: own,
  };
}

export async function exportMemberData(
  services: Services,
  userId: string,
): Promise<DataExport> {
  await countTry(services, EXPORTS_PER_MEMBER, userId);

  // One snapshot, so that the lists agree with each other.
  const snapshot = services.db
    .transaction()
    .setIsolationLevel("repeatable read");
  return snapshot.execute(async (trx) => {
    const [user] = await readRows(trx, "users", sql`id = ${userId}`);
    const data: DataExport = {
      version: 1,
      exportedAt: services.now().toISOString(),
      user,
    };
    for (const [table, condition] of Object.entries(rowsHeldAbout(userId))) {
      data[table] = await readRows(trx, table, condition);
    }
    return data;
  });
}

/** A row that points to a spirit also gets its name, so that the file can be read without our catalog. */
async function readRows(
  db: Db,
  table: string,
  condition: RawBuilder<unknown>,
): Promise<object[]> {
  const { rows } = await sql<{ fields: object; spiritName: string | null }>`
    SELECT fields, spirits.name AS "spiritName"
    FROM (
      SELECT to_jsonb(held) - ${WITHHELD_COLUMNS}::text[] AS fields
      FROM ${sql.table(table)} AS held WHERE ${condition}
    ) AS records
    LEFT JOIN spirits ON spirits.id = (fields ->> 'spiritId')::uuid
  `.execute(db);
  return rows.map(({ fields, spiritName }) =>
    spiritName ? { spiritName, ...fields } : fields,
  );
}
