import type { SpiritPage } from "@copita/validators/spirit-page";
import { sql } from "kysely";
import { notFound } from "@/errors";
import type { Db } from "@/schema/tables";
import { listSpiritReviews } from "./review-lists.controller";
import type { Caller } from "./sessions.controller";
import { SIMILAR_SPIRITS } from "./similar-spirits";
import { SPIRIT_SUMMARY_COLUMNS } from "./spirits.controller";

const FIRST_REVIEWS = { limit: 5 };

const BARCODES = sql<
  string[]
>`ARRAY(SELECT barcode FROM barcodes WHERE "spiritId" = spirits.id ORDER BY barcode)`;

/** A merged spirit's id opens its survivor. A pending one opens only for its owner and moderators. */
export async function readSpiritPage(
  db: Db,
  caller: Caller,
  spiritId: string,
): Promise<SpiritPage> {
  const { mergedIntoId, ownerId, ...spirit } = await db
    .selectFrom("spirits")
    .select(SPIRIT_SUMMARY_COLUMNS)
    .select(["officialNotes", "ratingSpread", "mergedIntoId", "ownerId"])
    .select([BARCODES.as("barcodes"), SIMILAR_SPIRITS.as("similar")])
    .where("id", "=", spiritId)
    .executeTakeFirstOrThrow(() => notFound("spirit"));
  if (mergedIntoId) return readSpiritPage(db, caller, mergedIntoId);

  const mayOpen =
    spirit.status === "active" ||
    ownerId === caller.id ||
    caller.role === "moderator";
  if (!mayOpen) throw notFound("spirit");

  const reviews = await listSpiritReviews(
    db,
    caller.id,
    spiritId,
    FIRST_REVIEWS,
  );
  return { ...spirit, reviews };
}
