import {
  DAILY_SCAN_LXR_LIMIT,
  LXR_REWARDS,
  type LxrReason,
} from "@copita/common/lxr";
import type { Page, PageQuery } from "@copita/validators/page";
import type { LxrEvent } from "@copita/validators/reward";
import { sql } from "kysely";
import { startOfUtcDay } from "@/schema/instants";
import type { Db, Trx } from "@/schema/tables";
import { readNewestFirst } from "@/controllers/newest-first";
import { lockUser } from "@/controllers/accounts/users.controller";

interface Contribution {
  userId: string;
  reason: LxrReason;
  /** The scan, review, gift or suggestion. */
  sourceId: string;
}

/** Each source earns once for a reason, however often it is awarded. */
export async function awardLxr(
  trx: Trx,
  contribution: Contribution,
  now: Date,
): Promise<void> {
  const { userId, reason } = contribution;
  await lockUser(trx, userId);
  if (
    reason === "scan" &&
    (await scanLxrOn(trx, userId, now)) >= DAILY_SCAN_LXR_LIMIT
  )
    return;

  const event = await trx
    .insertInto("lxrEvents")
    .values({ ...contribution, points: LXR_REWARDS[reason], createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("points")
    .executeTakeFirst();
  if (event) await addToTotal(trx, userId, event.points);
}

export async function revokeLxr(
  trx: Trx,
  { userId, reason, sourceId }: Contribution,
): Promise<void> {
  await lockUser(trx, userId);
  const event = await trx
    .deleteFrom("lxrEvents")
    .where("sourceId", "=", sourceId)
    .where("reason", "=", reason)
    .returning("points")
    .executeTakeFirst();
  if (event) await addToTotal(trx, userId, -event.points);
}

export function listLxrEvents(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<LxrEvent>> {
  const events = db
    .selectFrom("lxrEvents")
    .select(["id", "reason", "points", "createdAt"])
    .where("userId", "=", userId);
  return readNewestFirst(events, "lxrEvents", page);
}

async function addToTotal(
  trx: Trx,
  userId: string,
  points: number,
): Promise<void> {
  await trx
    .updateTable("users")
    .set((eb) => ({ lxr: eb("lxr", "+", points) }))
    .where("id", "=", userId)
    .execute();
}

async function scanLxrOn(trx: Trx, userId: string, day: Date): Promise<number> {
  const { total } = await trx
    .selectFrom("lxrEvents")
    .select(sql<number>`coalesce(sum(points), 0)`.as("total"))
    .where("userId", "=", userId)
    .where("reason", "=", "scan")
    .where("createdAt", ">=", startOfUtcDay(day))
    .executeTakeFirstOrThrow();
  return total;
}
