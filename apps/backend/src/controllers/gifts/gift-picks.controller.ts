import { compatibilityScore } from "@copita/common/compatibility";
import type { Aroma } from "@copita/validators/aroma";
import type {
  GiftIdeas,
  GiftPick,
  PickQuery,
  ScoresBySpirit,
} from "@copita/validators/gift";
import type { Page } from "@copita/validators/page";
import type { SpiritSummary } from "@copita/validators/spirit";
import type { Db } from "@/schema/tables";
import { findBestMatches, findPopularInStyle, IDEAS_SHOWN } from "./gift-ideas";
import { findRecipient, type Parties } from "./gift-recipients.controller";
import { listSpirits } from "@/controllers/catalog/search.controller";
import {
  resolveSpiritId,
  SPIRIT_SUMMARY_COLUMNS,
} from "@/controllers/catalog/spirits.controller";

export async function listIdeas(db: Db, parties: Parties): Promise<GiftIdeas> {
  const { id, sharedTaste } = await findRecipient(db, parties);
  if (!sharedTaste) return { matches: [], popular: [] };

  const matches = await findBestMatches(db, id, sharedTaste);
  return {
    matches: matches.map((spirit) => toPick(spirit, sharedTaste)),
    popular:
      matches.length < IDEAS_SHOWN
        ? await findPopularInStyle(db, id, sharedTaste)
        : [],
  };
}

export async function searchPicks(
  db: Db,
  parties: Parties,
  query: PickQuery,
): Promise<Page<GiftPick>> {
  const { sharedTaste } = await findRecipient(db, parties);
  const { items, nextCursor } = await listSpirits(db, parties.fromUserId, {
    ...query,
    sort: "popularity",
  });
  return {
    items: items.map((spirit) => toPick(spirit, sharedTaste)),
    nextCursor,
  };
}

export function readPick(
  db: Db,
  parties: Parties,
  spiritId: string,
): Promise<GiftPick> {
  return db.transaction().execute(async (trx) => {
    const { sharedTaste } = await findRecipient(trx, parties);
    const id = await resolveSpiritId(trx, spiritId, parties.fromUserId);
    const spirit = await trx
      .selectFrom("spirits")
      .select(SPIRIT_SUMMARY_COLUMNS)
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    return toPick(spirit, sharedTaste);
  });
}

/** The giver's phone has their cellar and wishlist already, and needs only the recipient's scores. */
export async function scoreCellar(
  db: Db,
  parties: Parties,
): Promise<ScoresBySpirit> {
  const { sharedTaste } = await findRecipient(db, parties);
  if (!sharedTaste) return {};

  const spirits = await db
    .selectFrom("cellarItems")
    .innerJoin("spirits", "spirits.id", "spiritId")
    .select(["spirits.id", "communityAroma", "ratingCount"])
    .where("userId", "=", parties.fromUserId)
    .execute();
  return Object.fromEntries(
    spirits.map((spirit) => [
      spirit.id,
      compatibilityScore(sharedTaste, spirit),
    ]),
  );
}

function toPick(spirit: SpiritSummary, taste: Aroma | null): GiftPick {
  return taste
    ? { ...spirit, score: compatibilityScore(taste, spirit) }
    : spirit;
}
