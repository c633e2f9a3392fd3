import { SILENT_PUSH } from "@copita/validators/push";
import { expect } from "vitest";
import { addGift } from "../fixtures/gifts";
import { atOnce } from "../support/client";
import { test as base } from "../support/test";

const test = base.extend("other", ({ api }) =>
  api.member({ displayName: "Robin" }),
);

test("blocking twice lists the member once", async ({ member, other }) => {
  await atOnce(2, () => member.put(`/blocks/${other.id}`));

  expect((await member.get("/blocks")).body.items).toEqual([
    { id: other.id, displayName: "Robin", tag: other.tag },
  ]);
});

test("a block cancels a gift that is on its way", async ({
  api,
  member,
  other,
}) => {
  await addGift(api.services, { fromUserId: other.id, toUserId: member.id });

  await member.put(`/blocks/${other.id}`);

  expect(await api.db.selectFrom("gifts").select("state").execute()).toEqual([
    { state: "cancelled" },
  ]);
});

test("the phone of a giver whose gift a block cancels is told to look again", async ({
  api,
  member,
  other,
}) => {
  await addGift(api.services, { fromUserId: other.id, toUserId: member.id });

  await member.put(`/blocks/${other.id}`);

  expect(api.push.sent).toContainEqual({
    userId: other.id,
    message: SILENT_PUSH,
  });
});

test("the blocked member cannot lift the block", async ({ member, other }) => {
  await member.put(`/blocks/${other.id}`);

  await other.delete(`/blocks/${member.id}`);

  expect((await other.get(`/members/${member.id}`)).status).toBe(404);
});

test("lifting a block shows the member again", async ({ member, other }) => {
  await member.put(`/blocks/${other.id}`);

  await member.delete(`/blocks/${other.id}`);

  expect((await member.get(`/members/${other.id}`)).status).toBe(200);
});

test("a member cannot block themselves", async ({ member }) => {
  expect((await member.put(`/blocks/${member.id}`)).body.reason).toBe(
    "own_account",
  );
});

test("reporting a member twice counts once", async ({ api, member, other }) => {
  await atOnce(2, () =>
    member.post(`/members/${other.id}/reports`, { reason: "spam" }),
  );

  expect(
    await api.db.selectFrom("reports").select("memberId").execute(),
  ).toEqual([{ memberId: other.id }]);
});
