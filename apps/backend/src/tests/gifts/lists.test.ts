import { describe, expect } from "vitest";
import { addGift } from "../fixtures/gifts";
import { atOnce } from "../support/client";
import { itemsAt, test } from "./two-members";

describe("received gifts", () => {
  test("are grouped by giver", async ({ api, giver, member, recipient }) => {
    for (const { id } of [giver, member, giver]) {
      const gift = await addGift(api.services, {
        fromUserId: id,
        toUserId: recipient.id,
      });
      await recipient.post(`/gifts/${gift.id}/accept`);
    }

    expect(await itemsAt(recipient, "/gifts/received")).toMatchObject([
      { giver: { id: giver.id }, gifts: [{}, {}] },
      { giver: { id: member.id }, gifts: [{}] },
    ]);
  });

  test("outlive the bottle", async ({ recipient, gift }) => {
    await recipient.post(`/gifts/${gift.id}/accept`);
    const [bottle] = await itemsAt(recipient, "/cellar");

    await recipient.delete(`/cellar/${bottle.id}`);

    expect(await itemsAt(recipient, "/gifts/received")).toMatchObject([
      { gifts: [{ id: gift.id }] },
    ]);
  });

  test("stop naming a giver who has left", async ({
    giver,
    recipient,
    gift,
  }) => {
    await recipient.post(`/gifts/${gift.id}/accept`);

    await giver.delete("/me");

    expect(await itemsAt(recipient, "/gifts/received")).toMatchObject([
      { giver: null },
    ]);
  });
});

test("sent gifts come in pages, with none lost between them", async ({
  api,
  giver,
  recipient,
}) => {
  api.setTime(new Date());
  const gifts = await atOnce(3, () =>
    addGift(api.services, { fromUserId: giver.id, toUserId: recipient.id }),
  );

  const { body: first } = await giver.get("/gifts?box=sent&limit=2");
  const rest = await itemsAt(
    giver,
    `/gifts?box=sent&cursor=${first.nextCursor}`,
  );

  expect(new Set([...first.items, ...rest])).toEqual(new Set(gifts));
});
