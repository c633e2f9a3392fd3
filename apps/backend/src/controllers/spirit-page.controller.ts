import { AROMA_FAMILIES } from "@copita/validators/aroma";
import type { SpiritSummary } from "@copita/validators/spirit";
import type { SpiritPage } from "@copita/validators/spirit-page";
import { sql } from "kysely";
import { notFound } from "@/errors";
import type { Db } from "@/schema/tables";
import { listSpiritReviews } from "./review-lists.controller";
import type { Caller } from "./sessions.controller";
import { SPIRIT_SUMMARY_COLUMNS } from "./spirits.controller";

const FIRST_REVIEWS = { limit: 5 };
const SIMILAR_SHOWN = 4;
const SIMILAR_CONSIDERED = 24;

const BARCODES = sql<
  string[]
>`ARRAY(SELECT barcode FROM barcodes WHERE "spiritId" = spirits.id ORDER BY barcode)`;

const AROMA_DISTANCE = sql.raw(
  AROMA_FAMILIES.map(
    (family) => `abs(other."${family}Aroma" - spirits."${family}Aroma")`,
  ).join(" + "),
);

const SUMMARY_OF_OTHER = sql.raw(
  SPIRIT_SUMMARY_COLUMNS.map((column) =>
    column.replace(/spirits\.(\w+)/, 'other."$1"'),
  ).join(", "),
);

/** Of the best-known bottles of the same style, the closest in aroma and then in origin. */
const SIMILAR = sql<SpiritSummary[]>`(
  SELECT coalesce(json_agg(closest), '[]') FROM (
    SELECT ${SUMMARY_OF_OTHER} FROM (
      SELECT * FROM spirits AS other
      WHERE other.status = 'active' AND other.id <> spirits.id
        AND other.type = spirits.type AND coalesce(other.style, '') = coalesce(spirits.style, '')
      ORDER BY other.popularity DESC LIMIT ${sql.lit(SIMILAR_CONSIDERED)}
    ) AS other
    ORDER BY
      CASE WHEN '{}' NOT IN (spirits."communityAroma", other."communityAroma") THEN ${AROMA_DISTANCE} END,
      (other.region = spirits.region) IS NOT TRUE,
      (other.country = spirits.country) IS NOT TRUE,
      other.popularity DESC
    LIMIT ${sql.lit(SIMILAR_SHOWN)}
  ) AS closest
)`;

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
    .select([BARCODES.as("barcodes"), SIMILAR.as("similar")])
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
