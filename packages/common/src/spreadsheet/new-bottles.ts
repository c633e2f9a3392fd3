// Which bottles an import adds. The phone shows the totals, and the server adds the same ones.
import type { ChosenEntry } from "@copita/validators/cellar-import";
import { foldText } from "../fold";

export type Bottle = Omit<
  ChosenEntry,
  "name" | "type" | "abvPct" | "quantity" | "spiritId"
> & { spiritId: string };

type BottleRow = Bottle & { quantity: number };

/**
 * The bottles of `rows` that `owned` does not account for. Each owned bottle accounts for one:
 * its exact copy if there is one, or else the same purchase, which may have been poured from since.
 */
export function newBottles(
  rows: BottleRow[],
  owned: Bottle[],
  { addsOwnedAgain }: { addsOwnedAgain: boolean },
): Bottle[] {
  const bottles = rows.filter(isInCollection).flatMap(bottlesOf);
  const shelved = addsOwnedAgain ? [] : owned.filter(isInCollection);

  const [changed, unpaired] = withoutPairs(bottles, shelved, everyDetail);
  const [added] = withoutPairs(changed, unpaired, purchase);
  return [...added, ...newWishes(rows, owned)];
}

function isInCollection({ list }: Bottle): boolean {
  return list === "collection";
}

/** Of several bottles in one row, only the first is taken to be open. */
function bottlesOf({ quantity, ...first }: BottleRow): Bottle[] {
  const spare: Bottle =
    first.state === "open"
      ? { ...first, state: "sealed", remainingMl: first.bottleMl }
      : first;
  return [first, ...Array.from({ length: quantity - 1 }, () => spare)];
}

/** A member has one wish for a spirit. */
function newWishes(rows: Bottle[], owned: Bottle[]): Bottle[] {
  const isWish = (bottle: Bottle): boolean => !isInCollection(bottle);
  const wishes = new Map(rows.filter(isWish).map((row) => [row.spiritId, row]));
  for (const { spiritId } of owned.filter(isWish)) wishes.delete(spiritId);
  return [...wishes.values()];
}

function purchase(bottle: Bottle): unknown[] {
  return [bottle.spiritId, bottle.bottleMl, bottle.price, bottle.purchaseDate];
}

function everyDetail(bottle: Bottle): unknown[] {
  const { state, remainingMl, pourMl, shelf, note } = bottle;
  return [...purchase(bottle), state, remainingMl, pourMl, shelf, note];
}

/** What is left of each list once bottles with the same details are paired off. */
function withoutPairs(
  left: Bottle[],
  right: Bottle[],
  detailsOf: (bottle: Bottle) => unknown[],
): [Bottle[], Bottle[]] {
  const waiting = new Map<string, Bottle[]>();
  for (const bottle of right) {
    const key = JSON.stringify(detailsOf(bottle));
    if (!waiting.has(key)) waiting.set(key, []);
    waiting.get(key)?.push(bottle);
  }

  const unpaired = [];
  for (const bottle of left) {
    const partner = waiting.get(JSON.stringify(detailsOf(bottle)))?.pop();
    if (!partner) unpaired.push(bottle);
  }
  return [unpaired, [...waiting.values()].flat()];
}

/** Names with the same key are one private spirit. A name of signs alone folds to nothing. */
export function privateSpiritKey(name: string): string {
  return foldText(name) || name;
}
