import type { CellarItem } from "@copita/validators/cellar";
import type { Gift } from "@copita/validators/gift";
import { addCellarItem } from "../fixtures/cellar";
import type { Client } from "../support/client";
import { test as base } from "../support/test";
import type { TestMember } from "../support/test-api";

interface Fixtures {
  giver: TestMember;
  recipient: TestMember;
  /** The giver's, with 420 of 700 ml left. */
  bottle: CellarItem;
  /** That bottle, waiting for the recipient's answer. */
  gift: Gift;
}

export const test = base.extend<Fixtures>({
  giver: async ({ api }, provide) =>
    provide(await api.member({ displayName: "Isla" })),
  recipient: async ({ api }, provide) =>
    provide(await api.member({ displayName: "Mateo" })),
  bottle: async ({ api, giver }, provide) =>
    provide(await addCellarItem(api, { userId: giver.id, remainingMl: 420 })),
  gift: async ({ giver, recipient, bottle }, provide) =>
    provide((await offer(giver, recipient, bottle)).body),
});

export function offer(
  giver: Client,
  recipient: { id: string },
  bottle: CellarItem,
  fields = {},
) {
  return giver.post("/gifts", {
    toUserId: recipient.id,
    spiritId: bottle.spiritId,
    sourceCellarItemId: bottle.id,
    ...fields,
  });
}

export async function itemsAt(member: Client, path: string) {
  return (await member.get(path)).body.items;
}
