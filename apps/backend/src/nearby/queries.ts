import { type RawBuilder, sql } from "kysely";
import type { Db } from "@/schema/tables";
import type { Strip } from "./circle";
import { type CellCrowd, MEMBERS_PER_MARKER } from "./markers";

const SPIRITS_SHOWN = 20;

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
  const { rows } = await sql<SpiritCrowd>`
    WITH pairs AS (
      SELECT "spiritId", max("createdAt") AS latest
      FROM ${within("sightings", area)}
      WHERE "createdAt" > ${since}
      GROUP BY "spiritId", "userId"
    ), ranked AS (
      SELECT "spiritId", count(*) AS "memberCount", max(latest) AS latest
      FROM pairs
      GROUP BY "spiritId"
    )
    SELECT "spiritId", "memberCount"
    FROM ranked JOIN spirits ON spirits.id = "spiritId" AND status = 'active'
    ORDER BY "memberCount" DESC, latest DESC, "spiritId"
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
  const { rows } = await sql<CellCrowd>`
    SELECT lat, lng,
      cardinality(${members}) AS "memberCount",
      (${members})[:${sql.lit(MEMBERS_PER_MARKER - 1)}] AS "memberIds"
    FROM ${within("sightings", area)}
    WHERE "createdAt" > ${since}
    GROUP BY lat, lng
  `.execute(db);
  return rows;
}

/** Moves whenever a sighting in the area does. The highest id would not: ids commit out of order. */
export async function readRevision(db: Db, area: Strip[]): Promise<number> {
  const { rows } = await sql<{ revision: number | null }>`
    SELECT sum(id) AS revision FROM ${within("sightingChanges", area)}
  `.execute(db);
  return rows[0]?.revision ?? 0;
}

function within(
  table: "sightings" | "sightingChanges",
  area: Strip[],
): RawBuilder<unknown> {
  return sql`
    unnest(
      ${area.map(({ lat }) => lat)}::smallint[],
      ${area.map(({ west }) => west)}::smallint[],
      ${area.map(({ east }) => east)}::smallint[]
    ) AS strips (parallel, west, east)
    JOIN ${sql.table(table)} ON lat = strips.parallel AND lng BETWEEN west AND east
  `;
}
