import { expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import type { Client } from "../support/client";
import { uploadPhoto } from "../support/photos";
import { test as base } from "./moderator";

const test = base.extend("spirit", ({ api }) =>
  addSpirit(api, { barcodes: { "012345678905": 700 } }),
);

function fix(moderator: Client, { id }: { id: string }, changes: object) {
  return moderator.patch(`/moderation/spirits/${id}`, changes);
}

test("a renamed spirit is found by its new name", async ({
  moderator,
  spirit,
}) => {
  await fix(moderator, spirit, { name: "Ben Example" });

  expect((await moderator.get("/spirits?q=example")).body.items).toMatchObject([
    { id: spirit.id },
  ]);
});

test("only the fields that changed are kept from later imports", async ({
  api,
  moderator,
  spirit,
}) => {
  await fix(moderator, spirit, {
    name: spirit.name,
    abvPct: 46,
    barcodes: ["012345678905"],
  });

  expect(
    await api.db.selectFrom("spirits").select("editedFields").execute(),
  ).toEqual([{ editedFields: ["abvPct"] }]);
});

test("a barcode that stays keeps its size when another is added", async ({
  api,
  moderator,
  spirit,
}) => {
  await fix(moderator, spirit, { barcodes: ["012345678905", "042100005264"] });

  expect(
    await api.db
      .selectFrom("barcodes")
      .select("bottleMl")
      .orderBy("barcode")
      .execute(),
  ).toEqual([{ bottleMl: 700 }, { bottleMl: null }]);
});

test("a wrong barcode can be removed", async ({ moderator, spirit }) => {
  await fix(moderator, spirit, { barcodes: [] });

  expect((await moderator.get(`/spirits/${spirit.id}`)).body.barcodes).toEqual(
    [],
  );
});

test("a style of another type is refused", async ({ moderator, spirit }) => {
  expect(
    (await fix(moderator, spirit, { style: "reposado" })).body.message,
  ).toBe('"reposado" is not a style of whisky.');
});

test("an image no longer belongs to the moderator who set it", async ({
  api,
  moderator,
  spirit,
}) => {
  const imageUrl = await uploadPhoto(moderator);

  await fix(moderator, spirit, { imageUrl });

  expect(
    await api.db.selectFrom("photos").select(["url", "userId"]).execute(),
  ).toEqual([{ url: imageUrl, userId: null }]);
});

test("a member's photo cannot become a catalog image", async ({
  member,
  moderator,
  spirit,
}) => {
  expect(
    (await fix(moderator, spirit, { imageUrl: await uploadPhoto(member) }))
      .status,
  ).toBe(404);
});
