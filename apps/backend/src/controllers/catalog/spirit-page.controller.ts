import type { SpiritReview } from "@copita/validators/review";
import type { SpiritPage } from "@copita/validators/spirit-page";
import { type CompiledQuery, sql } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import { notFound } from "@/errors";
import type { Db } from "@/schema/tables";
import { newestFirst, toNewestFirstPage } from "@/controllers/newest-first";
import { spiritReviewsQuery } from "@/controllers/reviews/review-lists.controller";
import type { Caller } from "@/controllers/accounts/sessions.controller";
import { SIMILAR_SPIRITS } from "./similar-spirits";
import { SPIRIT_SUMMARY_COLUMNS } from "./spirits.controller";

const FIRST_REVIEWS = { limit: 5 };

const BARCODES = sql<string[]>`ARRAY(
  SELECT barcode FROM barcodes WHERE "spiritId" = spirits.id ORDER BY barcode
)`;

// Building the query costs more than running it, so it is built once with these in place of the ids.
const VIEWER_BLANK = "the viewer's id";
const SPIRIT_BLANK = "the spirit's id";

interface PageRow extends Omit<SpiritPage, "reviews"> {
  reviews: SpiritReview[];
  mergedIntoId: string | null;
  ownerId: string | null;
}

type ReadSpiritPage = (caller: Caller, spiritId: string) => Promise<SpiritPage>;

/** A merged spirit's id opens its survivor. */
export function createSpiritPageReader(db: Db): ReadSpiritPage {
  const query = compilePageQuery(db);

  return async function readPage(caller, spiritId): Promise<SpiritPage> {
    const ids = new Map<unknown, string>([
      [VIEWER_BLANK, caller.id],
      [SPIRIT_BLANK, spiritId],
    ]);
    const parameters = query.parameters.map((value) => ids.get(value) ?? value);
    const { rows } = await db.executeQuery<{ page: PageRow | null }>({
      ...query,
      parameters,
    });
    if (!rows[0]?.page) throw notFound("spirit");

    const { mergedIntoId, ownerId, reviews, ...spirit } = rows[0].page;
    if (mergedIntoId) return readPage(caller, mergedIntoId);

    const maySeePending = ownerId === caller.id || caller.role === "moderator";
    if (spirit.status === "pending" && !maySeePending) throw notFound("spirit");
    return { ...spirit, reviews: toNewestFirstPage(reviews, FIRST_REVIEWS) };
  };
}

function compilePageQuery(db: Db): CompiledQuery<{ page: PageRow | null }> {
  const reviews = newestFirst(
    spiritReviewsQuery(db, VIEWER_BLANK, SPIRIT_BLANK),
    "reviews",
    FIRST_REVIEWS,
  );
  const page = db
    .selectFrom("spirits")
    .select(SPIRIT_SUMMARY_COLUMNS)
    .select(["officialNotes", "ratingSpread", "mergedIntoId", "ownerId"])
    .select([
      BARCODES.as("barcodes"),
      SIMILAR_SPIRITS.as("similar"),
      jsonArrayFrom(reviews).as("reviews"),
    ])
    .where("id", "=", SPIRIT_BLANK);
  return db.selectNoFrom(jsonObjectFrom(page).as("page")).compile();
}
