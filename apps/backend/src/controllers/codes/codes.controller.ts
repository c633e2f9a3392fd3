import {
  type MemberOffers,
  normaliseCode,
  type Offer,
} from "@copita/validators/code";
import { expressionBuilder } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { Refusal } from "@/errors";
import { loggableStack } from "@/logging";
import type { Db, Tables, Trx } from "@/schema/tables";
import type { Services } from "@/services";
import {
  countTry,
  forgiveTry,
  type RateLimit,
} from "@/controllers/rate-limits";

const GUESSES_PER_MEMBER: RateLimit = {
  name: "offer-guesses",
  tries: 20,
  perMinutes: 60,
};
// Generous, because a whole trade show can share one address.
const GUESSES_PER_NETWORK: RateLimit = {
  name: "offer-guesses-by-network",
  tries: 600,
  perMinutes: 60,
};

const tradeShowOfCode = expressionBuilder<Tables, "codes">()
  .selectFrom("tradeShows")
  .selectAll("tradeShows")
  .whereRef("tradeShows.id", "=", "codes.tradeShowId");

export const OFFER_COLUMNS = [
  "codes.code",
  "codes.kind",
  "codes.offer",
  "codes.expiresAt",
  jsonObjectFrom(tradeShowOfCode).as("tradeShow"),
] as const;

interface Redeemer {
  userId: string;
  networkAddress: string;
}

export async function redeemCode(
  services: Services,
  { userId, networkAddress }: Redeemer,
  code: string,
): Promise<Offer> {
  await countTry(services, GUESSES_PER_MEMBER, userId);
  await countTry(services, GUESSES_PER_NETWORK, networkAddress);
  const offer = await findOffer(services.db, code);
  await Promise.all([
    forgiveTry(services, GUESSES_PER_MEMBER, userId),
    forgiveTry(services, GUESSES_PER_NETWORK, networkAddress),
  ]);

  await services.db
    .transaction()
    .execute((trx) => startOffer(trx, userId, offer, services.now()));
  return offer;
}

/** Says what became of the code. It never throws, since the account exists either way. */
export async function redeemAtSignUp(
  services: Services,
  redeemer: Redeemer,
  typed: string,
): Promise<string> {
  const nextStep = "You can enter a code later in Profile.";
  try {
    const { offer } = await redeemCode(
      services,
      redeemer,
      normaliseCode(typed),
    );
    return `Your offer is active: ${offer}`;
  } catch (error) {
    if (error instanceof Refusal) return `${error.message} ${nextStep}`;
    services.logger.error({ stack: loggableStack(error) }, "Redeeming failed");
    return `We couldn't check that code. ${nextStep}`;
  }
}

export async function listOffers(
  { db, now }: Services,
  userId: string,
): Promise<MemberOffers> {
  const [offers, tradeShows] = await Promise.all([
    db
      .selectFrom("redemptions")
      .innerJoin("codes", "codes.code", "redemptions.code")
      .select(OFFER_COLUMNS)
      .where("userId", "=", userId)
      .where("expiresAt", ">", now().toISOString())
      .orderBy("redeemedAt", "desc")
      .execute(),
    db
      .selectFrom("userTradeShows")
      .innerJoin("tradeShows", "tradeShows.id", "tradeShowId")
      .selectAll("tradeShows")
      .where("userId", "=", userId)
      .orderBy("startDate", "desc")
      .execute(),
  ]);
  return { offers, tradeShows };
}

function findOffer(db: Db, code: string): Promise<Offer> {
  return db
    .selectFrom("codes")
    .select(OFFER_COLUMNS)
    .where("code", "=", code)
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          404,
          "code_unknown",
          "We don't know that code. Check the spelling.",
        ),
    );
}

async function startOffer(
  trx: Trx,
  userId: string,
  { code, expiresAt, tradeShow }: Offer,
  now: Date,
): Promise<void> {
  await trx
    .insertInto("redemptions")
    .values({ userId, code, redeemedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("code")
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          409,
          "code_already_used",
          "You have already used that code.",
        ),
    );

  if (new Date(expiresAt) <= now)
    throw new Refusal(410, "code_expired", "That code has expired.");

  await trx
    .updateTable("codes")
    .set((eb) => ({ uses: eb("uses", "+", 1) }))
    .where("code", "=", code)
    .whereRef("uses", "<", "maxUses")
    .returning("code")
    .executeTakeFirstOrThrow(
      () => new Refusal(410, "code_used_up", "That code has been used up."),
    );

  if (!tradeShow) return;
  await trx
    .insertInto("userTradeShows")
    .values({ userId, tradeShowId: tradeShow.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
