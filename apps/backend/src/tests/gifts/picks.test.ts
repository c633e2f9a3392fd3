import { compatibilityScore } from "@copita/common/compatibility";
import { AROMA_FAMILIES } from "@copita/validators/aroma";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { addCellarItem } from "../fixtures/cellar";
import { addSpirit } from "../fixtures/spirits";
import { atOnce } from "../support/client";
import { test as base } from "./two-members";

const SMOKE = { peaty: 5, smoky: 5 };
const SCORED = { ratingCount: 3, communityAroma: SMOKE };

const test = base.extend({
  recipient: async ({ api }, provide) =>
    provide(await api.member({ taste: SMOKE, shareTaste: true })),
  /** What the giver is told about the recipient at `path`. */
  ask: ({ giver, recipient }, provide) =>
    provide(
      async (path: string) =>
        (await giver.get(`/gifts/recipients/${recipient.id}${path}`)).body,
    ),
});

describe("Ideas", () => {
  test("equal the top 20 found by scoring every spirit", async ({
    api,
    recipient,
    ask,
  }) => {
    const aromas = fc.dictionary(
      fc.constantFrom(...AROMA_FAMILIES),
      fc.nat(15).map((sum) => sum / 3),
    );
    const ratings = fc.sample(
      fc.record({ communityAroma: aromas, ratingCount: fc.nat(9) }),
      { seed: 1, numRuns: 100 },
    );
    const bestKnownFirst = await atOnce(100, (index) =>
      addSpirit(api, { ...ratings[index], popularity: 100 - index }),
    );
    const taste = { citrus: 1, fruity: 4, woody: 3, smoky: 5, nutty: 2 };
    await recipient.patch("/me", { taste });

    const top = bestKnownFirst
      .map((spirit) => ({
        ...spirit,
        score: compatibilityScore(taste, spirit),
      }))
      .filter(({ score }) => score !== null)
      .sort((left, right) => right.score - left.score)
      .slice(0, 20);

    expect(await ask("/ideas")).toEqual({ matches: top, popular: [] });
  });

  test("leave out what the recipient owns, but not what they wish for", async ({
    api,
    recipient,
    ask,
  }) => {
    const [owned, wished] = await atOnce(2, () => addSpirit(api, SCORED));
    await addCellarItem(api, { userId: recipient.id, spiritId: owned.id });
    await addCellarItem(api, {
      userId: recipient.id,
      spiritId: wished.id,
      list: "wishlist",
    });

    expect((await ask("/ideas")).matches).toEqual([{ ...wished, score: 100 }]);
  });

  test("are followed by popular bottles of a suitable style while few have a score", async ({
    api,
    ask,
  }) => {
    await addSpirit(api, { ...SCORED, type: "mezcal" });
    await addSpirit(api, { type: "vodka", popularity: 100 });
    const mezcal = await addSpirit(api, { type: "mezcal", popularity: 40 });
    const islay = await addSpirit(api, {
      region: "Islay, Scotland",
      popularity: 90,
    });

    expect((await ask("/ideas")).popular).toEqual([islay, mezcal]);
  });
});

describe("with sharing on", () => {
  test("the catalog is searched with the recipient's scores", async ({
    api,
    ask,
  }) => {
    const spirit = await addSpirit(api, { ...SCORED, name: "Kiln Smoke" });
    await addSpirit(api);

    expect((await ask("/spirits?q=kiln")).items).toEqual([
      { ...spirit, score: 100 },
    ]);
  });

  test("the giver's cellar gets the recipient's scores", async ({
    api,
    giver,
    ask,
  }) => {
    const spirit = await addSpirit(api, SCORED);
    await addCellarItem(api, { userId: giver.id, spiritId: spirit.id });

    expect(await ask("/cellar-scores")).toEqual({ [spirit.id]: 100 });
  });

  test("the giver is still not sent the weights", async ({
    recipient,
    ask,
  }) => {
    const { id, displayName, tag } = recipient;

    expect(await ask("")).toEqual({ id, displayName, tag, sharesTaste: true });
  });
});

test("with sharing off, the server sends no score and no idea", async ({
  api,
  giver,
  recipient,
  ask,
}) => {
  const spirit = await addSpirit(api, { ...SCORED, name: "Kiln Smoke" });
  await addSpirit(api, { type: "mezcal" });
  await addCellarItem(api, { userId: giver.id, spiritId: spirit.id });

  await recipient.patch("/me", { shareTaste: false });

  expect((await ask("")).sharesTaste).toBe(false);
  expect(await ask("/ideas")).toEqual({ matches: [], popular: [] });
  expect(await ask("/cellar-scores")).toEqual({});
  expect((await ask("/spirits?q=kiln")).items).toEqual([spirit]);
  expect(await ask(`/spirits/${spirit.id}`)).toEqual(spirit);
});

test("another member's pending spirit cannot be picked", async ({
  api,
  recipient,
  ask,
}) => {
  const spirit = await addSpirit(api, {
    status: "pending",
    ownerId: recipient.id,
  });

  expect((await ask(`/spirits/${spirit.id}`)).reason).toBe("not_found");
});
