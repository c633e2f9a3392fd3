import type { CellarItem } from "@copita/validators/cellar";

/** A sealed bottle is drawn with its label on, and any other at its level. */
export function drawnLevel(item: CellarItem): number | undefined {
  return item.state === "sealed" ? undefined : item.remainingMl / item.bottleMl;
}
