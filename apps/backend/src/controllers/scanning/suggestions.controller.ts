import type { List } from "@copita/validators/page";
import type { SpiritFacts, SpiritSummary } from "@copita/validators/spirit";
import type {
  BarcodeSuggestion,
  SpiritSuggestion,
  Suggestion,
} from "@copita/validators/suggestion";
import { Refusal } from "@/errors";
import type { Db, Trx } from "@/schema/tables";
import { searchColumns } from "@/search/search-columns";
import type { Services } from "@/services";
import { readBarcode } from "./barcodes.controller";
import { findOwnPhoto } from "@/controllers/photos/photos.controller";
import { countTry, type RateLimit } from "@/controllers/rate-limits";
import {
  isInCatalog,
  resolveSpiritId,
  spiritSummaryOf,
  withActiveSpirits,
} from "@/controllers/catalog/spirits.controller";
import { lockUser } from "@/controllers/accounts/users.controller";

const SUGGESTIONS_PER_MEMBER: RateLimit = {
  name: "suggestions",
  tries: 200,
  perMinutes: 24 * 60,
};
const OWN_SUGGESTIONS_SHOWN = 200;

export const SUGGESTION_COLUMNS = [
  "suggestions.id",
  "suggestions.kind",
  "suggestions.barcode",
  "suggestions.photoUrl",
  "suggestions.state",
  "suggestions.rejectionReason",
  "suggestions.createdAt",
  spiritSummaryOf("suggestions.spiritId").as("spirit"),
] as const;

/** The spirit is saved as pending, so its author can use it before a moderator has seen it. */
export async function suggestSpirit(
  services: Services,
  userId: string,
  { id, barcode, photoUrl, ...suggested }: SpiritSuggestion,
): Promise<Suggestion> {
  const storedBarcode = barcode ? readBarcode(barcode)[0] : null;
  await admitSuggestion(services, userId, photoUrl);

  return services.db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const repeated = await trx
      .selectFrom("suggestions")
      .select(SUGGESTION_COLUMNS)
      .where("id", "=", id)
      .where("userId", "=", userId)
      .executeTakeFirst();
    if (repeated) return repeated;

    return trx
      .insertInto("suggestions")
      .values({
        id,
        userId,
        kind: "spirit",
        spiritId: await addPendingSpirit(trx, userId, suggested),
        barcode: storedBarcode,
        photoUrl,
        createdAt: services.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(SUGGESTION_COLUMNS)
      .executeTakeFirstOrThrow(
        () => new Refusal(409, "id_taken", "That id is in use. Try again."),
      );
  });
}

/** A member's later pick for the same barcode replaces their earlier one. */
export async function suggestBarcode(
  services: Services,
  userId: string,
  suggestion: BarcodeSuggestion,
): Promise<Suggestion> {
  const [barcode] = readBarcode(suggestion.barcode);
  const { photoUrl } = suggestion;
  await admitSuggestion(services, userId, photoUrl);

  return services.db.transaction().execute(async (trx) => {
    const spiritId = await resolveSpiritId(trx, suggestion.spiritId, userId);
    if (!(await isInCatalog(trx, spiritId)))
      throw new Refusal(
        409,
        "spirit_pending",
        "That bottle is not in the catalog yet.",
      );

    await lockUser(trx, userId);
    await trx
      .deleteFrom("suggestions")
      .where((eb) =>
        eb.and({ userId, barcode, kind: "barcode", state: "pending" }),
      )
      .execute();
    return trx
      .insertInto("suggestions")
      .values({
        userId,
        kind: "barcode",
        spiritId,
        barcode,
        photoUrl,
        createdAt: services.now(),
      })
      .returning(SUGGESTION_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function listOwnSuggestions(
  db: Db,
  userId: string,
): Promise<List<Suggestion>> {
  const items = await db
    .selectFrom("suggestions")
    .select(SUGGESTION_COLUMNS)
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .limit(OWN_SUGGESTIONS_SHOWN)
    .execute();
  return { items };
}

export async function listLikelyTwins(
  { db, matcher }: Services,
  name: string,
): Promise<List<SpiritSummary>> {
  const [matches = []] = await matcher.matchNames([name]);
  return {
    items: (await withActiveSpirits(db, matches)).map(({ spirit }) => spirit),
  };
}

async function admitSuggestion(
  services: Services,
  userId: string,
  photoUrl: string | undefined,
): Promise<void> {
  await countTry(services, SUGGESTIONS_PER_MEMBER, userId);
  if (photoUrl) await findOwnPhoto(services.db, userId, photoUrl);
}

async function addPendingSpirit(
  trx: Trx,
  ownerId: string,
  suggested: Omit<SpiritFacts, "style" | "region" | "ageYears">,
): Promise<string> {
  const facts: SpiritFacts = {
    ...suggested,
    producer: suggested.producer || null,
    style: null,
    region: null,
    ageYears: null,
  };
  const { id } = await trx
    .insertInto("spirits")
    .values({ ...facts, ...searchColumns(facts), status: "pending", ownerId })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
