import { type SqlBool, sql } from "kysely";
import type { Trx } from "@/schema/tables";
import { lockParties, partiesTo } from "./gift-parties";

/**
 * Cancels every pending gift of one member, or those between two, whoever sent them, and returns
 * everyone concerned. The members stay locked, so that no new gift slips in before the commit.
 */
export async function cancelPendingGifts(
  trx: Trx,
  ...userIds: [string] | [string, string]
): Promise<string[]> {
  await lockParties(trx, userIds);
  const pending = trx
    .selectFrom("gifts")
    .select("id")
    .where("state", "=", "pending")
    .where((eb) =>
      eb.and(
        userIds.map(
          (id) => sql<SqlBool>`${id}::uuid IN ("fromUserId", "toUserId")`,
        ),
      ),
    )
    .orderBy("id")
    .forUpdate();
  const cancelled = await trx
    .updateTable("gifts")
    .set({ state: "cancelled" })
    .where("id", "in", pending)
    .returning(["fromUserId", "toUserId"])
    .execute();
  return cancelled.flatMap(partiesTo);
}
