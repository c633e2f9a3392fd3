import { describe, expect } from "vitest";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { queuedBehind } from "../support/lock-queue";
import { uploadPhoto } from "../support/photos";
import { test as base } from "../support/test";

const test = base.extend(
  "spiritId",
  async ({ api }) => (await addSpirit(api)).id,
);

function post(member: Client, spiritId: string, fields = {}) {
  return member.post("/reviews", { spiritId, rating: 4, ...fields });
}

async function pageOf(member: Client, spiritId: string) {
  return (await member.get(`/spirits/${spiritId}`)).body;
}

async function lxrOf(member: Client) {
  return (await member.get("/me")).body.lxr;
}

describe("posting", () => {
  test("answers with the review", async ({ member, spiritId }) => {
    const fields = { rating: 4.5, aroma: { peaty: 5 }, nose: "Tar 🔥 <b>" };

    const { body } = await post(member, spiritId, fields);

    expect(body).toMatchObject({
      ...fields,
      spiritId,
      userId: member.id,
      palate: "",
      state: "visible",
      reportCount: 0,
    });
  });

  test("again edits the first review", async ({ member, spiritId }) => {
    const first = await post(member, spiritId, { rating: 2 });

    await post(member, spiritId, { rating: 5 });

    expect(await pageOf(member, spiritId)).toMatchObject({
      ratingCount: 1,
      ratingAvg: 5,
      reviews: { items: [{ id: first.body.id, rating: 5 }] },
    });
  });

  test("16 times at once counts once", async ({ member, spiritId }) => {
    await atOnce(16, () => post(member, spiritId));

    expect((await pageOf(member, spiritId)).ratingCount).toBe(1);
    expect(await lxrOf(member)).toBe(20);
  });

  test.for([
    { rating: 0.5 },
    { rating: 4.25 },
    { rating: 5.5 },
    { aroma: { peaty: 6 } },
    { aroma: { salty: 1 } },
    { nose: "a".repeat(1001) },
    { finish: "\0" },
  ])(
    "refuses what breaks a rule (%#)",
    async (fields, { member, spiritId }) => {
      expect((await post(member, spiritId, fields)).status).toBe(400);
    },
  );

  test("refuses another member's photo", async ({ api, member, spiritId }) => {
    const photoUrl = await uploadPhoto(await api.member());

    expect((await post(member, spiritId, { photoUrl })).status).toBe(404);
  });

  test("lets others see the photo", async ({ api, member, spiritId }) => {
    const photoUrl = await uploadPhoto(member);

    await post(member, spiritId, { photoUrl });

    expect((await (await api.member()).get(photoUrl)).status).toBe(200);
  });

  test("about a merged spirit lands on its survivor", async ({
    api,
    member,
    spiritId,
  }) => {
    const merged = await addSpirit(api, {
      status: "merged",
      mergedIntoId: spiritId,
    });

    expect((await post(member, merged.id)).body.spiritId).toBe(spiritId);
  });

  test("about one's own pending spirit is refused", async ({ api, member }) => {
    const pending = await addSpirit(api, {
      status: "pending",
      ownerId: member.id,
    });

    expect((await post(member, pending.id)).body.reason).toBe("not_in_catalog");
  });

  test("with a position counts towards Nearby", async ({
    api,
    member,
    spiritId,
  }) => {
    await post(member, spiritId, { lat: 55.953, lng: -3.188 });

    expect(
      await api.db.selectFrom("sightings").selectAll().execute(),
    ).toMatchObject([{ spiritId, lat: 5595, lng: -319 }]);
  });
});

describe("a review's points", () => {
  test("grow when an edit adds aromas", async ({ member, spiritId }) => {
    await post(member, spiritId);

    await post(member, spiritId, { aroma: { sweet: 1 } });

    expect(await lxrOf(member)).toBe(30);
  });

  test("shrink when an edit clears the aromas", async ({
    member,
    spiritId,
  }) => {
    await post(member, spiritId, { aroma: { sweet: 1 } });

    await post(member, spiritId, { aroma: { sweet: 0 } });

    expect(await lxrOf(member)).toBe(20);
  });

  test("go once, however often it is deleted", async ({
    api,
    member,
    spiritId,
  }) => {
    await addReview(api.services, { userId: member.id });
    await post(member, spiritId, { aroma: { sweet: 1 } });

    const replies = await atOnce(4, () =>
      member.delete(`/spirits/${spiritId}/review`),
    );

    expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(await lxrOf(member)).toBe(20);
  });
});

describe("deleting", () => {
  test("keeps nothing that the member wrote", async ({
    api,
    member,
    spiritId,
  }) => {
    await post(member, spiritId, {
      nose: "Tar",
      photoUrl: await uploadPhoto(member),
    });

    await member.delete(`/spirits/${spiritId}/review`);

    expect(
      await api.db.selectFrom("reviews").selectAll().execute(),
    ).toMatchObject([{ nose: "", photoUrl: null }]);
  });

  test("leaves another member's review alone", async ({
    api,
    member,
    spiritId,
  }) => {
    await addReview(api.services, { spiritId });

    await member.delete(`/spirits/${spiritId}/review`);

    expect((await pageOf(member, spiritId)).ratingCount).toBe(1);
  });

  test("lets the member review the spirit afresh", async ({
    member,
    spiritId,
  }) => {
    await post(member, spiritId);
    await member.delete(`/spirits/${spiritId}/review`);

    expect((await post(member, spiritId)).body.state).toBe("visible");
  });
});

test.for(["before", "after"])(
  "a review that arrives just %s its author leaves with their reviews does not stay",
  async (order, { api, member, spiritId }) => {
    const calls = [
      () => post(member, spiritId),
      () => member.delete("/me?deleteReviews=true"),
    ];

    await queuedBehind(
      api.db,
      "users",
      order === "before" ? calls : calls.toReversed(),
    );

    expect((await pageOf(await api.member(), spiritId)).ratingCount).toBe(0);
  },
);

test("a member's own list holds their reviews and no one else's", async ({
  api,
  member,
  spiritId,
}) => {
  await addReview(api.services, { spiritId });
  const { body: review } = await post(member, spiritId);

  expect((await member.get("/me/reviews")).body.items).toEqual([review]);
});
