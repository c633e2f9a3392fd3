import { type RawBuilder, sql } from "kysely";
import type { Db } from "@/schema/tables";
import type { Strip } from "./circle";
import { type CellCrowd, MEMBERS_PER_MARKER } from "./markers";

const SPIRITS_SHOWN = 20;

const IS_IN_STRIP = sql`lat = strips.parallel AND lng BETWEEN strips.west AND strips.east`;

const MOST_SEEN_FIRST = sql`"memberCount" DESC, latest DESC, "spiritId"`;

export interface SpiritCrowd {
  spiritId: string;
  memberCount: number;
}

/** The spirits that the most members saw. Between equals the latest comes first, so a new scan shows. */
export async function rankSpirits(
  db: Db,
  area: Strip[],
  since: Date,
): Promise<SpiritCrowd[]> {
  // Sorted before the join too, so that only the leaders are looked up in the catalog.
  const { rows } = await sql<SpiritCrowd>`
    WITH ranked AS (
      SELECT "spiritId", count(DISTINCT "userId") AS "memberCount", max("createdAt") AS latest
      FROM ${stripsOf(area)} JOIN sightings ON ${IS_IN_STRIP}
      WHERE "createdAt" > ${since}
      GROUP BY "spiritId"
      ORDER BY ${MOST_SEEN_FIRST}
    )
    SELECT "spiritId", "memberCount"
    FROM ranked JOIN spirits ON spirits.id = "spiritId" AND status = 'active'
    ORDER BY ${MOST_SEEN_FIRST}
    LIMIT ${sql.lit(SPIRITS_SHOWN)}
  `.execute(db);
  return rows;
}

export async function countMembersByCell(
  db: Db,
  area: Strip[],
  since: Date,
): Promise<CellCrowd[]> {
  const members = sql`array_agg(DISTINCT "userId")`;
  // Strip by strip the index is in order already, which saves sorting the whole area.
  const { rows } = await sql<CellCrowd>`
    SELECT cells.* FROM ${stripsOf(area)}, LATERAL (
      SELECT lat, lng,
        cardinality(${members}) AS "memberCount",
        (${members})[:${sql.lit(MEMBERS_PER_MARKER - 1)}] AS "memberIds"
      FROM sightings
      WHERE ${IS_IN_STRIP} AND "createdAt" > ${since}
      GROUP BY lat, lng
    ) AS cells
  `.execute(db);
  return rows;
}

/** Moves whenever a sighting in the area does. The highest id would not: ids commit out of order. */
export async function readRevision(db: Db, area: Strip[]): Promise<number> {
  const { rows } = await sql<{ revision: number | null }>`
    SELECT sum(id) AS revision FROM ${stripsOf(area)} JOIN "sightingChanges" ON ${IS_IN_STRIP}
  `.execute(db);
  return rows[0]?.revision ?? 0;
}

function stripsOf(area: Strip[]): RawBuilder<unknown> {
  return sql`
    unnest(
      ${area.map(({ lat }) => lat)}::smallint[],
      ${area.map(({ west }) => west)}::smallint[],
      ${area.map(({ east }) => east)}::smallint[]
    ) AS strips (parallel, west, east)
  `;
}
