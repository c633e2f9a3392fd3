import type { Trx } from "@/schema/tables";

interface Decision {
  moderatorId: string;
  /** Such as "code_ended". */
  action: string;
  /** What was decided on: its id, or a code itself. */
  subject: string;
}

/** Part of the transaction that carries the decision out, so that neither exists without the other. */
export async function recordDecision(
  trx: Trx,
  decision: Decision,
  now: Date,
): Promise<void> {
  await trx
    .insertInto("decisions")
    .values({ ...decision, createdAt: now })
    .execute();
}
