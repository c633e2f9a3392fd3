import { describe, expect } from "vitest";
import { cancelPendingGifts } from "@/controllers/gifts/gift-cancelling";
import { addCellarItem } from "../fixtures/cellar";
import { addGift } from "../fixtures/gifts";
import { atOnce, type Client } from "../support/client";
import { itemsAt, offer, test } from "./two-members";

async function lxrOf(member: Client) {
  return (await member.get("/me")).body.lxr;
}

describe("accepting", () => {
  test("moves the bottle at its true level", async ({
    giver,
    recipient,
    gift,
  }) => {
    await recipient.post(`/gifts/${gift.id}/accept`);

    expect(await itemsAt(giver, "/cellar")).toEqual([]);
    expect(await itemsAt(recipient, "/cellar")).toMatchObject([
      {
        remainingMl: 420,
        state: "open",
        list: "collection",
        source: "gift",
        giftId: gift.id,
      },
    ]);
  });

  test("leaves the giver's private fields behind", async ({
    api,
    giver,
    recipient,
  }) => {
    const bottle = await addCellarItem(api, {
      userId: giver.id,
      price: 80,
      purchaseDate: "2020-02-02",
      shelf: "Top",
      note: "Too young",
    });
    const { body: gift } = await offer(giver, recipient, bottle);

    await recipient.post(`/gifts/${gift.id}/accept`);

    expect(await itemsAt(recipient, "/cellar")).toMatchObject([
      { price: null, purchaseDate: null, shelf: null, note: null },
    ]);
  });

  test("a pick from the catalog adds a sealed bottle of the recipient's usual size", async ({
    api,
    giver,
  }) => {
    const american = await api.member({ country: "US" });
    const gift = await addGift(api.services, {
      fromUserId: giver.id,
      toUserId: american.id,
    });

    await american.post(`/gifts/${gift.id}/accept`);

    expect(await itemsAt(american, "/cellar")).toMatchObject([
      { bottleMl: 750, remainingMl: 750, state: "sealed" },
    ]);
  });

  test("many times at once gives one bottle and 15 LXR", async ({
    giver,
    recipient,
    gift,
  }) => {
    const replies = await atOnce(8, () =>
      recipient.post(`/gifts/${gift.id}/accept`),
    );

    expect(replies.map(({ body }) => body.state)).toEqual(
      Array(8).fill("accepted"),
    );
    expect(await itemsAt(recipient, "/cellar")).toHaveLength(1);
    expect(await lxrOf(giver)).toBe(15);
  });

  test("while the giver cancels has one winner", async ({
    giver,
    recipient,
    gift,
  }) => {
    const [accept, cancel] = await Promise.all([
      recipient.post(`/gifts/${gift.id}/accept`),
      giver.post(`/gifts/${gift.id}/cancel`),
    ]);

    const [winner, loser] =
      accept.status === 200 ? [recipient, giver] : [giver, recipient];
    expect([accept.status, cancel.status].sort()).toEqual([200, 409]);
    expect(await itemsAt(winner, "/cellar")).toHaveLength(1);
    expect(await itemsAt(loser, "/cellar")).toHaveLength(0);
  });

  test("each other's gifts at once does not deadlock", async ({
    api,
    giver,
    recipient,
  }) => {
    const members = [giver, recipient];
    const gifts = await atOnce(16, (turn) =>
      addGift(api.services, {
        toUserId: members[turn % 2].id,
        fromUserId: members[1 - (turn % 2)].id,
      }),
    );

    const replies = await atOnce(16, (turn) =>
      members[turn % 2].post(`/gifts/${gifts[turn].id}/accept`),
    );

    expect(replies.map(({ status }) => status)).toEqual(Array(16).fill(200));
  });
});

test("a declined bottle stays with the giver and earns nothing", async ({
  giver,
  recipient,
  bottle,
  gift,
}) => {
  await recipient.post(`/gifts/${gift.id}/decline`);

  expect(await itemsAt(giver, "/cellar")).toEqual([bottle]);
  expect(await lxrOf(giver)).toBe(0);
});

test("a cancelled bottle can be offered again", async ({
  giver,
  member,
  bottle,
  gift,
}) => {
  await giver.post(`/gifts/${gift.id}/cancel`);

  expect((await offer(giver, member, bottle)).body.state).toBe("pending");
});

test("only a pending gift can be cancelled", async ({
  giver,
  recipient,
  gift,
}) => {
  await recipient.post(`/gifts/${gift.id}/accept`);

  expect((await giver.post(`/gifts/${gift.id}/cancel`)).body.message).toBe(
    "That gift has already been accepted.",
  );
});

test("a giver cannot accept their own gift", async ({ giver, gift }) => {
  expect((await giver.post(`/gifts/${gift.id}/accept`)).status).toBe(404);
});

test.for(["accept", "decline", "cancel"])(
  "a third member cannot %s a gift",
  async (verb, { member, gift }) => {
    expect((await member.post(`/gifts/${gift.id}/${verb}`)).status).toBe(404);
  },
);

describe("cancelling pending gifts", () => {
  test("of one member covers those sent and those awaited", async ({
    api,
    giver,
    member,
    recipient,
    gift,
  }) => {
    await addGift(api.services, {
      fromUserId: recipient.id,
      toUserId: member.id,
    });

    await api.db
      .transaction()
      .execute((trx) => cancelPendingGifts(trx, recipient.id));

    expect(await itemsAt(giver, "/gifts?box=sent")).toMatchObject([
      { id: gift.id, state: "cancelled" },
    ]);
    expect(await itemsAt(member, "/gifts")).toEqual([]);
  });

  test("between two members leaves their other gifts", async ({
    api,
    member,
    recipient,
    gift,
  }) => {
    await addGift(api.services, {
      fromUserId: member.id,
      toUserId: recipient.id,
    });

    await api.db
      .transaction()
      .execute((trx) => cancelPendingGifts(trx, recipient.id, member.id));

    expect(await itemsAt(recipient, "/gifts")).toEqual([gift]);
  });
});
