import { subMinutes } from "date-fns/subMinutes";
import { sql } from "kysely";
import { loggableStack } from "@/logging";
import type { Services } from "@/services";
import { removePhotos } from "./photo-removal";

// Lets the member's last requests finish first.
const GRACE_MINUTES = 1;

export async function eraseDepartedMembers(services: Services): Promise<void> {
  const departed = await services.db
    .selectFrom("users")
    .select("id")
    .where(
      "deletionRequestedAt",
      "<",
      subMinutes(services.now(), GRACE_MINUTES).toISOString(),
    )
    .execute();

  for (const { id } of departed) {
    // One account that fails is left for the next run, and holds up no other.
    await eraseMember(services, id).catch((error) =>
      services.logger.error({ stack: loggableStack(error) }, "Erasure failed"),
    );
  }
}

/** The member's row goes last and takes their other rows with it, so this can resume from any point. */
export async function eraseMember(
  services: Services,
  userId: string,
): Promise<void> {
  await removePhotos(services, sql`photos."userId" = ${userId}`);

  await services.db.transaction().execute(async (trx) => {
    // Only reviews that others can read are worth keeping without their author.
    await trx
      .deleteFrom("reviews")
      .where("userId", "=", userId)
      .where("state", "!=", "visible")
      .execute();
    await trx
      .updateTable("gifts")
      .set({ message: null })
      .where("fromUserId", "=", userId)
      .execute();
    await trx.deleteFrom("decisions").where("subject", "=", userId).execute();
    await trx.deleteFrom("users").where("id", "=", userId).execute();
    await trx
      .deleteFrom("gifts")
      .where("fromUserId", "is", null)
      .where("toUserId", "is", null)
      .execute();
  });
}
