import { randomUUID } from "node:crypto";
import { privateSpiritKey } from "@copita/common/spreadsheet/new-bottles";
import type { ChosenEntry } from "@copita/validators/cellar-import";
import type { SpiritFacts, SpiritSummary } from "@copita/validators/spirit";
import { sql } from "kysely";
import { mapInTurns } from "@/recognition/matching/map-in-turns";
import type { Db, Trx } from "@/schema/tables";
import { searchColumns } from "@/search/search-columns";
import {
  resolveSpiritId,
  SPIRIT_SUMMARY_COLUMNS,
} from "@/controllers/catalog/spirits.controller";

type EntryWithSpirit = ChosenEntry & { spiritId: string };

/** `resolveSpiritId` for every entry, in one query for all the active spirits. */
export async function followMerges(
  trx: Trx,
  userId: string,
  entries: ChosenEntry[],
): Promise<ChosenEntry[]> {
  const chosenIds = [
    ...new Set(entries.flatMap(({ spiritId }) => spiritId ?? [])),
  ];
  const usable = await trx
    .selectFrom("spirits")
    .select("id")
    .where("id", "=", sql<string>`ANY(${chosenIds})`)
    .where((eb) => eb.or({ status: "active", ownerId: userId }))
    .forKeyShare()
    .execute();

  const resolved = new Map(usable.map(({ id }) => [id, id]));
  for (const id of chosenIds) {
    if (!resolved.has(id))
      resolved.set(id, await resolveSpiritId(trx, id, userId));
  }
  return entries.map((entry) => ({
    ...entry,
    spiritId: resolved.get(entry.spiritId ?? "") ?? null,
  }));
}

/** Without those that an undone import left behind, whose facts the member may be correcting. Clean-up removes them. */
export async function privateSpiritsByName(
  db: Db,
  userId: string,
): Promise<Map<string, SpiritSummary>> {
  const spirits = await db
    .selectFrom("spirits")
    .select(SPIRIT_SUMMARY_COLUMNS)
    .where("ownerId", "=", userId)
    .where("status", "=", "pending")
    .where(
      sql<boolean>`(
        EXISTS (SELECT FROM "cellarItems" WHERE "spiritId" = spirits.id)
        OR EXISTS (SELECT FROM suggestions WHERE "spiritId" = spirits.id)
      )`,
    )
    .execute();
  return new Map(
    spirits.map((spirit) => [privateSpiritKey(spirit.name), spirit]),
  );
}

/** Gives each entry without a spirit the member's private one of that name, made now if need be. */
export async function withPrivateSpirits(
  trx: Trx,
  userId: string,
  entries: ChosenEntry[],
): Promise<EntryWithSpirit[]> {
  const owned = await privateSpiritsByName(trx, userId);
  const created = new Map<string, EntryWithSpirit>();

  function privateIdOf(entry: ChosenEntry): string {
    const key = privateSpiritKey(entry.name);
    const knownId = owned.get(key)?.id ?? created.get(key)?.spiritId;
    if (knownId) return knownId;

    const spiritId = randomUUID();
    created.set(key, { ...entry, spiritId });
    return spiritId;
  }

  const complete = entries.map((entry) => ({
    ...entry,
    spiritId: entry.spiritId ?? privateIdOf(entry),
  }));
  await insertPrivateSpirits(trx, userId, [...created.values()]);
  return complete;
}

/** They get no row in "suggestions", so moderators never see them. */
async function insertPrivateSpirits(
  trx: Trx,
  userId: string,
  entries: EntryWithSpirit[],
): Promise<void> {
  const spirits = await mapInTurns(
    entries,
    ({ spiritId, name, type, abvPct }) => {
      const facts: SpiritFacts = {
        name,
        type,
        abvPct,
        style: null,
        producer: null,
        country: null,
        region: null,
        ageYears: null,
      };
      return { id: spiritId, ...facts, ...searchColumns(facts) };
    },
  );
  await sql`
    INSERT INTO spirits (id, name, type, "abvPct", "searchText", "searchTerms", status, "ownerId")
    SELECT id, name, type, "abvPct", "searchText", "searchTerms", 'pending', ${userId}
    FROM json_populate_recordset(NULL::spirits, ${JSON.stringify(spirits)})
  `.execute(trx);
}
