import { hash, randomBytes } from "node:crypto";
import type { Role } from "@copita/validators/user";
import { addDays } from "date-fns/addDays";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";

// Counted from the last use, which is noted at most once a day.
const SESSION_LIFETIME_DAYS = 180;

export interface Caller {
  id: string;
  role: Role;
  tokenHash: string;
}

export async function startSession(
  db: Db,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({
      tokenHash: hashOf(token),
      userId,
      createdAt: now,
      expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
    })
    .execute();
  return token;
}

/** In the order of `tokens`, with undefined for one that signs nobody in. */
export async function findCallers(
  { db, pool, now }: Services,
  tokens: readonly string[],
): Promise<(Caller | undefined)[]> {
  const hashes = tokens.map(hashOf);
  // Every request runs this, so its plan is pinned. The SELECT around $1 hides how many hashes
  // there are, which lets one plan serve all, and the LIMIT makes that plan a look-up for each hash.
  const { rows } = await pool.query<Caller & { needsRenewal: boolean }>({
    name: "find-callers",
    text: `
      SELECT callers.* FROM unnest((SELECT $1::text[])) AS offered, LATERAL (
        SELECT users.id, users.role, sessions."tokenHash",
          sessions."expiresAt" - $2::timestamptz < '${SESSION_LIFETIME_DAYS - 1} days' AS "needsRenewal"
        FROM sessions JOIN users ON users.id = sessions."userId"
        WHERE sessions."tokenHash" = offered AND sessions."expiresAt" > $2
          AND users."suspendedAt" IS NULL AND users."deletionRequestedAt" IS NULL
        LIMIT 1
      ) AS callers`,
    values: [hashes, now().toISOString()],
  });
  for (const caller of rows)
    if (caller.needsRenewal) await renewSession(db, caller, now());

  const callers = new Map(rows.map((caller) => [caller.tokenHash, caller]));
  return hashes.map((tokenHash) => callers.get(tokenHash));
}

export async function endSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
}

export async function endSessionsOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("sessions").where("userId", "=", userId).execute();
}

async function renewSession(
  db: Db,
  { tokenHash }: Caller,
  now: Date,
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
    .where("tokenHash", "=", tokenHash)
    .execute();
}

function hashOf(token: string): string {
  return hash("sha256", token, "base64url");
}
