import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addGift } from "../fixtures/gifts";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, type Client } from "../support/client";
import { test as base } from "./moderator";

const barcode = "012345678905";

const test = base
  .extend("twin", ({ api }) =>
    addSpirit(api, { name: "Glen Test 12", barcodes: { [barcode]: 700 } }),
  )
  .extend("survivor", ({ api }) => addSpirit(api));

function merge(
  moderator: Client,
  twin: { id: string },
  survivor: { id: string },
) {
  return moderator.post(`/moderation/spirits/${twin.id}/merge`, {
    survivorId: survivor.id,
  });
}

test("a member who reviewed both keeps their later review", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  await addReview(api.services, {
    spiritId: twin.id,
    userId: member.id,
    rating: 3,
  });
  await addReview(api.services, { spiritId: twin.id, rating: 4 });
  await addReview(api.services, {
    spiritId: survivor.id,
    userId: member.id,
    rating: 5,
  });

  await merge(moderator, twin, survivor);

  expect((await member.get(`/spirits/${survivor.id}`)).body).toMatchObject({
    ratingCount: 2,
    ratingAvg: 4.5,
  });
});

test("an old id opens the last survivor of two merges", async ({
  api,
  moderator,
  twin,
  survivor,
}) => {
  const last = await addSpirit(api);

  await merge(moderator, twin, survivor);
  await merge(moderator, survivor, last);

  expect((await moderator.get(`/spirits/${twin.id}`)).body.id).toBe(last.id);
});

test("a barcode moves with its bottle size", async ({
  moderator,
  twin,
  survivor,
}) => {
  await merge(moderator, twin, survivor);

  expect(
    (await moderator.post("/scan/barcode", { barcode })).body.candidates,
  ).toMatchObject([{ spirit: { id: survivor.id }, bottleMl: 700 }]);
});

test.for(["cellarItems", "gifts", "scanEvents", "sightings"])(
  "rows of %s follow the merge",
  async (table, { api, member, moderator, twin, survivor }) => {
    await addCellarItem(api, { userId: member.id, spiritId: twin.id });
    await addGift(api.services, {
      fromUserId: member.id,
      toUserId: moderator.id,
      spiritId: twin.id,
    });
    await member.post("/scan/barcode", { barcode, lat: 55.95, lng: -3.19 });

    await merge(moderator, twin, survivor);

    const { rows } =
      await sql`SELECT "spiritId" FROM ${sql.table(table)}`.execute(api.db);
    expect(rows).toEqual([{ spiritId: survivor.id }]);
  },
);

test("a wish for each becomes one wish", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  await addCellarItem(api, {
    userId: member.id,
    spiritId: twin.id,
    list: "wishlist",
  });
  await addCellarItem(api, {
    userId: member.id,
    spiritId: survivor.id,
    list: "wishlist",
  });

  await merge(moderator, twin, survivor);

  expect((await member.get("/cellar")).body.items).toMatchObject([
    { spiritId: survivor.id },
  ]);
});

test("bottles that are added during the merge all land on the survivor", async ({
  member,
  moderator,
  twin,
  survivor,
}) => {
  const add = () =>
    member.post("/cellar", {
      id: randomUUID(),
      spiritId: twin.id,
      list: "collection",
      bottleMl: 700,
    });

  await Promise.all([merge(moderator, twin, survivor), atOnce(16, add)]);

  const { items } = (await member.get("/cellar")).body;
  expect(items.map(({ spiritId }) => spiritId)).toEqual(
    Array(16).fill(survivor.id),
  );
});

test("merging each into the other at once leaves one of them", async ({
  moderator,
  twin,
  survivor,
}) => {
  await Promise.all([
    merge(moderator, twin, survivor),
    merge(moderator, survivor, twin),
  ]);

  expect((await moderator.get("/spirits")).body.items).toHaveLength(1);
});

test("a spirit cannot be merged into itself", async ({ moderator, twin }) => {
  expect((await merge(moderator, twin, twin)).body.reason).toBe("same_spirit");
});
