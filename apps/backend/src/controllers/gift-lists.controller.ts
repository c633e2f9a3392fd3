import { idSchema, instantSchema } from "@copita/validators/fields";
import type {
  Gift,
  GiftCount,
  GiftQuery,
  GiftsByGiver,
} from "@copita/validators/gift";
import type { List, Page } from "@copita/validators/page";
import type { MemberName } from "@copita/validators/user";
import {
  type Expression,
  expressionBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  sql,
} from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { z } from "zod";
import type { Db, Tables } from "@/schema/tables";
import { readCursor, toPage } from "./paging";
import { spiritSummaryOf } from "./spirits.controller";

const cursorSchema = z.tuple([instantSchema.pipe(z.coerce.date()), idSchema]);

const eb = expressionBuilder<Tables, "gifts">();

const offeredBottle = eb
  .selectFrom("cellarItems")
  .select(["bottleMl", "remainingMl"])
  .whereRef("cellarItems.id", "=", "gifts.sourceCellarItemId")
  .where("gifts.state", "=", "pending");

const NESTED_FIELDS = [
  nameOf("gifts.fromUserId").as("giver"),
  nameOf("gifts.toUserId").as("recipient"),
  spiritSummaryOf("gifts.spiritId").as("spirit"),
  jsonObjectFrom(offeredBottle).as("bottle"),
] as const;

export function readGift(db: Db, giftId: string): Promise<Gift> {
  return newestFirst(db).where("id", "=", giftId).executeTakeFirstOrThrow();
}

export async function listGifts(
  db: Db,
  userId: string,
  { box, limit, cursor }: GiftQuery,
): Promise<Page<Gift>> {
  let query = newestFirst(db)
    .where(
      box === "sent" ? eb("fromUserId", "=", userId) : isWaitingFor(userId),
    )
    .limit(limit + 1);

  const last = readCursor(cursor, cursorSchema);
  if (last)
    query = query.where(sql<SqlBool>`("createdAt", id) < (${sql.join(last)})`);
  return toPage(await query.execute(), limit, ({ createdAt, id }) => [
    createdAt,
    id,
  ]);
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
  const gifts = await newestFirst(db)
    .where("toUserId", "=", userId)
    .where("state", "=", "accepted")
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

function newestFirst(db: Db): SelectQueryBuilder<Tables, "gifts", Gift> {
  return db
    .selectFrom("gifts")
    .selectAll()
    .select(NESTED_FIELDS)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc");
}

function isWaitingFor(userId: string): Expression<SqlBool> {
  return eb.and({ toUserId: userId, state: "pending" });
}

function nameOf(
  party: "gifts.fromUserId" | "gifts.toUserId",
): RawBuilder<MemberName | null> {
  return jsonObjectFrom(
    eb
      .selectFrom("users")
      .select(["users.id", "displayName", "tag"])
      .whereRef("users.id", "=", party)
      .where("deletionRequestedAt", "is", null),
  );
}
