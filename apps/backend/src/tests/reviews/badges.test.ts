import { expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

async function badgeOf(member: Client, title: string) {
  const { items } = (await member.get("/me/badges")).body;
  return items.find((badge) => badge.title === title);
}

async function reviewSpiritsFrom(api: TestApi, userId: string, countries) {
  for (const country of countries) {
    const { id: spiritId } = await addSpirit(api, { country });
    await addReview(api.services, { userId, spiritId });
  }
}

test("a badge stays after the review that earned it is deleted", async ({
  api,
  member,
}) => {
  const { spiritId } = await addReview(api.services, { userId: member.id });

  await member.delete(`/spirits/${spiritId}/review`);

  expect(await badgeOf(member, "First Review")).toMatchObject({
    progress: 1,
    earnedAt: expect.any(String),
  });
});

test("a locked badge counts each known country once", async ({
  api,
  member,
}) => {
  await reviewSpiritsFrom(api, member.id, ["GB", "GB", "MX", null]);

  expect(await badgeOf(member, "10 Countries")).toMatchObject({
    progress: 2,
    goal: 10,
    earnedAt: null,
  });
});

test("reviews from ten countries earn 10 Countries", async ({
  api,
  member,
}) => {
  await reviewSpiritsFrom(
    api,
    member.id,
    "GB US MX FR JP IE JM CU SE PL".split(" "),
  );

  expect((await badgeOf(member, "10 Countries")).earnedAt).not.toBeNull();
});

test("the 25th bottle earns Cellar of 25", async ({ api, member }) => {
  const { id: spiritId } = await addSpirit(api);
  await atOnce(24, () =>
    addCellarItem(api.services, { userId: member.id, spiritId }),
  );

  await member.post("/cellar", {
    id: crypto.randomUUID(),
    spiritId,
    list: "collection",
    bottleMl: 700,
  });

  expect((await badgeOf(member, "Cellar of 25")).earnedAt).not.toBeNull();
});

test("another member's records earn nothing", async ({ api, member }) => {
  await addReview(api.services);

  expect(await badgeOf(member, "First Review")).toMatchObject({
    progress: 0,
    earnedAt: null,
  });
  expect((await member.get("/me/lxr")).body.items).toEqual([]);
});

test("a new member is pointed to a first scan and a first review", async ({
  member,
}) => {
  const [first, second] = (await member.get("/me/badges")).body.items;

  expect([first.title, second.title]).toEqual(["First Scan", "First Review"]);
});
