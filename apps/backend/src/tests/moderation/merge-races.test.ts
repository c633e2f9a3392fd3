import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { addReview } from "../fixtures/reviews";
import { addSpirit } from "../fixtures/spirits";
import { atOnce } from "../support/client";
import { queuedBehind } from "../support/lock-queue";
import { barcode, merge, test } from "./twins";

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

test("a member who leaves during a merge still has their review deleted", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  await addReview(api.services, { spiritId: twin.id, userId: member.id });

  await queuedBehind(api.db, "reviews", [
    () => merge(moderator, twin, survivor),
    () => member.delete("/me?deleteReviews=true"),
  ]);

  expect(
    (await moderator.get(`/spirits/${survivor.id}`)).body.ratingCount,
  ).toBe(0);
});

test("a scan that is put right during a merge does not deadlock with it", async ({
  api,
  member,
  moderator,
  twin,
  survivor,
}) => {
  await addReview(api.services, { spiritId: twin.id, userId: member.id });
  await addReview(api.services, { spiritId: survivor.id, userId: member.id });
  const { scanId } = (await member.post("/scan/barcode", { barcode })).body;
  const right = await addSpirit(api);

  const replies = await queuedBehind(api.db, "users", [
    () => merge(moderator, twin, survivor),
    () => member.put(`/scans/${scanId}/spirit`, { spiritId: right.id }),
  ]);

  expect(replies.map(({ status }) => status)).toEqual([204, 204]);
});
