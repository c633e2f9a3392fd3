import { randomUUID } from "node:crypto";
import { cellarItemSchema } from "@copita/validators/cellar";
import { describe, expect } from "vitest";
import { addCellarItem, addReservedItem } from "../fixtures/cellar";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { test } from "../support/test";

function bottleOf({ id: spiritId }, fields = {}) {
  return {
    id: randomUUID(),
    spiritId,
    list: "collection",
    bottleMl: 700,
    ...fields,
  };
}

async function cellarOf(member: Client) {
  return (await member.get("/cellar")).body.items;
}

describe("an added bottle", () => {
  test("is sealed and full, with pours of 40 ml", async ({ api, member }) => {
    const spirit = await addSpirit(api);

    const { body } = await member.post("/cellar", bottleOf(spirit));

    expect(cellarItemSchema.strict().parse(body)).toMatchObject({
      spirit,
      state: "sealed",
      remainingMl: 700,
      pourMl: 40,
    });
  });

  test("that is sent 16 times at once is there once", async ({
    api,
    member,
  }) => {
    const bottle = bottleOf(await addSpirit(api));

    const replies = await atOnce(16, () => member.post("/cellar", bottle));

    expect(replies.map(({ body }) => body.id)).toEqual(
      Array(16).fill(bottle.id),
    );
    expect(await cellarOf(member)).toHaveLength(1);
  });

  test("is not revived by a repeat after its deletion", async ({
    api,
    member,
  }) => {
    const bottle = bottleOf(await addSpirit(api));
    await member.post("/cellar", bottle);
    await member.delete(`/cellar/${bottle.id}`);

    expect((await member.post("/cellar", bottle)).status).toBe(404);
    expect(await cellarOf(member)).toEqual([]);
  });

  test("of a spirit since merged lands on the survivor", async ({
    api,
    member,
  }) => {
    const survivor = await addSpirit(api);
    const merged = await addSpirit(api, {
      status: "merged",
      mergedIntoId: survivor.id,
    });

    await member.post("/cellar", bottleOf(merged));

    expect(await cellarOf(member)).toMatchObject([{ spiritId: survivor.id }]);
  });

  test("can be of a pending spirit only for its author", async ({
    api,
    member,
  }) => {
    const spirit = await addSpirit(api, {
      status: "pending",
      ownerId: member.id,
    });
    const other = await api.member();

    expect((await member.post("/cellar", bottleOf(spirit))).status).toBe(200);
    expect((await other.post("/cellar", bottleOf(spirit))).status).toBe(404);
  });

  test("that is the 25th earns a badge", async ({ api, member }) => {
    const spirit = await addSpirit(api);

    await atOnce(25, () => member.post("/cellar", bottleOf(spirit)));

    expect((await member.get("/me")).body.badges).toContainEqual(
      expect.objectContaining({ title: "Cellar of 25" }),
    );
  });
});

test("wishes for one spirit make one wish", async ({ api, member }) => {
  const spirit = await addSpirit(api);

  const replies = await atOnce(4, () =>
    member.post("/cellar", bottleOf(spirit, { list: "wishlist" })),
  );

  const wishes = await cellarOf(member);
  for (const { body } of replies) expect([body]).toEqual(wishes);
});

describe("an edit", () => {
  test("keeps what another phone changes at the same moment", async ({
    api,
    member,
  }) => {
    const { id } = await addCellarItem(api, { userId: member.id });
    const edits = [
      { shelf: "Top" },
      { note: "A present 🥃" },
      { price: 54.9 },
      { purchaseDate: "2024-02-29" },
      { remainingMl: 300 },
    ];

    await Promise.all(edits.map((edit) => member.patch(`/cellar/${id}`, edit)));

    expect(await cellarOf(member)).toMatchObject([Object.assign({}, ...edits)]);
  });

  test("that is repeated does not undo a later pour", async ({
    api,
    member,
  }) => {
    const { id } = await addCellarItem(api, { userId: member.id });
    const headers = { "Idempotency-Key": randomUUID() };
    const setLevel = () =>
      member.send("PATCH", `/cellar/${id}`, { remainingMl: 500 }, headers);
    await setLevel();
    await member.post("/cellar/pours", {
      id: randomUUID(),
      cellarItemId: id,
      ml: 40,
    });

    expect((await setLevel()).body.remainingMl).toBe(460);
  });

  test.for([
    [{}, "nothing to change"],
    [{ bottleMl: 0 }, "Enter a size"],
    [{ remainingMl: -1 }, "Enter a level"],
    [{ remainingMl: 701 }, "more than the bottle holds"],
    [{ pourMl: 1e12 }, "Enter a pour"],
    [{ price: 1e15 }, "Enter a price"],
    [{ price: 1.005 }, "Enter a price"],
    [{ purchaseDate: "2025-02-30" }, "Enter a real date"],
    [{ note: "a\0b" }, "unreadable character"],
  ])(
    "of %j is refused with a reason",
    async ([changes, words], { api, member }) => {
      const item = await addCellarItem(api, { userId: member.id });

      const { body } = await member.patch(`/cellar/${item.id}`, changes);

      expect(body.message).toContain(words);
      expect(await cellarOf(member)).toEqual([item]);
    },
  );
});

test("a deletion can be repeated", async ({ api, member }) => {
  const { id } = await addCellarItem(api, { userId: member.id });
  await member.delete(`/cellar/${id}`);

  expect((await member.delete(`/cellar/${id}`)).status).toBe(204);
});

const CHANGES = Object.entries({
  "pour from": (client, { id }) =>
    client.post("/cellar/pours", {
      id: randomUUID(),
      cellarItemId: id,
      ml: 40,
    }),
  "set the level of": (client, { id }) =>
    client.patch(`/cellar/${id}`, { remainingMl: 1 }),
  delete: (client, { id }) => client.delete(`/cellar/${id}`),
});

test.for(CHANGES)(
  "its owner cannot %s a reserved bottle",
  async ([, change], { api, member }) => {
    const item = await addReservedItem(api, { userId: member.id });

    expect((await change(member, item)).body.reason).toBe("bottle_reserved");
    expect(await cellarOf(member)).toEqual([item]);
  },
);

describe("another member", () => {
  test.for(CHANGES)(
    "cannot %s a bottle",
    async ([, change], { api, member }) => {
      const item = await addCellarItem(api, { userId: member.id });

      await change(await api.member(), item);

      expect(await cellarOf(member)).toEqual([item]);
    },
  );

  test("does not see a bottle", async ({ api, member }) => {
    await addCellarItem(api, { userId: member.id });

    expect(await cellarOf(await api.member())).toEqual([]);
  });

  test("cannot reach a bottle by adding one with its id", async ({
    api,
    member,
  }) => {
    const item = await addCellarItem(api, { userId: member.id });
    const other = await api.member();

    const reply = await other.post(
      "/cellar",
      bottleOf(item.spirit, { id: item.id }),
    );

    expect(reply.status).toBe(404);
    expect(await cellarOf(member)).toEqual([item]);
  });
});
