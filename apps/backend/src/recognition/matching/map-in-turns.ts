import { setImmediate as nextTurn } from "node:timers/promises";

/** The longest that other requests wait for their turn. */
const TURN_MS = 4;

/** Like `items.map(work)`, but lets the server answer other requests along the way. */
export async function mapInTurns<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnStart = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - turnStart > TURN_MS) {
      await nextTurn();
      turnStart = performance.now();
    }
  }
  return results;
}
