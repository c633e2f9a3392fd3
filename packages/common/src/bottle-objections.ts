// Why a bottle cannot take an action, or null if it can.
import type { CellarChanges, CellarItem } from "@copita/validators/cellar";
import { afterEdit } from "./bottle";

export const OBJECTIONS = {
  bottle_reserved:
    "This bottle is reserved for a gift. Cancel the gift to change it.",
  not_in_collection: "Move this bottle to your collection first.",
  already_in_collection: "A bottle that you own can't go back to the wishlist.",
  level_above_size: "That is more than the bottle holds.",
  bottle_not_full: "Only a full bottle can be marked sealed.",
};
export type Objection = keyof typeof OBJECTIONS;

/** Also holds for undoing a pour. */
export function objectionToPour(item: CellarItem): Objection | null {
  if (item.isReserved) return "bottle_reserved";
  return item.list === "wishlist" ? "not_in_collection" : null;
}

export function objectionToEdit(
  item: CellarItem,
  changes: CellarChanges,
): Objection | null {
  const edited = afterEdit(item, changes);

  if (item.isReserved && !holdsTheSame(item, edited)) return "bottle_reserved";
  if (item.list === "collection" && edited.list === "wishlist")
    return "already_in_collection";
  if (edited.list === "wishlist" && edited.state !== "sealed")
    return "not_in_collection";
  if ((changes.remainingMl ?? 0) > edited.bottleMl) return "level_above_size";
  if (changes.state === "sealed" && edited.state !== "sealed")
    return "bottle_not_full";
  return null;
}

function holdsTheSame(a: CellarItem, b: CellarItem): boolean {
  return (
    a.state === b.state &&
    a.bottleMl === b.bottleMl &&
    a.remainingMl === b.remainingMl
  );
}
