import { areKnownApart, type Bottling, joinBottlings } from "./bottling";

interface Host {
  bottling: Bottling;
}

/** Each bottling joins the best known one that shares a key with it and passes the test. */
export function joinWhere(
  bottlings: Bottling[],
  keysOf: (bottling: Bottling) => string[],
  areSame: (host: Bottling, guest: Bottling) => boolean,
): Bottling[] {
  const hosts: Host[] = [];
  const hostsByKey = new Map<string, Host[]>();
  for (const guest of bottlings.toSorted(bestKnownFirst)) {
    const keys = [...new Set(keysOf(guest))];
    const match = keys
      .flatMap((key) => hostsByKey.get(key) ?? [])
      .find(
        ({ bottling }) =>
          !areKnownApart(bottling, guest) && areSame(bottling, guest),
      );
    const host = match ?? { bottling: guest };
    if (match) match.bottling = joinBottlings(match.bottling, guest);
    else hosts.push(host);
    for (const key of keys)
      hostsByKey.set(key, [...(hostsByKey.get(key) ?? []), host]);
  }
  return hosts.map(({ bottling }) => bottling);
}

function bestKnownFirst(a: Bottling, b: Bottling): number {
  return (
    Number(b.spiritId !== null) - Number(a.spiritId !== null) ||
    b.listings.length - a.listings.length
  );
}
