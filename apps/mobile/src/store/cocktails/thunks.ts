import { capitalise } from "@copita/common/wording";
import type { PantryChange } from "@copita/validators/cocktail";
import { loadBetweenWrites, queueWrite } from "@/store/offline-queue/thunks";
import type { AppThunk } from "@/store/types";
import { pantryChanged, pantryLoaded } from "./slice";

export function refreshPantry(): AppThunk {
  return loadBetweenWrites("/pantry", pantryLoaded);
}

export function changePantry(body: PantryChange): AppThunk {
  const happened = body.isStocked ? "added to" : "taken out of";
  return queueWrite({
    label: `${capitalise(body.ingredient)} ${happened} your pantry`,
    request: { method: "PATCH", url: "/pantry", body },
    change: pantryChanged(body),
  });
}
