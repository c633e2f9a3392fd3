import type { CellarItem } from "@copita/validators/cellar";

export const BOTTLE_ACTIONS = {
  move: { label: "Move to collection", word: "Move", icon: "check" },
  open: { label: "Open bottle", word: "Open", icon: "bottle-wine-outline" },
  pour: { label: "Log pour", word: "Pour", icon: "glass-tulip" },
  level: { label: "Set level", word: "Level", icon: "tune-vertical-variant" },
  seal: { label: "Mark sealed", word: "Sealed", icon: "seal-variant" },
  finish: { label: "Mark finished", word: "Finished", icon: "flag-outline" },
  delete: { label: "Delete", word: "Delete", icon: "trash-can-outline" },
} as const;
export type BottleAction = keyof typeof BOTTLE_ACTIONS;

/** What can be done with a bottle now, the likeliest first. */
export function actionsFor(item: CellarItem): BottleAction[] {
  if (item.isReserved) return [];
  if (item.list === "wishlist") return ["move", "delete"];
  if (item.state === "finished") return ["level", "delete"];
  if (item.state === "sealed")
    return ["open", "pour", "level", "finish", "delete"];
  if (item.remainingMl === item.bottleMl)
    return ["pour", "level", "seal", "finish", "delete"];
  return ["pour", "level", "finish", "delete"];
}

/** Only its author can see a spirit that is not in the catalog, so it cannot be given. */
export function canBeGiven({ state, isReserved, spirit }: CellarItem): boolean {
  return state !== "finished" && !isReserved && spirit.status === "active";
}
