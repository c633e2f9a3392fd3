import { expect } from "vitest";
import { test } from "../support/test";

test("a member's taste is kept", async ({ member }) => {
  await member.patch("/me", { taste: { peaty: 5, citrus: 2 } });

  expect((await member.get("/me")).body.taste).toEqual({ peaty: 5, citrus: 2 });
});

test("changing one setting leaves the others", async ({ api }) => {
  const member = await api.member({ taste: { peaty: 5 } });

  const { body } = await member.patch("/me", { shareTaste: true });

  expect(body).toMatchObject({ shareTaste: true, taste: { peaty: 5 } });
});

test("a member cannot give themselves a role or points", async ({ member }) => {
  const { body } = await member.patch("/me", {
    displayName: "Boss",
    role: "moderator",
    lxr: 9000,
  });

  expect(body).toMatchObject({ displayName: "Boss", role: "member", lxr: 0 });
});

test("a member who takes the name of another with the same tag gets a new tag", async ({
  api,
  member,
}) => {
  await api.member({ displayName: "Robin" });
  await api.db.updateTable("users").set({ tag: "4K7Q" }).execute();

  const { body } = await member.patch("/me", { displayName: "robin" });

  expect(body.tag).not.toBe("4K7Q");
});

test("a new name keeps the member's tag", async ({ member }) => {
  const { body } = await member.patch("/me", { displayName: "SAM" });

  expect(body.tag).toBe(member.tag);
});

test.for([
  { displayName: " A " },
  { displayName: "\u200b\u200b" },
  { displayName: "Sa\0m" },
  { taste: { peaty: 6 } },
  { taste: { salty: 1 } },
  {},
])("the change %j is refused", async (changes, { member }) => {
  expect(await member.patch("/me", changes)).toMatchObject({
    status: 400,
    body: { reason: "invalid_input" },
  });
});
