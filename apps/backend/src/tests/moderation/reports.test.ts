import { SILENT_PUSH } from "@copita/validators/push";
import { describe, expect } from "vitest";
import { addGift } from "../fixtures/gifts";
import { listSightings } from "../fixtures/nearby";
import { addReview, addReviewReports } from "../fixtures/reviews";
import { addSuggestion } from "../fixtures/suggestions";
import type { Client } from "../support/client";
import type { TestApi } from "../support/test-api";
import { test } from "./moderator";

async function addHiddenReview(api: TestApi, userId?: string) {
  const review = await addReview(api.services, { userId });
  await addReviewReports(api.services, 3, review.id);
  return review;
}

function rule(moderator: Client, target: string, ruling: string) {
  return moderator.post(`/moderation/${target}/ruling`, { ruling });
}

async function queueOf(moderator: Client) {
  return (await moderator.get("/moderation/reports")).body.items;
}

describe("the reports queue", () => {
  test("shows a review once, with every reason given", async ({
    api,
    moderator,
  }) => {
    const review = await addHiddenReview(api);

    expect(await queueOf(moderator)).toMatchObject([
      {
        review: { id: review.id },
        member: { id: review.userId },
        reasons: ["spam", "spam", "spam"],
      },
    ]);
  });

  test("puts the oldest report first", async ({ api, member, moderator }) => {
    const review = await addHiddenReview(api);
    api.setTime("2020-01-01");
    await member.post(`/members/${review.userId}/reports`, {
      reason: "harassment",
    });

    expect(await queueOf(moderator)).toMatchObject([
      { id: review.userId, review: null },
      { id: review.id },
    ]);
  });

  test.for(["restore", "remove", "suspend"])(
    "is cleared of a review by the ruling %s",
    async (ruling, { api, moderator }) => {
      const review = await addHiddenReview(api);

      await rule(moderator, `reviews/${review.id}`, ruling);

      expect(await queueOf(moderator)).toEqual([]);
    },
  );

  test("is cleared of a member whose reports are dismissed", async ({
    api,
    member,
    moderator,
  }) => {
    await (
      await api.member()
    ).post(`/members/${member.id}/reports`, { reason: "spam" });

    await rule(moderator, `members/${member.id}`, "restore");

    expect(await queueOf(moderator)).toEqual([]);
  });
});

describe("a ruling on a review", () => {
  test.for([
    ["restore", 1],
    ["remove", 0],
  ])("to %s leaves %i counted", async ([ruling, count], { api, moderator }) => {
    const review = await addHiddenReview(api);

    await rule(moderator, `reviews/${review.id}`, ruling);

    expect(
      (await moderator.get(`/spirits/${review.spiritId}`)).body.ratingCount,
    ).toBe(count);
  });

  test("to remove takes it out of Nearby", async ({ api, moderator }) => {
    const review = await addReview(api.services, { lat: 55.95, lng: -3.19 });

    await rule(moderator, `reviews/${review.id}`, "remove");

    expect(await listSightings(api.services)).toEqual([]);
  });

  test("records who made it", async ({ api, moderator }) => {
    const review = await addHiddenReview(api);

    await rule(moderator, `reviews/${review.id}`, "remove");

    expect(
      await api.db.selectFrom("decisions").selectAll().execute(),
    ).toMatchObject([
      {
        moderatorId: moderator.id,
        action: "review_remove",
        subject: review.id,
      },
    ]);
  });
});

describe("a suspension", () => {
  test("signs a review's author out", async ({ api, member, moderator }) => {
    const review = await addHiddenReview(api, member.id);

    await rule(moderator, `reviews/${review.id}`, "suspend");

    expect((await member.get("/me")).status).toBe(401);
  });

  test("cancels the member's pending gifts", async ({
    api,
    member,
    moderator,
  }) => {
    await addGift(api.services, {
      fromUserId: member.id,
      toUserId: moderator.id,
    });

    await rule(moderator, `members/${member.id}`, "suspend");

    expect(await api.db.selectFrom("gifts").select("state").execute()).toEqual([
      { state: "cancelled" },
    ]);
  });

  test("has the phone of a waiting recipient look again", async ({
    api,
    member,
    moderator,
  }) => {
    await addGift(api.services, {
      fromUserId: member.id,
      toUserId: moderator.id,
    });

    await rule(moderator, `members/${member.id}`, "suspend");

    expect(api.push.sent).toContainEqual({
      userId: moderator.id,
      message: SILENT_PUSH,
    });
  });

  test("takes the member's suggestions out of the queue", async ({
    api,
    member,
    moderator,
  }) => {
    await addSuggestion(api.services, { userId: member.id });

    await rule(moderator, `members/${member.id}`, "suspend");

    expect((await moderator.get("/moderation/suggestions")).body.items).toEqual(
      [],
    );
  });

  test("keeps later reports out of the queue, where dismissing one would lift it", async ({
    api,
    member,
    moderator,
  }) => {
    const suspended = await api.member({ suspendedAt: new Date() });

    await member.post(`/members/${suspended.id}/reports`, { reason: "spam" });

    expect(await queueOf(moderator)).toEqual([]);
  });

  test("takes the member's activity out of Nearby", async ({
    api,
    moderator,
  }) => {
    const review = await addReview(api.services, { lat: 55.95, lng: -3.19 });

    await rule(moderator, `members/${review.userId}`, "suspend");

    expect(await listSightings(api.services)).toEqual([]);
  });

  test("is listed, so that it can be lifted", async ({ member, moderator }) => {
    await rule(moderator, `members/${member.id}`, "suspend");

    expect(
      (await moderator.get("/moderation/suspended")).body.items,
    ).toMatchObject([{ id: member.id }]);
  });

  test("is lifted by restoring the member", async ({ api, moderator }) => {
    const member = await api.member({ suspendedAt: new Date() });

    await rule(moderator, `members/${member.id}`, "restore");

    expect((await member.get("/me")).status).toBe(200);
  });

  test("leaves a moderator signed in", async ({ moderator }) => {
    const reply = await rule(moderator, `members/${moderator.id}`, "suspend");

    expect(reply.body.reason).toBe("is_moderator");
    expect((await moderator.get("/me")).status).toBe(200);
  });
});
