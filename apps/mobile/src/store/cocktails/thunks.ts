import type { PantryChange } from "@copita/validators/cocktail";
import { loadBetweenWrites, queueWrite } from "@/store/offline-queue/thunks";
import type { AppThunk } from "@/store/types";
import { pantryChanged, pantryLoaded } from "./slice";

export function refreshPantry(): AppThunk {
  return loadBetweenWrites("/pantry", pantryLoaded);
}

export function changePantry(body: PantryChange): AppThunk {
  const { ingredient, isStocked } = body;
  return queueWrite({
    label: isStocked
      ? `Add ${ingredient} to your pantry`
      : `Take ${ingredient} out of your pantry`,
    request: { method: "PATCH", url: "/pantry", body },
    change: pantryChanged(body),
  });
}
