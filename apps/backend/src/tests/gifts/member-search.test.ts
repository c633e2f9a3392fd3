import fc from "fast-check";
import { expect } from "vitest";
import { addBlock } from "../fixtures/members";
import type { Client } from "../support/client";
import { itemsAt, test } from "./two-members";

function searchPath(q: string) {
  return `/gifts/recipients?${new URLSearchParams({ q })}`;
}

async function namesFound(member: Client, text: string) {
  const found = await itemsAt(member, searchPath(text));
  return found.map(({ displayName }) => displayName);
}

test.for([
  ["amelie", "Amélie"],
  ["AMÉL", "Amelie"],
  ["soren", "Søren"],
  ["oneil", "Zoë O’Neil"],
  ["jean luc", "Jean-Luc"],
  ["健", "健二"],
  ["🥃", "🥃🥃"],
])("%s finds %s", async ([text, displayName], { api, giver }) => {
  await api.member({ displayName });

  expect(await namesFound(giver, text)).toEqual([displayName]);
});

test("a tag tells apart members of one name", async ({ api, giver }) => {
  const { id } = await api.member({ displayName: "Sam" });
  await api.member({ displayName: "Sam" });
  await api.db
    .updateTable("users")
    .set({ tag: "4K7Q" })
    .where("id", "=", id)
    .execute();

  expect(await itemsAt(giver, searchPath("sam #4k7q"))).toEqual([
    { id, displayName: "Sam", tag: "4K7Q" },
  ]);
});

test("the exact name comes first, then names that start with it", async ({
  api,
  giver,
}) => {
  for (const displayName of ["Big Sam", "Samantha", "Sam", "Rosamund"])
    await api.member({ displayName });

  expect(await namesFound(giver, "sam")).toEqual([
    "Sam",
    "Samantha",
    "Big Sam",
  ]);
});

test("a member is found by their new name", async ({ giver, recipient }) => {
  await recipient.patch("/me", { displayName: "Teo" });

  expect(await namesFound(giver, "teo")).toEqual(["Teo"]);
});

test("the searcher and blocked, suspended and departed members are left out", async ({
  api,
  member,
}) => {
  const [blocked, blocker] = [await api.member(), await api.member()];
  await addBlock(api.services, { userId: member.id, blockedId: blocked.id });
  await addBlock(api.services, { userId: blocker.id, blockedId: member.id });
  await api.member({ suspendedAt: new Date() });
  await api.member({ deletionRequestedAt: new Date() });

  expect(await namesFound(member, member.displayName)).toEqual([]);
});

test.for(["%", "_", "\\", "#"])(
  "%s alone finds nobody",
  async (text, { api, giver }) => {
    await api.member();

    expect(await namesFound(giver, text)).toEqual([]);
  },
);

test("no text lists only those given to before", async ({
  api,
  giver,
  gift,
}) => {
  await api.member();

  expect(await itemsAt(giver, searchPath(""))).toEqual([gift.recipient]);
});

test("no text breaks the search", async ({ giver }) => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.string({ unit: "binary" })),
      async (text) => {
        expect((await giver.get(searchPath(text))).status).toBeLessThan(500);
      },
    ),
    { seed: 1, numRuns: 60, examples: [["\0"]] },
  );
});
