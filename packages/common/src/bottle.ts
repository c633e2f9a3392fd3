// What each action does to a bottle. The phone shows these results at once, and the server stores the same ones.
import type {
  CellarChanges,
  CellarItem,
  Pour,
} from "@copita/validators/cellar";

export const DEFAULT_POUR_ML = 40;

export function poursLeft({ remainingMl, pourMl }: CellarItem): number {
  return Math.floor(remainingMl / pourMl);
}

/** A collection bottle with something left. */
export function isOwned({ list, remainingMl }: CellarItem): boolean {
  return list === "collection" && remainingMl > 0;
}

/** A pour takes no more than is left. */
export function pourableMl({ remainingMl }: CellarItem, ml: number): number {
  return Math.min(ml, remainingMl);
}

/** Opens a sealed bottle. A pour that the bottle already has changes nothing. */
export function afterPour(item: CellarItem, pour: Pour): CellarItem {
  const ml = pourableMl(item, pour.ml);
  if (ml === 0 || item.pours.some(({ id }) => id === pour.id)) return item;

  return {
    ...atLevel(item, item.remainingMl - ml),
    pours: [{ ...pour, ml }, ...item.pours].sort(newestFirst),
  };
}

export function afterUndo(item: CellarItem, pourId: string): CellarItem {
  const undone = item.pours.find(({ id }) => id === pourId);
  if (!undone) return item;

  return {
    ...atLevel(item, item.remainingMl + undone.ml),
    pours: item.pours.filter((pour) => pour !== undone),
  };
}

export function afterEdit(
  item: CellarItem,
  changes: CellarChanges,
): CellarItem {
  return atLevel({ ...item, ...changes }, levelAskedFor(item, changes));
}

function levelAskedFor(item: CellarItem, changes: CellarChanges): number {
  if (changes.state === "finished") return 0;
  if (changes.remainingMl !== undefined) return changes.remainingMl;

  const isFull = item.remainingMl === item.bottleMl;
  return isFull ? (changes.bottleMl ?? item.bottleMl) : item.remainingMl;
}

/** The state follows the level: an empty bottle is finished, and only a full one can be sealed. */
function atLevel(item: CellarItem, ml: number): CellarItem {
  const remainingMl = Math.min(ml, item.bottleMl);
  if (remainingMl === 0) return { ...item, remainingMl, state: "finished" };

  const isSealed = item.state === "sealed" && remainingMl === item.bottleMl;
  return { ...item, remainingMl, state: isSealed ? "sealed" : "open" };
}

function newestFirst(a: Pour, b: Pour): number {
  return (
    Date.parse(b.pouredAt) - Date.parse(a.pouredAt) || (a.id < b.id ? -1 : 1)
  );
}
