import { randomUUID } from "node:crypto";
import { SPIRIT_SORTS } from "@copita/validators/catalog";
import { describe, expect } from "vitest";
import { listSpirits, namesListed } from "../fixtures/search";
import { addSpirit } from "../fixtures/spirits";
import { atOnce } from "../support/client";
import { test } from "../support/test";

async function readEveryPage(member, query) {
  const spirits = [];
  let cursor = "";
  while (cursor !== null) {
    const { body } = await listSpirits(member, { ...query, cursor });
    spirits.push(...body.items);
    cursor = body.nextCursor;
  }
  return spirits;
}

describe("the catalog", () => {
  test("lists only active spirits", async ({ api, member }) => {
    const active = await addSpirit(api);
    await addSpirit(api, { status: "pending", ownerId: member.id });
    await addSpirit(api, { status: "merged", mergedIntoId: active.id });

    expect((await member.get("/spirits")).body).toEqual({
      items: [active],
      nextCursor: null,
    });
  });

  test.for([
    [{ type: "rum" }, { type: "rum" }, { type: "gin" }],
    [{ country: "jm" }, { country: "JM" }, { country: null }],
    [{ minAge: 12 }, { ageYears: 12 }, { ageYears: 11 }],
    [{ maxAge: 12 }, { ageYears: 12 }, { ageYears: 13 }],
    [{ maxAge: 30 }, { ageYears: 12 }, { ageYears: null }],
    [{ minRating: 4.5 }, { ratingAvg: 4.5 }, { ratingAvg: 4.4 }],
  ])("is filtered by %j", async ([filter, kept, dropped], { api, member }) => {
    await addSpirit(api, { name: "Kept", ...kept });
    await addSpirit(api, { name: "Dropped", ...dropped });

    expect(await namesListed(member, filter)).toEqual(["Kept"]);
  });

  test("ignores filters that are left empty", async ({ api, member }) => {
    await addSpirit(api, { name: "Kept" });

    expect(
      await namesListed(member, { q: " ", type: "", country: "", maxAge: "" }),
    ).toEqual(["Kept"]);
  });

  test("reads an empty limit and cursor as the first page", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Kept" });

    expect(await namesListed(member, { limit: "", cursor: "" })).toEqual([
      "Kept",
    ]);
  });

  test.for([
    { type: "beer" },
    { minAge: "old" },
    { maxAge: 1e30 },
    { minRating: 6 },
    { limit: 101 },
    { sort: "price" },
  ])("refuses %j", async (query, { member }) => {
    expect((await listSpirits(member, query)).body.reason).toBe(
      "invalid_input",
    );
  });
});

describe("sorting", () => {
  test("puts the best known first unless told otherwise", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Obscure", popularity: 5 });
    await addSpirit(api, { name: "Renowned", popularity: 95 });

    expect(await namesListed(member)).toEqual(["Renowned", "Obscure"]);
  });

  test("by rating puts the unrated last", async ({ api, member }) => {
    await addSpirit(api, { name: "Unrated", popularity: 95 });
    await addSpirit(api, { name: "Fair", ratingAvg: 3, ratingCount: 9 });
    await addSpirit(api, { name: "Great", ratingAvg: 4.5, ratingCount: 2 });

    expect(await namesListed(member, { sort: "rating" })).toEqual([
      "Great",
      "Fair",
      "Unrated",
    ]);
  });

  test("by name ignores accents and a leading The", async ({ api, member }) => {
    for (const name of ["Fir", "Élan", "The Dale"])
      await addSpirit(api, { name });

    expect(await namesListed(member, { sort: "name" })).toEqual([
      "The Dale",
      "Élan",
      "Fir",
    ]);
  });

  test("by match follows the member's taste, with the unscored last", async ({
    api,
  }) => {
    const member = await api.member({ taste: { peaty: 5 } });
    await addSpirit(api, {
      name: "Unscored",
      ratingCount: 2,
      communityAroma: { peaty: 5 },
      popularity: 95,
    });
    await addSpirit(api, {
      name: "Floral",
      ratingCount: 3,
      communityAroma: { floral: 5 },
    });
    await addSpirit(api, {
      name: "Peaty",
      ratingCount: 3,
      communityAroma: { peaty: 4 },
    });

    expect(await namesListed(member, { sort: "match" })).toEqual([
      "Peaty",
      "Floral",
      "Unscored",
    ]);
  });
});

describe("paging", () => {
  const lists = SPIRIT_SORTS.flatMap((sort) =>
    ["", "te", "tester", "tetser"].map((q) => ({ sort, q })),
  );

  test.for(lists)(
    "through %j gives every spirit once, in order",
    async (query, { api }) => {
      const member = await api.member({ taste: { peaty: 5, sweet: 2 } });
      await atOnce(14, (index) =>
        addSpirit(api, {
          name: ["Tester", "Tester Gold", "Old Tester"][index % 3],
          popularity: index % 2,
          ratingAvg: index % 4 === 0 ? null : 1 + (index % 5) / 3,
          ratingCount: index % 6,
          communityAroma: { peaty: index % 3, sweet: 1 },
        }),
      );

      const paged = await readEveryPage(member, { ...query, limit: 3 });

      expect(paged).toHaveLength(14);
      expect(paged).toEqual((await listSpirits(member, query)).body.items);
    },
  );

  test("repeats nothing when a spirit is added above", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "First", popularity: 50 });
    await addSpirit(api, { name: "Second", popularity: 40 });
    const { nextCursor } = (await listSpirits(member, { limit: 1 })).body;

    await addSpirit(api, { name: "Newcomer", popularity: 60 });

    expect(await namesListed(member, { cursor: nextCursor })).toEqual([
      "Second",
    ]);
  });

  test.for([
    { key: "nonsense" },
    { key: [[1, 2, 3], "of another sort", randomUUID()] },
    { key: [[1], "\0", randomUUID()] },
    { key: [[1], "glen", "not an id"] },
  ])("refuses made-up cursor %#", async ({ key }, { member }) => {
    const cursor = Buffer.from(JSON.stringify(key)).toString("base64url");

    expect((await listSpirits(member, { cursor })).body.reason).toBe(
      "invalid_cursor",
    );
  });
});
