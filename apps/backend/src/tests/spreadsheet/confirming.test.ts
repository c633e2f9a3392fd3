import { expect } from "vitest";
import { mergeSpirits } from "@/controllers/moderation/merging.controller";
import { addSpirit } from "../fixtures/spirits";
import { atOnce } from "../support/client";
import { test } from "../support/test";
import { cellarOf, confirmationOf, importFile } from "./files";

const TWO_BOTTLES = "Name,Qty\nGlen Test,2";

test("a row with semicolons, centilitres and a decimal comma becomes three 700 ml bottles", async ({
  member,
}) => {
  await importFile(member, "Name;Size;Qty;ABV\nAñejo Test;70 cl;3;46,3");

  const bottle = {
    bottleMl: 700,
    spirit: { name: "Añejo Test", abvPct: 46.3 },
  };
  expect(await cellarOf(member)).toMatchObject([bottle, bottle, bottle]);
});

test("a bottle that the catalog lacks is private and stays out of the moderators' queue", async ({
  api,
  member,
}) => {
  await importFile(member, "Name\nUncle's Bathtub Gin");

  expect(
    await api.db.selectFrom("spirits").selectAll().execute(),
  ).toMatchObject([{ type: "gin", status: "pending", ownerId: member.id }]);
  expect(await api.db.selectFrom("suggestions").select("id").execute()).toEqual(
    [],
  );
});

test("a later import reuses a private spirit", async ({ api, member }) => {
  const later = await confirmationOf(member, "Name,Size\nUNCLES PLUM,1 l");
  await importFile(member, "Name\nUncle's Plum");

  await member.post("/cellar/import", later);

  expect(await api.db.selectFrom("spirits").select("name").execute()).toEqual([
    { name: "Uncle's Plum" },
  ]);
});

test("an import earns no LXR", async ({ member }) => {
  await importFile(member, "Name,Qty\nGlen Test,30");

  expect((await member.get("/me")).body.lxr).toBe(0);
});

test("a confirmation sent 16 times at once counts once", async ({ member }) => {
  const confirmation = {
    ...(await confirmationOf(member, TWO_BOTTLES)),
    addsOwnedAgain: true,
  };

  const replies = await atOnce(16, () =>
    member.post("/cellar/import", confirmation),
  );

  expect(replies.map(({ body }) => body.addedCount)).toEqual(Array(16).fill(2));
  expect(await cellarOf(member)).toHaveLength(2);
});

test("importing a file that has grown adds only what is new", async ({
  member,
}) => {
  await importFile(member, TWO_BOTTLES);

  expect(await importFile(member, `${TWO_BOTTLES}\nRon Test,1`)).toMatchObject({
    addedCount: 1,
  });
});

test("a spirit merged since the preview lands on its survivor", async ({
  api,
  member,
}) => {
  const twin = await addSpirit(api, { name: "Glen Test" });
  const survivor = await addSpirit(api, { name: "Heron Rare" });
  const confirmation = await confirmationOf(member, "Name\nGlen Test");
  await mergeSpirits(api.services, member.id, twin.id, survivor.id);

  await member.post("/cellar/import", confirmation);

  expect(await cellarOf(member)).toMatchObject([{ spiritId: survivor.id }]);
});

test("an import that names another member's private spirit adds nothing", async ({
  api,
  member,
}) => {
  const other = await api.member();
  const theirs = await addSpirit(api, { status: "pending", ownerId: other.id });
  const confirmation = await confirmationOf(member, "Name\nRon Test\nGin Test");
  confirmation.entries[1].spiritId = theirs.id;

  expect((await member.post("/cellar/import", confirmation)).status).toBe(404);
  expect(await cellarOf(member)).toEqual([]);
});

test("a level that does not fit the bottle is refused", async ({ member }) => {
  const confirmation = await confirmationOf(member, TWO_BOTTLES);
  confirmation.entries[0].remainingMl = 701;

  expect((await member.post("/cellar/import", confirmation)).status).toBe(400);
});

test("more than 10,000 bottles are refused", async ({ member }) => {
  const reply = await importFile(
    member,
    `Name,Qty\n${"Glen Test,100\n".repeat(101)}`,
  );

  expect(reply.message).toContain("at most 10,000 bottles");
});
