import { sql } from "kysely";
import { expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addGift } from "../fixtures/gifts";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { barcode, merge, test } from "./twins";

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

test("the review that is dropped gives its points back", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  await addReview(api.services, { spiritId: twin.id, userId: member.id });
  await addReview(api.services, { spiritId: survivor.id, userId: member.id });

  await merge(moderator, twin, survivor);

  expect((await member.get("/me")).body.lxr).toBe(20);
});

test("a removed review does not take the place of an earlier one that stands", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  const userId = member.id;
  const earlier = await addReview(api.services, {
    userId,
    spiritId: survivor.id,
  });
  const removed = await addReview(api.services, { userId, spiritId: twin.id });
  await moderator.post(`/moderation/reviews/${removed.id}/ruling`, {
    ruling: "remove",
  });

  await merge(moderator, twin, survivor);

  expect((await member.get("/me/reviews")).body.items).toMatchObject([
    { id: earlier.id },
  ]);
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

test("barcodes that a moderator set stay safe from imports", async ({
  api,
  moderator,
  survivor,
}) => {
  const edited = await addSpirit(api, { editedFields: ["name", "barcodes"] });

  await merge(moderator, edited, survivor);

  const { editedFields } = await api.db
    .selectFrom("spirits")
    .select("editedFields")
    .where("id", "=", survivor.id)
    .executeTakeFirstOrThrow();
  expect(editedFields).toEqual(["barcodes"]);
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

test("the note on a wish that is dropped goes to the one that stays", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  const wish = { userId: member.id, list: "wishlist" } as const;
  await addCellarItem(api, { ...wish, spiritId: twin.id, note: "For Dad" });
  await addCellarItem(api, { ...wish, spiritId: survivor.id });

  await merge(moderator, twin, survivor);

  expect((await member.get("/cellar")).body.items).toMatchObject([
    { note: "For Dad" },
  ]);
});

test("a spirit cannot be merged into itself", async ({ moderator, twin }) => {
  expect((await merge(moderator, twin, twin)).body.reason).toBe("same_spirit");
});
