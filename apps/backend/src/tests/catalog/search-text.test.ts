import fc from "fast-check";
import { describe, expect } from "vitest";
import { searchColumns } from "@/search/search-columns";
import { STARTER_BOTTLES } from "@/seeds/starter-catalog/bottles";
import { listSpirits, namesListed } from "../fixtures/search";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";

describe("a search", () => {
  test.for([
    ["case", "GLEN test", "Glen Test"],
    ["a missing accent", "anejo", "Test Añejo"],
    ["a plain o for ø", "host", "Høst"],
    ["an added accent", "tést", "Glen Test"],
    ["a curly apostrophe", "miller’s", "Miller's Test"],
    ["a straight apostrophe", "miller's", "Miller’s Test"],
    ["a missing apostrophe", "millers", "Miller's Test"],
    ["a per cent sign", "100%", "Test 100% Agave"],
    ["an ampersand", "a&b", "A & B Reserve"],
    ["'and' for an ampersand", "smith and test", "Smith & Test"],
    ["missing full stops", "test vsop", "Test V.S.O.P."],
    ["word order", "16 test glen", "Glen Test 16 Year Old"],
    ["an added article", "the glen test", "Glen Test"],
    ["a half-typed article", "tester th", "Tester The Original"],
    ["missing spaces", "oldmillersmark", "Old Miller's Mark"],
    ["a missing space late in the name", "doublecask", "Test Double Cask"],
    ["a missing space before a number", "test16", "Test 16 Year Old"],
    ["an extra space", "12 glen tester", "The Glentester 12 Year Old"],
    ["a shortened age", "test 16yo", "Test 16 Year Old"],
    ["a half-typed age", "test 16 year o", "Test 16 Year Old"],
    ["a bottle size", "test 16 700ml", "Test 16 Year Old"],
    ["a half-typed word", "glen te", "Glen Test"],
    ["the other whisky", "test whisky", "Test Irish Whiskey"],
    ["a dropped letter", "glentster", "Glentester"],
    ["an added letter", "glenttester", "Glentester"],
    ["a wrong first letter", "flentester", "Glentester"],
    ["swapped letters", "glen tset", "Glen Test"],
    ["a typo in a half-typed word", "glnete", "Glentester"],
    ["a typo and a missing space", "milersmark", "Miller's Mark"],
    ["a typo that is another word", "bystander test", "Bistander Test"],
    ["spelling by ear", "tefroig", "Tephroaig"],
  ])("forgives %s", async ([, q, name], { api, member }) => {
    await addSpirit(api, { name, type: "other" });
    await addSpirit(api, { name: "Bystander", popularity: 100 });

    expect(await namesListed(member, { q })).toEqual([name]);
  });

  test.for([
    "islay",
    "single malt",
    "test scotch",
    "test whiskey",
    "acme",
    "acme test",
    "test isl",
  ])(
    "for %s finds a spirit by more than its name",
    async (q, { api, member }) => {
      await addSpirit(api, {
        name: "Glen Test",
        style: "single malt",
        region: "Islay, Scotland",
        producer: "Acme",
      });
      await addSpirit(api, { name: "Test Vodka", type: "vodka" });

      expect(await namesListed(member, { q })).toEqual(["Glen Test"]);
    },
  );

  test("never corrects a number", async ({ api, member }) => {
    await addSpirit(api, { name: "Glen Test 2019" });

    expect(await namesListed(member, { q: "glen test 2018" })).toEqual([]);
  });

  test("does not correct a word that only a filter rules out", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Tester", type: "whisky" });
    await addSpirit(api, { name: "Jester", type: "rum" });

    expect(await namesListed(member, { q: "tester", type: "rum" })).toEqual([]);
  });

  test.for(["\\", "%", "\0", "🥃", "x:* | !y", "ﷺ".repeat(200)])(
    "for %j finds nothing",
    async (q, { api, member }) => {
      await addSpirit(api);

      expect(await namesListed(member, { q })).toEqual([]);
    },
  );

  test("that is too long is refused", async ({ member }) => {
    const reply = await listSpirits(member, { q: "a".repeat(201) });

    expect(reply.body.message).toContain("at most 200 characters");
  });

  test("for any spirit's own name finds it", async ({ api, member }) => {
    const endings = fc.string({ unit: "grapheme", maxLength: 20 });

    await fc.assert(
      fc.asyncProperty(endings, async (ending) => {
        const { name } = await addSpirit(api, { name: `Test${ending}` });

        expect(await namesListed(member, { q: name, limit: 100 })).toContain(
          name,
        );
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe("results", () => {
  test("start with an exact name, however little known", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Tester Gold", popularity: 90 });
    await addSpirit(api, { name: "Tester", popularity: 0 });

    expect(await namesListed(member, { q: "tester" })).toEqual([
      "Tester",
      "Tester Gold",
    ]);
  });

  test("for a few letters start with an exact name too", async ({
    api,
    member,
  }) => {
    for (const name of ["Tester Gold", "Tester Rye"])
      await addSpirit(api, { name, popularity: 90 });
    await addSpirit(api, { name: "Tes", popularity: 0 });

    expect(await namesListed(member, { q: "tes", limit: 1 })).toEqual(["Tes"]);
  });

  test("put a name before a producer", async ({ api, member }) => {
    await addSpirit(api, {
      name: "Firewater",
      producer: "Acme",
      popularity: 90,
    });
    await addSpirit(api, { name: "Acme Rye", popularity: 0 });

    expect(await namesListed(member, { q: "acme" })).toEqual([
      "Acme Rye",
      "Firewater",
    ]);
  });

  test("for a typo start with the better-known reading", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Jester", popularity: 0 });
    await addSpirit(api, { name: "Tester", popularity: 90 });

    expect(await namesListed(member, { q: "rester" })).toEqual([
      "Tester",
      "Jester",
    ]);
  });

  test("go on to the likely meaning when a mistake matches by chance", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Old Gray Tester", popularity: 0 });
    await addSpirit(api, { name: "Grey Tester", popularity: 90 });

    expect(await namesListed(member, { q: "gray tester" })).toEqual([
      "Old Gray Tester",
      "Grey Tester",
    ]);
  });

  test("hold no corrections once a well-known bottle matches", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Grey Tester Gold", popularity: 90 });
    await addSpirit(api, { name: "Gray Tester", popularity: 0 });

    expect(await namesListed(member, { q: "grey tester" })).toEqual([
      "Grey Tester Gold",
    ]);
  });

  test("allow for a word that sounds right but belongs to another bottle", async ({
    api,
    member,
  }) => {
    await addSpirit(api, { name: "Johnnie Tester" });
    await addSpirit(api, { name: "Johnny Bystander" });

    expect(await namesListed(member, { q: "johnny tester" })).toEqual([
      "Johnnie Tester",
    ]);
  });

  test("start with each of the 30 best-known bottles when it is named", async ({
    api,
    member,
  }) => {
    const rows = STARTER_BOTTLES.map(({ barcodes, alsoListedAs, ...row }) => ({
      ...row,
      ...searchColumns(row),
    }));
    await api.db.insertInto("spirits").values(rows).execute();

    const bestKnown = await namesListed(member, { limit: 30 });
    const firsts = await Promise.all(
      bestKnown.map((q) => namesListed(member, { q, limit: 1 })),
    );

    expect(firsts.flat()).toEqual(bestKnown);
  });
});

describe("as the catalog changes, a mistyped search", () => {
  test("finds a spirit once it is approved", async ({ api, member }) => {
    await addSpirit(api, { name: "Newcomer", status: "pending" });

    await api.db.updateTable("spirits").set({ status: "active" }).execute();

    expect(await namesListed(member, { q: "newcmoer" })).toEqual(["Newcomer"]);
  });

  test("finds a spirit by its new name", async ({ api, member }) => {
    const renamed = { ...(await addSpirit(api)), name: "Newcomer" };

    await api.db
      .updateTable("spirits")
      .set({ name: renamed.name, ...searchColumns(renamed) })
      .execute();

    expect(await namesListed(member, { q: "newcmoer" })).toEqual(["Newcomer"]);
  });
});
