import { randomUUID } from "node:crypto";
import { giftSchema } from "@copita/validators/gift";
import { addHours } from "date-fns/addHours";
import { describe, expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addBlock } from "../fixtures/members";
import { addSpirit } from "../fixtures/spirits";
import { atOnce } from "../support/client";
import { itemsAt, offer, test } from "./two-members";

describe("a gift", () => {
  test("waits in the recipient's inbox with its message", async ({
    giver,
    recipient,
    bottle,
  }) => {
    await offer(giver, recipient, bottle, { message: " Happy birthday 🥃 " });

    const [waiting] = await itemsAt(recipient, "/gifts");

    expect(giftSchema.parse(waiting)).toMatchObject({
      state: "pending",
      message: "Happy birthday 🥃",
      giver: { displayName: "Isla" },
      bottle: { bottleMl: 700, remainingMl: 420 },
    });
  });

  test("is counted for the recipient until they answer", async ({
    recipient,
    gift,
  }) => {
    expect((await recipient.get("/gifts/waiting-count")).body.count).toBe(1);

    await recipient.post(`/gifts/${gift.id}/decline`);

    expect((await recipient.get("/gifts/waiting-count")).body.count).toBe(0);
  });

  test("sent 16 times at once with one id is one gift and one push", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    const id = randomUUID();

    const replies = await atOnce(16, () =>
      offer(giver, recipient, bottle, { id }),
    );

    expect(replies.map(({ body }) => body.id)).toEqual(Array(16).fill(id));
    expect(api.push.sent).toHaveLength(1);
  });

  test("cannot be read by sending another with its id", async ({
    member,
    gift,
  }) => {
    const { id, toUserId, spiritId } = gift;

    const reply = await member.post("/gifts", { id, toUserId, spiritId });

    expect(reply.body.reason).toBe("id_taken");
  });

  test("picked from the wishlist reserves nothing", async ({
    api,
    giver,
    recipient,
  }) => {
    const wish = await addCellarItem(api, {
      userId: giver.id,
      list: "wishlist",
    });

    expect(
      (await offer(giver, recipient, wish)).body.sourceCellarItemId,
    ).toBeNull();
  });

  test("of a merged spirit names the survivor", async ({
    api,
    giver,
    recipient,
  }) => {
    const survivor = await addSpirit(api);
    const merged = await addSpirit(api, {
      status: "merged",
      mergedIntoId: survivor.id,
    });

    const { body } = await giver.post("/gifts", {
      toUserId: recipient.id,
      spiritId: merged.id,
    });

    expect(body.spiritId).toBe(survivor.id);
  });
});

describe("a member cannot give", () => {
  test("to themselves", async ({ giver, bottle }) => {
    expect((await offer(giver, giver, bottle)).body.reason).toBe(
      "gift_to_self",
    );
  });

  test("to someone who has blocked them", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    await addBlock(api.services, { userId: recipient.id, blockedId: giver.id });

    expect((await offer(giver, recipient, bottle)).status).toBe(404);
  });

  test("another member's bottle", async ({ member, recipient, bottle }) => {
    expect((await offer(member, recipient, bottle)).status).toBe(404);
  });

  test("a bottle under another spirit's name", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    const other = await addSpirit(api);

    expect(
      (await offer(giver, recipient, bottle, { spiritId: other.id })).status,
    ).toBe(404);
  });

  test("a finished bottle", async ({ api, giver, recipient }) => {
    const empty = await addCellarItem(api, {
      userId: giver.id,
      remainingMl: 0,
    });

    expect((await offer(giver, recipient, empty)).body.reason).toBe(
      "bottle_finished",
    );
  });

  test("a spirit of theirs that awaits approval", async ({
    api,
    giver,
    recipient,
  }) => {
    const spirit = await addSpirit(api, {
      status: "pending",
      ownerId: giver.id,
    });

    const { body } = await giver.post("/gifts", {
      toUserId: recipient.id,
      spiritId: spirit.id,
    });

    expect(body.reason).toBe("spirit_pending");
  });

  test("with a message of 301 characters", async ({
    giver,
    recipient,
    bottle,
  }) => {
    const { body } = await offer(giver, recipient, bottle, {
      message: "x".repeat(301),
    });

    expect(body.message).toContain("at most 300 characters");
  });
});

describe("the daily limit", () => {
  test("lets 20 of 25 gifts sent at once through", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    api.setTime(new Date());

    const replies = await atOnce(25, () =>
      giver.post("/gifts", {
        toUserId: recipient.id,
        spiritId: bottle.spiritId,
      }),
    );

    expect(replies.filter(({ status }) => status === 200)).toHaveLength(20);
  });

  test("starts afresh the next day", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    api.setTime(new Date());
    await atOnce(20, () =>
      giver.post("/gifts", {
        toUserId: recipient.id,
        spiritId: bottle.spiritId,
      }),
    );

    api.setTime(addHours(api.services.now(), 24));

    expect((await offer(giver, recipient, bottle)).status).toBe(200);
  });
});
