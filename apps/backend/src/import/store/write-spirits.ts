import type { Trx } from "@/schema/tables";
import { searchColumns } from "@/search/search-columns";
import type { Description } from "../reconcile/describe";
import { inBatches } from "./batches";
import { DESCRIPTION_COLUMNS, type StoredSpirit } from "./stored-catalog";

/** Each only makes sense with the other, so an edit to one protects both. */
const PAIRED_COLUMNS = [
  ["type", "style"],
  ["country", "region"],
];

export function insertSpirits(
  trx: Trx,
  spirits: { id: string; description: Description }[],
): Promise<void> {
  return inBatches(spirits, (batch) =>
    trx
      .insertInto("spirits")
      .values(
        batch.map(({ id, description }) => ({
          id,
          ...description,
          ...searchColumns(description),
        })),
      )
      .execute(),
  );
}

/** Brings a spirit up to date, but for what moderators have edited. Says whether anything changed. */
export async function updateSpirit(
  trx: Trx,
  stored: StoredSpirit,
  description: Description,
): Promise<boolean> {
  if (!changesTo(stored, description)) return false;

  // A moderator may have edited it since it was loaded.
  const current = await trx
    .selectFrom("spirits")
    .select(["id", "editedFields", "mergedIntoId", ...DESCRIPTION_COLUMNS])
    .where("id", "=", stored.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const changes = changesTo(current, description);
  if (!changes) return false;

  await trx
    .updateTable("spirits")
    .set({ ...changes, ...searchColumns({ ...current, ...changes }) })
    .where("id", "=", stored.id)
    .execute();
  return true;
}

function changesTo(
  stored: StoredSpirit,
  description: Description,
): Partial<Description> | null {
  const changed = DESCRIPTION_COLUMNS.filter(
    (column) =>
      description[column] !== stored[column] && !isEdited(stored, column),
  );
  if (stored.mergedIntoId || changed.length === 0) return null;
  return Object.fromEntries(
    changed.map((column) => [column, description[column]]),
  );
}

function isEdited({ editedFields }: StoredSpirit, column: string): boolean {
  const pair = PAIRED_COLUMNS.find((columns) => columns.includes(column));
  return (pair ?? [column]).some((edited) => editedFields.includes(edited));
}
