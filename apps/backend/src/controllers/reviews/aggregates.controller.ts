import { AROMA_FAMILIES } from "@copita/validators/aroma";
import type { SpiritStatus } from "@copita/validators/spirit";
import { sql } from "kysely";
import type { Trx } from "@/schema/tables";

const STAR_COUNTS = [1, 2, 3, 4, 5].map(
  (stars) => sql`count(*) FILTER (WHERE floor(rating) = ${sql.lit(stars)})`,
);

// A family that a profile leaves out counts as 0. A review with no profile does not count.
const AROMA_MEANS = AROMA_FAMILIES.map((family) => sql.lit(family)).map(
  (family) =>
    sql`${family}, round(coalesce(sum((aroma -> ${family})::integer), 0)::numeric / count(aroma), 4)::float8`,
);

/** Makes changes to a spirit's reviews take turns, so that each recount sees the one before. */
export function lockSpirit(
  trx: Trx,
  spiritId: string,
): Promise<{ status: SpiritStatus }> {
  return trx
    .selectFrom("spirits")
    .select("status")
    .where("id", "=", spiritId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Recounts a locked spirit's averages from its visible reviews. */
export async function recomputeAggregates(
  trx: Trx,
  spiritId: string,
): Promise<void> {
  await sql`
    UPDATE spirits SET ("ratingAvg", "ratingCount", "ratingSpread", "communityAroma") = (
      SELECT avg(rating), count(*), ARRAY[${sql.join(STAR_COUNTS)}],
        CASE WHEN count(aroma) = 0 THEN '{}' ELSE jsonb_build_object(${sql.join(AROMA_MEANS)}) END
      FROM reviews WHERE "spiritId" = spirits.id AND state = 'visible'
    )
    WHERE id = ${spiritId}
  `.execute(trx);
}
