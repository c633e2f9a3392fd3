import type { Code, NewCode, NewTradeShow } from "@copita/validators/code";
import type { Page, PageQuery } from "@copita/validators/page";
import { type SelectQueryBuilder, sql } from "kysely";
import { notFound, Refusal } from "@/errors";
import type { Db, Tables, Trx } from "@/schema/tables";
import type { Services } from "@/services";
import { OFFER_COLUMNS } from "./codes.controller";
import { recordDecision } from "@/controllers/moderation/decisions.controller";
import { readNewestFirst } from "@/controllers/newest-first";

export function listCodes(
  { db, now }: Services,
  page: PageQuery,
): Promise<Page<Code>> {
  return readNewestFirst(selectCodes(db, now()), "codes", page);
}

export async function createCode(
  { db, now }: Services,
  moderatorId: string,
  { tradeShow, ...terms }: NewCode,
): Promise<Code> {
  const expiresAt = new Date(terms.expiresAt);
  if (expiresAt <= now())
    throw new Refusal(
      422,
      "expiry_passed",
      "The code's last day has already passed.",
    );

  return db.transaction().execute(async (trx) => {
    const tradeShowId = tradeShow && (await findOrAddTradeShow(trx, tradeShow));
    const { id } = await trx
      .insertInto("codes")
      .values({ ...terms, expiresAt, tradeShowId, createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () =>
          new Refusal(
            409,
            "code_taken",
            "That code already exists. Choose another.",
          ),
      );
    await recordDecision(
      trx,
      { moderatorId, action: "code_created", subject: terms.code },
      now(),
    );
    return readCode(trx, id, now());
  });
}

/** The code expires now, and its offer with it. One that has expired already is left as it is. */
export function endCode(
  { db, now }: Services,
  moderatorId: string,
  id: string,
): Promise<Code> {
  return db.transaction().execute(async (trx) => {
    const ended = await trx
      .updateTable("codes")
      .set({ expiresAt: now() })
      .where("id", "=", id)
      .where("expiresAt", ">", now().toISOString())
      .returning("code")
      .executeTakeFirst();
    if (ended)
      await recordDecision(
        trx,
        { moderatorId, action: "code_ended", subject: ended.code },
        now(),
      );
    return readCode(trx, id, now());
  });
}

function selectCodes(
  db: Db,
  now: Date,
): SelectQueryBuilder<Tables, "codes", Code> {
  return db
    .selectFrom("codes")
    .select(OFFER_COLUMNS)
    .select(["id", "tradeShowId", "maxUses", "uses", "createdAt"])
    .select(sql<boolean>`"expiresAt" <= ${now}`.as("hasExpired"));
}

function readCode(db: Db, id: string, now: Date): Promise<Code> {
  return selectCodes(db, now)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("code"));
}

async function findOrAddTradeShow(
  trx: Trx,
  show: NewTradeShow,
): Promise<string> {
  const { id } = await trx
    .insertInto("tradeShows")
    .values(show)
    // An update that changes nothing, because only a row that is written is returned.
    .onConflict((conflict) =>
      conflict
        .expression(sql`lower(name), lower(city), "startDate"`)
        .doUpdateSet({ startDate: show.startDate }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
