import type { CallServer } from "./client";

/** Resolves with null if a read of the same address that began later has been answered already. */
export type ReadNewest = <Reply>(url: string) => Promise<Reply | null>;

/** Replies can overtake one another, and an older one must not replace a newer. */
export function createNewestReader(callServer: CallServer): ReadNewest {
  const newestAnswered = new Map<string, number>();
  let readsBegun = 0;

  return async <Reply>(url: string) => {
    const turn = ++readsBegun;
    const reply = await callServer<Reply>({ url });
    if (turn < (newestAnswered.get(url) ?? 0)) return null;

    newestAnswered.set(url, turn);
    return reply;
  };
}
