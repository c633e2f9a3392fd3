import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";
import { cellarOf, confirmationOf, importFile } from "./files";

const TWO_BOTTLES = "Name,Qty\nGlen Test,2";

test("undo removes that import's bottles and no others", async ({ member }) => {
  await importFile(member, "Name\nRon Test");
  const { id } = await importFile(member, TWO_BOTTLES);

  await member.delete(`/cellar/imports/${id}`);

  expect(await cellarOf(member)).toMatchObject([
    { spirit: { name: "Ron Test" } },
  ]);
});

const USES = {
  "poured from": ({ member, bottle }) =>
    member.post("/cellar/pours", {
      id: randomUUID(),
      cellarItemId: bottle.id,
      ml: 40,
    }),
  edited: ({ member, bottle }) =>
    member.patch(`/cellar/${bottle.id}`, { note: "For Dad" }),
  "reserved for a gift": async ({ api, member, bottle }) =>
    member.post("/gifts", {
      toUserId: (await api.member()).id,
      spiritId: bottle.spiritId,
      sourceCellarItemId: bottle.id,
    }),
};

test.for(Object.keys(USES))(
  "undo keeps a bottle that was %s, and says so",
  async (use, { api, member }) => {
    await addSpirit(api, { name: "Glen Test" });
    const { id } = await importFile(member, TWO_BOTTLES);
    const [bottle] = await cellarOf(member);
    await USES[use]({ api, member, bottle });

    expect((await member.delete(`/cellar/imports/${id}`)).body).toEqual({
      keptCount: 1,
    });
    expect(await cellarOf(member)).toMatchObject([{ id: bottle.id }]);
  },
);

test("a confirmation that arrives again after its undo revives nothing", async ({
  member,
}) => {
  const confirmation = await confirmationOf(member, TWO_BOTTLES);
  await member.post("/cellar/import", confirmation);
  await member.delete(`/cellar/imports/${confirmation.id}`);

  await member.post("/cellar/import", confirmation);

  expect(await cellarOf(member)).toEqual([]);
});

test("after an undo, a private spirit takes the corrected file's facts", async ({
  member,
}) => {
  const { id } = await importFile(member, "Name,ABV\nUncle's Plum,25");
  await member.delete(`/cellar/imports/${id}`);

  await importFile(member, "Name,ABV\nUncle's Plum,52");

  expect(await cellarOf(member)).toMatchObject([{ spirit: { abvPct: 52 } }]);
});

test("only imports that can be undone are listed", async ({ member }) => {
  const standing = await importFile(member, "Name\nRon Test");
  const undone = await importFile(member, TWO_BOTTLES);
  await member.delete(`/cellar/imports/${undone.id}`);

  expect((await member.get("/cellar/imports")).body.items).toEqual([standing]);
});

test("another member cannot undo an import", async ({ api, member }) => {
  const { id } = await importFile(member, TWO_BOTTLES);
  const other = await api.member();

  expect((await other.delete(`/cellar/imports/${id}`)).status).toBe(404);
  expect(await cellarOf(member)).toHaveLength(2);
});
