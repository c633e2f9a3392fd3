import type {
  Gift,
  GiftCount,
  GiftQuery,
  GiftsByGiver,
} from "@copita/validators/gift";
import type { List, Page } from "@copita/validators/page";
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db, Tables } from "@/schema/tables";
import { memberNameOf } from "@/controllers/members/member-names";
import { readNewestFirst } from "@/controllers/newest-first";
import { spiritSummaryOf } from "@/controllers/catalog/spirits.controller";

const eb = expressionBuilder<Tables, "gifts">();

const offeredBottle = eb
  .selectFrom("cellarItems")
  .select(["bottleMl", "remainingMl"])
  .whereRef("cellarItems.id", "=", "gifts.sourceCellarItemId")
  .where("gifts.state", "=", "pending");

const NESTED_FIELDS = [
  memberNameOf("gifts.fromUserId").as("giver"),
  memberNameOf("gifts.toUserId").as("recipient"),
  spiritSummaryOf("gifts.spiritId").as("spirit"),
  jsonObjectFrom(offeredBottle).as("bottle"),
] as const;

export function readGift(db: Db, giftId: string): Promise<Gift> {
  return selectGifts(db).where("id", "=", giftId).executeTakeFirstOrThrow();
}

export function listGifts(
  db: Db,
  userId: string,
  { box, ...page }: GiftQuery,
): Promise<Page<Gift>> {
  const isInBox =
    box === "sent" ? eb("fromUserId", "=", userId) : isWaitingFor(userId);
  return readNewestFirst(selectGifts(db).where(isInBox), "gifts", page);
}

export function countWaitingGifts(db: Db, userId: string): Promise<GiftCount> {
  return db
    .selectFrom("gifts")
    .select(eb.fn.countAll<number>().as("count"))
    .where(isWaitingFor(userId))
    .executeTakeFirstOrThrow();
}

/** The latest giver comes first. All who have left share one group. */
export async function listReceivedGifts(
  db: Db,
  userId: string,
): Promise<List<GiftsByGiver>> {
  const gifts = await selectGifts(db)
    .where("toUserId", "=", userId)
    .where("state", "=", "accepted")
    .orderBy("createdAt", "desc")
    .execute();

  const groups = new Map<string | undefined, GiftsByGiver>();
  for (const gift of gifts) {
    const { giver } = gift;
    const group = groups.get(giver?.id) ?? { giver, gifts: [] };
    group.gifts.push(gift);
    groups.set(giver?.id, group);
  }
  return { items: [...groups.values()] };
}

function selectGifts(db: Db): SelectQueryBuilder<Tables, "gifts", Gift> {
  return db.selectFrom("gifts").selectAll().select(NESTED_FIELDS);
}

function isWaitingFor(userId: string): Expression<SqlBool> {
  return eb.and({ toUserId: userId, state: "pending" });
}
