import { randomUUID } from "node:crypto";
import { privateSpiritKey } from "@copita/common/spreadsheet/new-bottles";
import type { ChosenEntry } from "@copita/validators/cellar-import";
import type { SpiritFacts } from "@copita/validators/spirit";
import { sql } from "kysely";
import { mapInTurns } from "@/recognition/matching/map-in-turns";
import type { Trx } from "@/schema/tables";
import { searchColumns } from "@/search/search-columns";
import { resolveSpiritId } from "./spirits.controller";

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

/** Gives each entry without a spirit the member's private one of that name, made now if need be. */
export async function withPrivateSpirits(
  trx: Trx,
  userId: string,
  entries: ChosenEntry[],
): Promise<EntryWithSpirit[]> {
  const owned = await trx
    .selectFrom("spirits")
    .select(["id", "name"])
    .where("ownerId", "=", userId)
    .where("status", "=", "pending")
    .execute();
  const idsByName = new Map(
    owned.map(({ id, name }) => [privateSpiritKey(name), id]),
  );
  const created: EntryWithSpirit[] = [];

  function privateIdOf(entry: ChosenEntry): string {
    const key = privateSpiritKey(entry.name);
    const spiritId = idsByName.get(key) ?? randomUUID();
    if (!idsByName.has(key)) created.push({ ...entry, spiritId });
    idsByName.set(key, spiritId);
    return spiritId;
  }

  const complete = entries.map((entry) => ({
    ...entry,
    spiritId: entry.spiritId ?? privateIdOf(entry),
  }));
  await insertPrivateSpirits(trx, userId, created);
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
