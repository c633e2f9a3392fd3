import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { loadSpirits, lockCatalog } from "@/import/store/stored-catalog";
import { addBarcodes } from "@/import/store/write-barcodes";
import { insertSpirits, updateSpirit } from "@/import/store/write-spirits";
import type { Db, Trx } from "@/schema/tables";
import { STARTER_BOTTLES, type StarterBottle } from "./bottles";

/** Adds the starter bottles, or brings them up to date. What moderators have changed stays. */
export async function seedStarterCatalog(
  db: Db,
  bottles: StarterBottle[] = STARTER_BOTTLES,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockCatalog(trx);
    const idsByName = await findIds(trx, bottles.flatMap(namesOf));
    const stored = await loadSpirits(trx, [...idsByName.values()]);
    const entries = bottles.map((bottle) => {
      const { barcodes = [], alsoListedAs, ...description } = bottle;
      const names = namesOf(bottle);
      const id =
        names.map((name) => idsByName.get(name)).find(Boolean) ?? randomUUID();
      return { id, description, names, barcodes };
    });

    await insertSpirits(
      trx,
      entries.filter(({ id }) => !stored.has(id)),
    );
    for (const { id, description } of entries) {
      const spirit = stored.get(id);
      if (spirit) await updateSpirit(trx, spirit, description);
    }
    await addBarcodes(
      trx,
      entries.flatMap(({ id, barcodes }) =>
        barcodes.map((barcode) => ({ ...barcode, spiritId: id })),
      ),
    );
    await recordNames(
      trx,
      entries.flatMap(({ id, names }) =>
        names.map((name) => ({ name, spiritId: id })),
      ),
    );
  });
}

function namesOf({ name, alsoListedAs = [] }: StarterBottle): string[] {
  return [name, ...alsoListedAs];
}

/** A bottle that is new to the starter catalog takes over a spirit that already has its name. */
async function findIds(
  trx: Trx,
  names: string[],
): Promise<Map<string, string>> {
  const seeded = await trx.selectFrom("starterNames").selectAll().execute();
  const ids = new Map(seeded.map(({ name, spiritId }) => [name, spiritId]));
  const unseeded = names.filter((name) => !ids.has(name));
  if (unseeded.length === 0) return ids;

  const namesakes = await trx
    .selectFrom("spirits")
    .select(["name", "id"])
    .where("name", "=", sql<string>`ANY(${unseeded})`)
    .where("status", "=", "active")
    .execute();
  for (const { name, id } of namesakes) ids.set(name, id);
  return ids;
}

async function recordNames(
  trx: Trx,
  names: { name: string; spiritId: string }[],
): Promise<void> {
  await trx
    .insertInto("starterNames")
    .values(names)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .deleteFrom("importedSpirits")
    .where("spiritId", "in", trx.selectFrom("starterNames").select("spiritId"))
    .execute();
}
