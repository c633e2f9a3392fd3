import { describe, expect } from "vitest";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { test as base } from "../support/test";
import type { TestApi } from "../support/test-api";

const test = base.extend(
  "spiritId",
  async ({ api }) => (await addSpirit(api)).id,
);

async function pageOf(member: Client, spiritId: string) {
  return (await member.get(`/spirits/${spiritId}`)).body;
}

test("averages count a half star with the whole one below", async ({
  api,
  member,
  spiritId,
}) => {
  for (const rating of [2.5, 4.5, 5])
    await addReview(api.services, { spiritId, rating });

  expect(await pageOf(member, spiritId)).toMatchObject({
    ratingAvg: 4,
    ratingSpread: [0, 1, 0, 1, 1],
  });
});

test("averages leave reviews with no aromas out of the aroma mean", async ({
  api,
  member,
  spiritId,
}) => {
  for (const aroma of [
    { peaty: 5, smoky: 3 },
    { peaty: 4 },
    { peaty: 0 },
    null,
  ])
    await addReview(api.services, { spiritId, aroma });

  expect((await pageOf(member, spiritId)).communityAroma).toMatchObject({
    peaty: 4.5,
    smoky: 1.5,
    sweet: 0,
  });
});

test("averages are empty again after the last review is deleted", async ({
  api,
  member,
  spiritId,
}) => {
  const before = await pageOf(member, spiritId);
  await addReview(api.services, {
    userId: member.id,
    spiritId,
    aroma: { peaty: 5 },
  });

  await member.delete(`/spirits/${spiritId}/review`);

  expect(await pageOf(member, spiritId)).toEqual(before);
});

describe("while reviews are created, edited, hidden and deleted at once", () => {
  async function changeAllAtOnce(api: TestApi, spiritId: string) {
    const members = await atOnce(9, () => api.member());
    const reviews = await atOnce(6, (index) =>
      addReview(api.services, { spiritId, userId: members[index].id }),
    );
    const [leaving, writing, reporting] = [
      members.slice(0, 3),
      members.slice(2),
      members.slice(6),
    ];

    const replies = await Promise.all([
      ...writing.map((member, index) =>
        member.post("/reviews", {
          spiritId,
          rating: 1 + index / 2,
          aroma: { peaty: 1 + (index % 5) },
        }),
      ),
      ...leaving.map((member) => member.delete(`/spirits/${spiritId}/review`)),
      ...reporting.flatMap((member) =>
        reviews
          .slice(2, 4)
          .map(({ id }) =>
            member.post(`/reviews/${id}/report`, { reason: "spam" }),
          ),
      ),
    ]);

    return { members, replies };
  }

  test("every request succeeds or is refused", async ({ api, spiritId }) => {
    const { replies } = await changeAllAtOnce(api, spiritId);

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  });

  test("averages equal a recount", async ({ api, spiritId }) => {
    const { members } = await changeAllAtOnce(api, spiritId);

    const { items } = (await members[0].get(`/spirits/${spiritId}/reviews`))
      .body;
    const meanOf = (valueOf) =>
      items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;
    expect(await pageOf(members[0], spiritId)).toMatchObject({
      ratingCount: items.length,
      ratingAvg: expect.closeTo(meanOf(({ rating }) => rating)),
      communityAroma: {
        peaty: expect.closeTo(meanOf(({ aroma }) => aroma.peaty)),
      },
    });
  });

  test("each member's LXR equals their events", async ({ api, spiritId }) => {
    const { members } = await changeAllAtOnce(api, spiritId);

    for (const member of members) {
      const events = (await member.get("/me/lxr")).body.items;
      expect((await member.get("/me")).body.lxr).toBe(
        events.reduce((sum, { points }) => sum + points, 0),
      );
    }
  });
});
