import { describe, expect } from "vitest";
import { moveReviews } from "@/controllers/review-merging";
import { decideOnReview } from "@/controllers/review-reports.controller";
import { addReview, addReviewReports } from "./fixtures/reviews";
import { addSpirit } from "./fixtures/spirits";
import { atOnce, type Client } from "./support/client";
import { test as base } from "./support/test";
import type { TestApi } from "./support/test-api";

const test = base.extend("review", ({ api, member }) =>
  addReview(api.services, { userId: member.id }),
);

function report(member: Client, reviewId: string) {
  return member.post(`/reviews/${reviewId}/report`, { reason: "spam" });
}

function decide(
  { db }: TestApi,
  reviewId: string,
  decision: "restore" | "remove",
) {
  return db
    .transaction()
    .execute((trx) => decideOnReview(trx, reviewId, decision, new Date()));
}

async function pageOf(member: Client, spiritId: string) {
  return (await member.get(`/spirits/${spiritId}`)).body;
}

async function rewrite(member: Client, spiritId: string) {
  await member.delete(`/spirits/${spiritId}/review`);
  return (await member.post("/reviews", { spiritId, rating: 5 })).body;
}

describe("reports", () => {
  test("by two members leave a review visible", async ({
    api,
    member,
    review,
  }) => {
    await addReviewReports(api.services, 2, review.id);

    expect((await pageOf(member, review.spiritId)).ratingCount).toBe(1);
  });

  test("by three members hide it", async ({ api, member, review }) => {
    await atOnce(3, async () => report(await api.member(), review.id));

    expect(await pageOf(member, review.spiritId)).toMatchObject({
      ratingCount: 0,
      reviews: { items: [] },
    });
  });

  test("by one member count once", async ({ api, member, review }) => {
    const reporter = await api.member();

    await atOnce(3, () => report(reporter, review.id));

    expect((await member.get("/me/reviews")).body.items).toMatchObject([
      { reportCount: 1, state: "visible" },
    ]);
  });

  test("of one's own review are refused", async ({ member, review }) => {
    expect((await report(member, review.id)).status).toBe(403);
  });

  test("that a moderator turned down cannot simply be made again", async ({
    api,
    member,
    review,
  }) => {
    const reporters = await atOnce(3, () => api.member());
    for (const reporter of reporters) await report(reporter, review.id);
    await decide(api, review.id, "restore");

    for (const reporter of reporters) await report(reporter, review.id);

    expect((await pageOf(member, review.spiritId)).ratingCount).toBe(1);
  });
});

describe("a hidden review", () => {
  test("stays hidden when it is deleted and written again", async ({
    api,
    member,
    review,
  }) => {
    await addReviewReports(api.services, 3, review.id);

    expect((await rewrite(member, review.spiritId)).state).toBe("hidden");
  });

  test("counts again once it is restored", async ({ api, member, review }) => {
    await addReviewReports(api.services, 3, review.id);

    await decide(api, review.id, "restore");

    expect((await pageOf(member, review.spiritId)).ratingAvg).toBe(4);
  });

  test("that its author deleted is not brought back by restoring", async ({
    api,
    member,
    review,
  }) => {
    await addReviewReports(api.services, 3, review.id);
    await member.delete(`/spirits/${review.spiritId}/review`);

    await decide(api, review.id, "restore");

    expect((await pageOf(member, review.spiritId)).ratingCount).toBe(0);
  });
});

test("a removed review earns nothing, even when it is written again", async ({
  api,
  member,
  review,
}) => {
  await decide(api, review.id, "remove");

  await rewrite(member, review.spiritId);

  expect((await member.get("/me")).body.lxr).toBe(0);
});

test("a merge keeps the later of a member's two reviews", async ({
  api,
  member,
  review,
}) => {
  api.setTime(new Date(Date.now() + 1000));
  const later = await addReview(api.services, { userId: member.id });

  await api.db
    .transaction()
    .execute((trx) =>
      moveReviews(trx, later.spiritId, review.spiritId, new Date()),
    );

  expect((await member.get("/me/reviews")).body.items).toMatchObject([
    { id: later.id, spiritId: review.spiritId },
  ]);
  expect((await member.get("/me")).body.lxr).toBe(20);
});

test("averages and points stay true while reviews are created, edited, hidden and deleted at once", async ({
  api,
}) => {
  const { id: spiritId } = await addSpirit(api);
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
      reviews.slice(2, 4).map(({ id }) => report(member, id)),
    ),
  ]);

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  const { items } = (await members[0].get(`/spirits/${spiritId}/reviews`)).body;
  const meanOf = (valueOf) =>
    items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;
  expect(await pageOf(members[0], spiritId)).toMatchObject({
    ratingCount: items.length,
    ratingAvg: expect.closeTo(meanOf(({ rating }) => rating)),
    communityAroma: {
      peaty: expect.closeTo(meanOf(({ aroma }) => aroma.peaty)),
    },
  });
  for (const member of members) {
    const events = (await member.get("/me/lxr")).body.items;
    expect((await member.get("/me")).body.lxr).toBe(
      events.reduce((sum, { points }) => sum + points, 0),
    );
  }
});
