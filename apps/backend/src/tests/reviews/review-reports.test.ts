import { describe, expect } from "vitest";
import { decideOnReview } from "@/controllers/reviews/review-reports.controller";
import { addReview, addReviewReports } from "../fixtures/reviews";
import { atOnce, type Client } from "../support/client";
import { test as base } from "../support/test";
import type { TestApi } from "../support/test-api";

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
