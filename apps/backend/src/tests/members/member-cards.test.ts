import { expect } from "vitest";
import { addBlock } from "../fixtures/members";
import { addReview, addReviewReports } from "../fixtures/reviews";
import { test } from "../support/test";

test("a member's card shows their name, level and badges, and nothing private", async ({
  api,
  member,
}) => {
  const { id, tag } = await api.member({
    displayName: "Isla",
    taste: { peaty: 5 },
    shareTaste: true,
  });
  await addReview(api.services, { userId: id });

  expect((await member.get(`/members/${id}`)).body).toEqual({
    id,
    tag,
    displayName: "Isla",
    level: 1,
    reviewCount: 1,
    badges: [{ code: "first-review", title: "First Review" }],
  });
});

test("others see only a member's visible reviews", async ({ api, member }) => {
  const { id, userId } = await addReview(api.services);
  const hidden = await addReview(api.services, { userId });
  await addReviewReports(api.services, 3, hidden.id);

  expect(
    (await member.get(`/members/${userId}/reviews`)).body.items,
  ).toMatchObject([{ id }]);
});

test("a block hides the card both ways", async ({ api, member }) => {
  const other = await api.member();

  await addBlock(api.services, { userId: member.id, blockedId: other.id });

  expect((await member.get(`/members/${other.id}`)).status).toBe(404);
  expect((await other.get(`/members/${member.id}`)).status).toBe(404);
});

test("the id of someone who has left leads to neither card nor reviews", async ({
  api,
  member,
}) => {
  const author = await api.member();
  await addReview(api.services, { userId: author.id });

  await author.delete("/me");

  expect((await member.get(`/members/${author.id}`)).status).toBe(404);
  expect(
    (await member.get(`/members/${author.id}/reviews`)).body.items,
  ).toEqual([]);
});
