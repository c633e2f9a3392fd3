import { STYLES_BY_TYPE } from "@copita/common/styles";
import type { SpiritFix } from "@copita/validators/moderation";
import type { SpiritFacts } from "@copita/validators/spirit";
import { type Selectable, sql } from "kysely";
import { notFound, Refusal } from "@/errors";
import type { Db, Tables, Trx } from "@/schema/tables";
import { searchColumns } from "@/search/search-columns";

type SpiritRecord = Selectable<Tables["spirits"]>;

/** Moderators' changes take turns, so that two merges cannot form a loop. */
export function editCatalog(
  db: Db,
  edit: (trx: Trx) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('catalog edits'))`.execute(
      trx,
    );
    await edit(trx);
  });
}

/** Waits for members' writes that name the spirit, and holds back new ones. */
export function holdSpirit(trx: Trx, id: string): Promise<SpiritRecord> {
  return trx
    .selectFrom("spirits")
    .selectAll()
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound("spirit"));
}

export async function holdActiveSpirit(
  trx: Trx,
  id: string,
): Promise<SpiritRecord> {
  // Checked before locking, since a write may hold a merged spirit while it waits for the survivor.
  const { name, status } = await trx
    .selectFrom("spirits")
    .select(["name", "status"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("spirit"));
  if (status === "active") return holdSpirit(trx, id);
  throw new Refusal(
    409,
    "not_in_catalog",
    `${name} is ${status}, so it is not in the catalog.`,
  );
}

export async function changeFacts(
  trx: Trx,
  spirit: SpiritRecord,
  changes: Omit<SpiritFix, "barcodes">,
): Promise<void> {
  const facts = { ...spirit, ...changes };
  refuseForeignStyle(facts);
  await trx
    .updateTable("spirits")
    .set({ ...changes, ...searchColumns(facts) })
    .where("id", "=", spirit.id)
    .execute();

  const before = new Map(Object.entries(spirit));
  const edited = Object.entries(changes).filter(
    ([field, value]) => value !== before.get(field),
  );
  await keepFromImports(
    trx,
    spirit.id,
    edited.map(([field]) => field),
  );
}

/** Marks fields as set by a moderator, which later imports then leave alone. */
export async function keepFromImports(
  trx: Trx,
  spiritId: string,
  fields: string[],
): Promise<void> {
  await trx
    .updateTable("spirits")
    .set({
      editedFields: sql`ARRAY(SELECT DISTINCT unnest("editedFields" || ${fields}::text[]))`,
    })
    .where("id", "=", spiritId)
    .execute();
}

function refuseForeignStyle({ type, style }: SpiritFacts): void {
  const styles: readonly string[] = STYLES_BY_TYPE[type];
  if (style !== null && !styles.includes(style)) {
    throw new Refusal(
      400,
      "invalid_input",
      `"${style}" is not a style of ${type}.`,
    );
  }
}
