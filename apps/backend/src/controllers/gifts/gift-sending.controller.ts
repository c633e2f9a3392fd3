import type { Gift, NewGift } from "@copita/validators/gift";
import { notFound, Refusal } from "@/errors";
import { startOfUtcDay } from "@/schema/instants";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { readGift } from "./gift-lists.controller";
import { lockParties, tellOtherParty } from "./gift-parties";
import { findRecipient } from "./gift-recipients.controller";
import {
  isInCatalog,
  resolveSpiritId,
} from "@/controllers/catalog/spirits.controller";

const GIFTS_PER_DAY = 20;

interface Offering extends NewGift {
  fromUserId: string;
}

export async function sendGift(
  services: Services,
  fromUserId: string,
  request: NewGift,
): Promise<Gift> {
  if (request.toUserId === fromUserId)
    throw new Refusal(
      422,
      "gift_to_self",
      "You can't give a gift to yourself.",
    );

  const { gift, isNew } = await services.db
    .transaction()
    .execute(async (trx) => {
      const spiritId = await resolveSpiritId(trx, request.spiritId, fromUserId);
      await lockParties(trx, [fromUserId, request.toUserId]);

      const offering = { ...request, fromUserId, spiritId };
      const earlierId = await findEarlierSending(trx, offering);
      const giftId =
        earlierId ?? (await addGift(trx, offering, services.now()));
      return { gift: await readGift(trx, giftId), isNew: !earlierId };
    });

  if (isNew) tellOtherParty(services, gift);
  return gift;
}

async function findEarlierSending(
  trx: Trx,
  { id, fromUserId, toUserId, spiritId }: Offering,
): Promise<string | undefined> {
  if (!id) return undefined;
  const gift = await trx
    .selectFrom("gifts")
    .select("id")
    .where((eb) => eb.and({ id, fromUserId, toUserId, spiritId }))
    .executeTakeFirst();
  return gift?.id;
}

async function addGift(
  trx: Trx,
  offering: Offering,
  now: Date,
): Promise<string> {
  await findRecipient(trx, offering);
  if (!(await isInCatalog(trx, offering.spiritId)))
    throw new Refusal(
      422,
      "spirit_pending",
      "This bottle can be given once it is in the catalog.",
    );
  await refuseOverDailyLimit(trx, offering.fromUserId, now);

  const { id } = await trx
    .insertInto("gifts")
    .values({
      ...offering,
      sourceCellarItemId: await findBottleToReserve(trx, offering),
      message: offering.message || null,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(
      () => new Refusal(409, "id_taken", "Another gift has that id."),
    );
  return id;
}

async function refuseOverDailyLimit(
  trx: Trx,
  fromUserId: string,
  now: Date,
): Promise<void> {
  const { count } = await trx
    .selectFrom("gifts")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("fromUserId", "=", fromUserId)
    .where("createdAt", ">=", startOfUtcDay(now))
    .executeTakeFirstOrThrow();
  if (count < GIFTS_PER_DAY) return;

  throw new Refusal(
    429,
    "too_many_gifts",
    `You can send ${GIFTS_PER_DAY} gifts a day. Try again tomorrow.`,
  );
}

/** Null for a pick from the catalog or the wishlist, which takes nothing from the giver. */
async function findBottleToReserve(
  trx: Trx,
  { sourceCellarItemId, fromUserId, spiritId }: Offering,
): Promise<string | null> {
  if (!sourceCellarItemId) return null;

  const pendingGift = trx
    .selectFrom("gifts")
    .select("id")
    .where((eb) => eb.and({ sourceCellarItemId, state: "pending" }));
  // An update and not a lock: the new row version makes a pour or an edit that is under way start over.
  const item = await trx
    .updateTable("cellarItems")
    .set((eb) => ({ state: eb.ref("state") }))
    .where((eb) =>
      eb.and({ id: sourceCellarItemId, userId: fromUserId, spiritId }),
    )
    .returning((eb) => [
      "list",
      "state",
      eb.exists(pendingGift).as("isReserved"),
    ])
    .executeTakeFirstOrThrow(() => notFound("bottle in your cellar"));

  if (item.list === "wishlist") return null;
  if (item.state === "finished")
    throw new Refusal(409, "bottle_finished", "That bottle is finished.");
  if (item.isReserved)
    throw new Refusal(
      409,
      "bottle_reserved",
      "You have already offered that bottle as a gift.",
    );
  return sourceCellarItemId;
}
