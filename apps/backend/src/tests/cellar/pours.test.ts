import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { atOnce } from "../support/client";
import { test } from "../support/test";

async function bottleAt(remainingMl: number, api, member) {
  const item = await addCellarItem(api, {
    userId: member.id,
    state: "open",
    remainingMl,
  });
  return {
    pour: async (fields = {}) => {
      const pour = { id: randomUUID(), cellarItemId: item.id, ml: 40 };
      return (await member.post("/cellar/pours", { ...pour, ...fields })).body;
    },
    undo: (id: string, client = member) =>
      client.delete(`/cellar/${item.id}/pours/${id}`),
    stored: async () => (await member.get("/cellar")).body.items[0],
  };
}

const id = randomUUID();

describe("a pour", () => {
  test("is answered with the bottle as it is stored", async ({
    api,
    member,
  }) => {
    const { pour, stored } = await bottleAt(700, api, member);
    await pour();

    expect(await pour()).toEqual(await stored());
  });

  test("that is sent 16 times at once counts once", async ({ api, member }) => {
    const { pour } = await bottleAt(700, api, member);

    const replies = await atOnce(16, () => pour({ id }));

    for (const reply of replies)
      expect(reply).toMatchObject({ remainingMl: 660, pours: [{ id }] });
  });

  test("keeps the time at which it was logged", async ({ api, member }) => {
    const { pour } = await bottleAt(700, api, member);

    const { pours } = await pour({ pouredAt: "2020-05-01T22:00:00+02:00" });

    expect(pours[0].pouredAt).toBe("2020-05-01T20:00:00.000Z");
  });

  test("is never in the future", async ({ api, member }) => {
    const { pour } = await bottleAt(700, api, member);
    api.setTime("2020-05-01T20:00:00.000Z");

    const { pours } = await pour({ pouredAt: "9999-01-01T00:00:00Z" });

    expect(pours[0].pouredAt).toBe("2020-05-01T20:00:00.000Z");
  });

  test.for([0, -40, 0.5, 1e12, "40", null])(
    "of %j ml is refused with a reason",
    async (ml, { api, member }) => {
      const { pour } = await bottleAt(700, api, member);

      expect((await pour({ ml })).message).toContain("Enter a pour from 1 to");
    },
  );

  test("cannot come from a wish", async ({ api, member }) => {
    const wish = await addCellarItem(api, {
      userId: member.id,
      list: "wishlist",
    });

    const { body } = await member.post("/cellar/pours", {
      id,
      cellarItemId: wish.id,
      ml: 40,
    });

    expect(body.reason).toBe("not_in_collection");
  });
});

describe("pours that arrive together", () => {
  test("all count", async ({ api, member }) => {
    const { pour, stored } = await bottleAt(700, api, member);

    await atOnce(16, () => pour());

    expect((await stored()).remainingMl).toBe(60);
  });

  test("take no more than is left", async ({ api, member }) => {
    const { pour, stored } = await bottleAt(60, api, member);

    await atOnce(3, () => pour());

    const { pours, ...item } = await stored();
    expect(item).toMatchObject({ remainingMl: 0, state: "finished" });
    expect(pours.map(({ ml }) => ml).sort()).toEqual([20, 40]);
  });
});

describe("an undo", () => {
  test("gives back what the pour took, and reopens the bottle", async ({
    api,
    member,
  }) => {
    const { pour, undo, stored } = await bottleAt(25, api, member);
    await pour({ id });

    await undo(id);

    expect(await stored()).toMatchObject({
      remainingMl: 25,
      state: "open",
      pours: [],
    });
  });

  test("that is sent 16 times at once counts once", async ({ api, member }) => {
    const { pour, undo, stored } = await bottleAt(300, api, member);
    await pour({ id });

    await atOnce(16, () => undo(id));

    expect((await stored()).remainingMl).toBe(300);
  });

  test("holds when the pour is repeated afterwards", async ({
    api,
    member,
  }) => {
    const { pour, undo } = await bottleAt(700, api, member);
    await pour({ id });
    await undo(id);

    expect((await pour({ id })).remainingMl).toBe(700);
  });

  test("is not open to another member", async ({ api, member }) => {
    const { pour, undo, stored } = await bottleAt(700, api, member);
    await pour({ id });

    expect((await undo(id, await api.member())).status).toBe(404);
    expect((await stored()).remainingMl).toBe(660);
  });
});
