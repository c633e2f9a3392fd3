import { defaultBottleMl } from "@copita/common/volume";
import type { CellarItem } from "@copita/validators/cellar";
import type { Gift, GiftState } from "@copita/validators/gift";
import { notFound, Refusal } from "@/errors";
import type { Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { awardBadges } from "@/controllers/rewards/badges.controller";
import { readGift } from "./gift-lists.controller";
import { lockParties, partiesTo, tellOtherParty } from "./gift-parties";
import { awardLxr } from "@/controllers/rewards/lxr.controller";
import { resolveSpiritId } from "@/controllers/catalog/spirits.controller";

type Outcome = Exclude<GiftState, "pending">;
type Bottle = Pick<CellarItem, "bottleMl" | "remainingMl" | "state">;

interface Answer {
  giftId: string;
  outcome: Outcome;
}

/** Ends a pending gift. The same answer again changes nothing, and any other is refused. */
export async function settleGift(
  services: Services,
  userId: string,
  answer: Answer,
): Promise<Gift> {
  const { giftId, outcome } = answer;

  const { gift, hasChanged } = await services.db
    .transaction()
    .execute(async (trx) => {
      const before = await lockGift(trx, userId, answer);
      if (before.state === outcome) return { gift: before, hasChanged: false };
      if (before.state !== "pending")
        throw new Refusal(
          409,
          "gift_settled",
          `That gift has already been ${before.state}.`,
        );

      await trx
        .updateTable("gifts")
        .set({ state: outcome })
        .where("id", "=", giftId)
        .execute();
      if (outcome === "accepted") {
        await addToCollection(trx, userId, before);
        await rewardGiver(trx, before, services.now());
      }
      return { gift: await readGift(trx, giftId), hasChanged: true };
    });

  if (hasChanged) tellOtherParty(services, gift);
  return gift;
}

/** A gift only changes while one of its members is locked, so what this reads stays true. */
async function lockGift(
  trx: Trx,
  userId: string,
  { giftId, outcome }: Answer,
): Promise<Gift> {
  const gift = await trx
    .selectFrom("gifts")
    .select(["spiritId", "fromUserId", "toUserId"])
    .where("id", "=", giftId)
    .where(outcome === "cancelled" ? "fromUserId" : "toUserId", "=", userId)
    .executeTakeFirstOrThrow(() => notFound("gift"));

  // Only for its lock, which holds off a merge of the spirit.
  await resolveSpiritId(trx, gift.spiritId, userId);
  await lockParties(trx, partiesTo(gift));
  return readGift(trx, giftId);
}

/** A new row, so that none of the giver's price, notes or pours comes with the bottle. */
async function addToCollection(
  trx: Trx,
  userId: string,
  { id: giftId, spiritId, sourceCellarItemId }: Gift,
): Promise<void> {
  const bottle = sourceCellarItemId
    ? await takeFromGiver(trx, sourceCellarItemId)
    : await newBottleFor(trx, userId);
  await trx
    .insertInto("cellarItems")
    .values({
      ...bottle,
      userId,
      spiritId,
      giftId,
      list: "collection",
      source: "gift",
    })
    .execute();
  await awardBadges(trx, userId, ["bottles"]);
}

function takeFromGiver(trx: Trx, cellarItemId: string): Promise<Bottle> {
  return trx
    .deleteFrom("cellarItems")
    .where("id", "=", cellarItemId)
    .returning(["bottleMl", "remainingMl", "state"])
    .executeTakeFirstOrThrow();
}

async function newBottleFor(trx: Trx, userId: string): Promise<Bottle> {
  const { country } = await trx
    .selectFrom("users")
    .select("country")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const bottleMl = defaultBottleMl(country);
  return { bottleMl, remainingMl: bottleMl, state: "sealed" };
}

async function rewardGiver(
  trx: Trx,
  { id, fromUserId }: Gift,
  now: Date,
): Promise<void> {
  if (!fromUserId) return;
  await awardLxr(
    trx,
    { userId: fromUserId, reason: "giftAccepted", sourceId: id },
    now,
  );
  await awardBadges(trx, fromUserId, ["giftsAccepted"]);
}
