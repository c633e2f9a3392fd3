import { MIN_REVIEWS_FOR_SCORE } from "@copita/common/compatibility";
import { type Kind, kindsThatSuit } from "@copita/common/suited-kinds";
import type { Aroma } from "@copita/validators/aroma";
import type { SpiritSummary } from "@copita/validators/spirit";
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  sql,
} from "kysely";
import { PLAN_EACH_TIME } from "@/schema/prepared-statements";
import type { Db, Tables } from "@/schema/tables";
import { compatibilitySql } from "@/search/compatibility-sql";
import { BEST_KNOWN } from "@/search/spirit-order";
import {
  SPIRIT_SUMMARY_COLUMNS,
  withActiveSpirits,
} from "@/controllers/catalog/spirits.controller";

export const IDEAS_SHOWN = 20;

/** Of equal scores, the better-known bottle comes first. */
export async function findBestMatches(
  db: Db,
  recipientId: string,
  taste: Aroma,
): Promise<SpiritSummary[]> {
  // Ids alone, because sorting whole rows is much slower.
  const best = await spiritsNewTo(db, recipientId)
    .select(["id as spiritId", compatibilitySql(taste).as("score")])
    .where("ratingCount", ">=", sql.lit(MIN_REVIEWS_FOR_SCORE))
    .orderBy("score", (order) => order.desc().nullsLast())
    .orderBy("popularity", "desc")
    .orderBy("id")
    .limit(IDEAS_SHOWN)
    .modifyEnd(PLAN_EACH_TIME)
    .execute();

  const scored = best.filter(({ score }) => score !== null);
  return (await withActiveSpirits(db, scored)).map(({ spirit }) => spirit);
}

/** Bottles with no score yet, of the kinds that are known for the recipient's favourite aromas. */
export function findPopularInStyle(
  db: Db,
  recipientId: string,
  taste: Aroma,
): Promise<SpiritSummary[]> {
  return spiritsNewTo(db, recipientId)
    .select(SPIRIT_SUMMARY_COLUMNS)
    .where((eb) => eb.or(kindsThatSuit(taste).map(isOfKind)))
    .where(compatibilitySql(taste), "is", null)
    .orderBy(BEST_KNOWN)
    .orderBy("searchText")
    .limit(IDEAS_SHOWN)
    .execute();
}

function spiritsNewTo(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, "spirits", object> {
  const collection = db
    .selectFrom("cellarItems")
    .select("spiritId")
    .where("userId", "=", userId)
    .where("list", "=", "collection");
  return db
    .selectFrom("spirits")
    .where("status", "=", sql.lit("active"))
    .where("id", "not in", collection);
}

function isOfKind({ region, ...facts }: Kind): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, "spirits">();
  return region ? eb.and(facts).and("region", "^@", region) : eb.and(facts);
}
