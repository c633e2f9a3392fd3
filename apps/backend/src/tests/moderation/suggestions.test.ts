import { describe, expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addSpirit } from "../fixtures/spirits";
import { addSuggestion } from "../fixtures/suggestions";
import { atOnce, type Client } from "../support/client";
import { uploadPhoto } from "../support/photos";
import { test } from "./moderator";

const barcode = "012345678905";
const APPROVE = { ruling: "approve" };

function rule(moderator: Client, { id }: { id: string }, ruling: object) {
  return moderator.post(`/moderation/suggestions/${id}/ruling`, ruling);
}

async function scannedBy(member: Client) {
  return (await member.post("/scan/barcode", { barcode })).body.candidates.map(
    ({ spirit }) => spirit.id,
  );
}

describe("the suggestions queue", () => {
  test("shows likely twins", async ({ api, member, moderator }) => {
    const twin = await addSpirit(api, { name: "Ben Example Peated Edition" });
    await addSuggestion(api.services, { userId: member.id });

    expect(
      (await moderator.get("/moderation/suggestions")).body.items,
    ).toMatchObject([{ author: { id: member.id }, twins: [twin] }]);
  });

  test("lets a moderator see the photo", async ({ api, member, moderator }) => {
    const photoUrl = await uploadPhoto(member);
    await addSuggestion(api.services, { userId: member.id, photoUrl });

    expect((await moderator.get(photoUrl)).status).toBe(200);
  });
});

describe("an approved spirit", () => {
  test("is found by search, under the name that the moderator gave it", async ({
    api,
    member,
    moderator,
  }) => {
    const suggestion = await addSuggestion(api.services, {
      userId: member.id,
      name: "ben exmaple",
    });

    await rule(moderator, suggestion, {
      ...APPROVE,
      facts: { ...suggestion.spirit, name: "Ben Example" },
    });

    expect(
      (await moderator.get("/spirits?q=example")).body.items,
    ).toMatchObject([{ name: "Ben Example" }]);
  });

  test("is found by its barcode", async ({ api, member, moderator }) => {
    const suggestion = await addSuggestion(api.services, {
      userId: member.id,
      barcode,
    });

    await rule(moderator, suggestion, APPROVE);

    expect(await scannedBy(moderator)).toEqual([suggestion.spirit.id]);
  });

  test("reaches the matcher of another instance at once", async ({
    api,
    startApi,
    member,
    moderator,
  }) => {
    const { matcher } = (await startApi()).services;
    const suggestion = await addSuggestion(api.services, { userId: member.id });
    await matcher.matchNames([suggestion.spirit.name]);

    await rule(moderator, suggestion, APPROVE);

    expect(await matcher.matchNames([suggestion.spirit.name])).toMatchObject([
      [{ spiritId: suggestion.spirit.id }],
    ]);
  });

  test("earns 30 LXR once when two moderators approve it together", async ({
    api,
    member,
  }) => {
    const suggestion = await addSuggestion(api.services, { userId: member.id });
    const moderators = await atOnce(2, () => api.member({ role: "moderator" }));

    const replies = await atOnce(2, (index) =>
      rule(moderators[index], suggestion, APPROVE),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect((await member.get("/me")).body.lxr).toBe(30);
  });
});

test("an approved barcode works for everyone", async ({
  api,
  member,
  moderator,
}) => {
  const spirit = await addSpirit(api);
  const { body: suggestion } = await member.post("/suggestions/barcodes", {
    barcode,
    spiritId: spirit.id,
  });

  await rule(moderator, suggestion, APPROVE);

  expect(await scannedBy(moderator)).toEqual([spirit.id]);
});

describe("a spirit marked as a twin", () => {
  test("becomes the catalog's bottle in its author's cellar", async ({
    api,
    member,
    moderator,
  }) => {
    const listed = await addSpirit(api);
    const suggestion = await addSuggestion(api.services, { userId: member.id });
    await addCellarItem(api, {
      userId: member.id,
      spiritId: suggestion.spirit.id,
    });

    await rule(moderator, suggestion, { ruling: "twin", spiritId: listed.id });

    expect((await member.get("/cellar")).body.items).toMatchObject([
      { spiritId: listed.id },
    ]);
  });

  test("passes its barcode on", async ({ api, member, moderator }) => {
    const listed = await addSpirit(api);
    const suggestion = await addSuggestion(api.services, {
      userId: member.id,
      barcode,
    });

    await rule(moderator, suggestion, { ruling: "twin", spiritId: listed.id });

    expect(await scannedBy(moderator)).toEqual([listed.id]);
  });
});

describe("a rejected spirit", () => {
  const REJECT = { ruling: "reject", reason: "This is a wine." };

  test("shows its author the reason", async ({ api, member, moderator }) => {
    await rule(
      moderator,
      await addSuggestion(api.services, { userId: member.id }),
      REJECT,
    );

    expect((await member.get("/suggestions")).body.items).toMatchObject([
      { state: "rejected", rejectionReason: REJECT.reason },
    ]);
  });

  test("stays in its author's cellar", async ({ api, member, moderator }) => {
    const suggestion = await addSuggestion(api.services, { userId: member.id });
    await addCellarItem(api, {
      userId: member.id,
      spiritId: suggestion.spirit.id,
    });

    await rule(moderator, suggestion, REJECT);

    expect((await member.get("/cellar")).body.items).toMatchObject([
      { spiritId: suggestion.spirit.id },
    ]);
  });
});
