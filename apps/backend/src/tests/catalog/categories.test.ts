import { SPIRIT_TYPES } from "@copita/validators/spirit";
import { describe, expect } from "vitest";
import { addSpirit } from "../fixtures/spirits";
import { test } from "../support/test";

async function countOfRum(member) {
  const { body } = await member.get("/categories");
  return body.items.find(({ type }) => type === "rum").count;
}

describe("categories", () => {
  test("list every type, even an empty one", async ({ member }) => {
    expect((await member.get("/categories")).body.items).toEqual(
      SPIRIT_TYPES.map((type) => ({ type, count: 0 })),
    );
  });

  test("count only active spirits", async ({ api, member }) => {
    const { id } = await addSpirit(api, { type: "rum" });
    await addSpirit(api, { type: "rum", status: "pending" });
    await addSpirit(api, { type: "rum", status: "merged", mergedIntoId: id });

    expect(await countOfRum(member)).toBe(1);
  });

  test("count a new spirit at once", async ({ api, member }) => {
    await countOfRum(member);

    await addSpirit(api, { type: "rum" });

    expect(await countOfRum(member)).toBe(1);
  });
});

test("origins are the countries of active spirits, the largest first", async ({
  api,
  member,
}) => {
  for (const country of ["FR", "MX", "MX", null])
    await addSpirit(api, { country });
  await addSpirit(api, { country: "JP", status: "pending" });

  expect((await member.get("/origins")).body.items).toEqual([
    { country: "MX", count: 2 },
    { country: "FR", count: 1 },
  ]);
});
