import { randomUUID } from "node:crypto";
import { spiritPageSchema } from "@copita/validators/spirit-page";
import { describe, expect } from "vitest";
import { addBlock } from "../fixtures/members";
import { addReview, addReviews } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import type { Client } from "../support/client";
import { uploadPhoto } from "../support/photos";
import { test } from "../support/test";

async function pageOf(member: Client, spiritId: string) {
  return (await member.get(`/spirits/${spiritId}`)).body;
}

describe("a spirit's page", () => {
  test("holds its facts, barcodes and notes", async ({ api, member }) => {
    const spirit = await addSpirit(api, {
      officialNotes: "Smoke.",
      barcodes: { "012345678905": 700 },
    });

    expect(await pageOf(member, spirit.id)).toMatchObject({
      ...spirit,
      officialNotes: "Smoke.",
      barcodes: ["00012345678905"],
    });
  });

  test("holds nothing beyond its schema", async ({ api, member }) => {
    await addSpirit(api);
    const { spiritId } = await addReview(api.services);

    const page = await pageOf(member, spiritId);

    expect(page).toEqual(spiritPageSchema.parse(page));
  });

  test("gives reviews exactly as their own list does", async ({
    api,
    member,
  }) => {
    const { spiritId } = await addReview(api.services);

    const { reviews } = await pageOf(member, spiritId);

    expect(reviews).toEqual(
      (await member.get(`/spirits/${spiritId}/reviews`)).body,
    );
  });

  test("is not found for an unknown id", async ({ member }) => {
    expect((await member.get(`/spirits/${randomUUID()}`)).status).toBe(404);
  });

  test("says plainly when the id in a link is broken", async ({ member }) => {
    expect((await member.get("/spirits/nope")).body.message).toBe(
      "That id is not valid.",
    );
  });

  test("is the survivor's after a merge", async ({ api, member }) => {
    const { id, spiritId } = await addReview(api.services);
    const merged = await addSpirit(api, {
      status: "merged",
      mergedIntoId: spiritId,
    });

    expect(await pageOf(member, merged.id)).toMatchObject({
      id: spiritId,
      reviews: { items: [{ id }] },
    });
  });

  test("opens only for its owner and moderators while it is pending", async ({
    api,
    member,
  }) => {
    const { id } = await addSpirit(api, {
      status: "pending",
      ownerId: member.id,
    });
    const viewers = [
      member,
      await api.member({ role: "moderator" }),
      await api.member(),
    ];

    const replies = await Promise.all(
      viewers.map((viewer) => viewer.get(`/spirits/${id}`)),
    );

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 404]);
  });
});

describe("similar bottles", () => {
  test("are active and of the same style", async ({ api, member }) => {
    const spirit = await addSpirit(api, { style: "rye" });
    const sibling = await addSpirit(api, { style: "rye" });
    await addSpirit(api, { style: "rye", status: "pending" });
    await addSpirit(api, { style: "blended" });

    expect((await pageOf(member, spirit.id)).similar).toEqual([sibling]);
  });

  test("come closest in aroma first", async ({ api, member }) => {
    const peaty = await addReview(api.services, { aroma: { peaty: 5 } });
    const unreviewed = await addSpirit(api, { popularity: 100 });
    const sweet = await addReview(api.services, { aroma: { sweet: 5 } });
    const alike = await addReview(api.services, { aroma: { peaty: 4 } });

    const { similar } = await pageOf(member, peaty.spiritId);

    expect(similar.map(({ id }) => id)).toEqual([
      alike.spiritId,
      sweet.spiritId,
      unreviewed.id,
    ]);
  });
});

describe("a spirit's reviews", () => {
  test("go on from the page's cursor, even when all were written at once", async ({
    api,
    member,
  }) => {
    const { id: spiritId } = await addSpirit(api);
    api.setTime(new Date());
    const reviews = await addReviews(api.services, 7, { spiritId });

    const { reviews: first } = await pageOf(member, spiritId);
    const { body: rest } = await member.get(
      `/spirits/${spiritId}/reviews?cursor=${first.nextCursor}`,
    );

    const idsOf = (list) => list.map(({ id }) => id).sort();
    expect(idsOf([...first.items, ...rest.items])).toEqual(idsOf(reviews));
  });

  test.for(["0000-01-01T00:00:00Z", "soon", null])(
    "refuse a cursor dated %s",
    async (date, { api, member }) => {
      const { id } = await addSpirit(api);
      const cursor = Buffer.from(JSON.stringify([date, id])).toString(
        "base64url",
      );

      expect(
        (await member.get(`/spirits/${id}/reviews?cursor=${cursor}`)).status,
      ).toBe(400);
    },
  );

  test("tell nothing of an author who has left", async ({ api, member }) => {
    const author = await api.member();
    const { spiritId } = await addReview(api.services, {
      userId: author.id,
      photoUrl: await uploadPhoto(author),
    });

    await author.delete("/me");

    expect((await pageOf(member, spiritId)).reviews.items).toMatchObject([
      { rating: 4, userId: null, author: null, photoUrl: null },
    ]);
  });

  test("are hidden both ways by a block", async ({ api, member }) => {
    const other = await api.member();
    const { spiritId } = await addReview(api.services, { userId: member.id });
    await addReview(api.services, { userId: other.id, spiritId });

    await addBlock(api.services, { userId: member.id, blockedId: other.id });

    for (const viewer of [member, other])
      expect((await pageOf(viewer, spiritId)).reviews.items).toMatchObject([
        { userId: viewer.id },
      ]);
  });
});
