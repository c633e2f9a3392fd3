// These wait in the stored queue, so their names and payloads are part of the stored format.
import { afterEdit, afterPour, afterUndo } from "@copita/common/bottle";
import type {
  CellarChanges,
  CellarItem,
  Pour,
} from "@copita/validators/cellar";
import { type Action, createAction, isAnyOf } from "@reduxjs/toolkit";

export const bottleAdded = createAction<CellarItem>("cellar/bottleAdded");
export const bottleEdited = createAction<{
  id: string;
  changes: CellarChanges;
}>("cellar/bottleEdited");
export const bottleDeleted = createAction<{ id: string }>(
  "cellar/bottleDeleted",
);
export const pourLogged = createAction<{ id: string; pour: Pour }>(
  "cellar/pourLogged",
);
export const pourUndone = createAction<{ id: string; pourId: string }>(
  "cellar/pourUndone",
);

/** Each names its bottle as `payload.id`. */
export const isCellarChange = isAnyOf(
  bottleAdded,
  bottleEdited,
  bottleDeleted,
  pourLogged,
  pourUndone,
);

/** The bottle as it will be once the server has the change. Undefined is no bottle. */
export function afterChange(
  item: CellarItem | undefined,
  change: Action,
): CellarItem | undefined {
  if (bottleAdded.match(change)) return item ?? change.payload;
  if (!item || bottleDeleted.match(change)) return undefined;
  if (bottleEdited.match(change))
    return afterEdit(item, change.payload.changes);
  if (pourLogged.match(change)) return afterPour(item, change.payload.pour);
  if (pourUndone.match(change)) return afterUndo(item, change.payload.pourId);
  return item;
}
