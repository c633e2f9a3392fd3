export function groupBy<Item>(
  items: Iterable<Item>,
  keysOf: (item: Item) => string | string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of [keysOf(item)].flat()) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

export function tally<Value>(values: Iterable<Value>): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Ignores unknown values. A tie goes to the earliest. */
export function commonest<Value>(
  values: (Value | null | undefined)[],
): Value | null {
  let winner: Value | null = null;
  let most = 0;
  for (const [value, count] of tally(values)) {
    if (value === null || value === undefined || count <= most) continue;
    winner = value;
    most = count;
  }
  return winner;
}
