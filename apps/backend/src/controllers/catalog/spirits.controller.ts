import type { SpiritSummary } from "@copita/validators/spirit";
import { type RawBuilder, sql } from "kysely";
import { notFound } from "@/errors";
import type { Db, Trx } from "@/schema/tables";

export const SPIRIT_SUMMARY_COLUMNS = [
  "spirits.id",
  "spirits.name",
  "spirits.type",
  "spirits.style",
  "spirits.producer",
  "spirits.country",
  "spirits.region",
  "spirits.abvPct",
  "spirits.ageYears",
  "spirits.status",
  "spirits.imageUrl",
  "spirits.ratingAvg",
  "spirits.ratingCount",
  "spirits.communityAroma",
] as const;

// As text, because Kysely would spell the list out again for every query.
const SUMMARY_LIST = sql.raw(
  SPIRIT_SUMMARY_COLUMNS.map(
    (column) => `"${column.replace(".", '"."')}"`,
  ).join(", "),
);

/** The spirit that `column` points to, to select as one nested field. */
export function spiritSummaryOf(column: string): RawBuilder<SpiritSummary> {
  return sql`(
    SELECT to_json(summary)
    FROM (SELECT ${SUMMARY_LIST} FROM spirits WHERE spirits.id = ${sql.ref(column)}) AS summary
  )`;
}

/** Adds its spirit to each entry, in the same order, and drops entries whose spirit is not active. */
export async function withActiveSpirits<Entry extends { spiritId: string }>(
  db: Db,
  entries: Entry[],
): Promise<(Entry & { spirit: SpiritSummary })[]> {
  const spirits = await db
    .selectFrom("spirits")
    .select(SPIRIT_SUMMARY_COLUMNS)
    .where(
      "id",
      "=",
      sql<string>`ANY(${entries.map(({ spiritId }) => spiritId)})`,
    )
    .where("status", "=", "active")
    .execute();
  const spiritsById = new Map(spirits.map((spirit) => [spirit.id, spirit]));

  return entries.flatMap((entry) => {
    const spirit = spiritsById.get(entry.spiritId);
    return spirit ? [{ ...entry, spirit }] : [];
  });
}

export async function isInCatalog(db: Db, spiritId: string): Promise<boolean> {
  return (await withActiveSpirits(db, [{ spiritId }])).length > 0;
}

/**
 * The id that a member's write should name: the spirit's own, or its survivor's after a merge.
 * The lock keeps a merge (which locks FOR UPDATE) from passing the write by.
 */
export async function resolveSpiritId(
  trx: Trx,
  spiritId: string,
  userId: string,
): Promise<string> {
  const spirit = await trx
    .selectFrom("spirits")
    .select(["status", "mergedIntoId", "ownerId"])
    .where("id", "=", spiritId)
    .forKeyShare()
    .executeTakeFirst();

  if (spirit?.mergedIntoId)
    return resolveSpiritId(trx, spirit.mergedIntoId, userId);
  if (spirit?.status === "active" || spirit?.ownerId === userId)
    return spiritId;
  throw notFound("spirit");
}
