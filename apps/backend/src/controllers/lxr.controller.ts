import {
  DAILY_SCAN_LXR_LIMIT,
  LXR_REWARDS,
  type LxrReason,
} from "@copita/common/lxr";
import { sql } from "kysely";
import type { Trx } from "@/schema/tables";
import { lockUser } from "./users.controller";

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
    .where(
      "createdAt",
      ">=",
      sql<string>`date_trunc('day', ${day}::timestamptz, 'UTC')`,
    )
    .executeTakeFirstOrThrow();
  return total;
}
