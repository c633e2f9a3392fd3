import { expect } from "vitest";
import { COCKTAILS, seedCocktails } from "@/seeds/cocktails";
import { atOnce } from "../support/client";
import { test } from "../support/test";

function stock(member, ingredient: string, isStocked = true) {
  return member.patch("/pantry", { ingredient, isStocked });
}

async function pantryOf(member) {
  return (await member.get("/pantry")).body.items;
}

test("a recipe comes with its glass, measures and steps", async ({
  member,
}) => {
  const { body } = await member.get("/cocktails");

  expect(body.items.find(({ name }) => name === "Gimlet")).toEqual({
    id: "gimlet",
    name: "Gimlet",
    glass: "coupe",
    tint: "lime",
    garnish: "a lime wheel",
    ingredients: [
      { name: "gin", amountMl: 60, spiritType: "gin", isOptional: false },
      { name: "lime juice", amountMl: 15, isOptional: false },
      { name: "sugar syrup", amountMl: 15, isOptional: false },
    ],
    steps: "Shake everything with ice.\nStrain into a chilled coupe.",
  });
});

test("seeding again brings an older release's recipes up to date", async ({
  api: { db },
  member,
}) => {
  await db.updateTable("cocktails").set({ steps: "Old." }).execute();
  await db
    .updateTable("cocktails")
    .set({ id: "withdrawn" })
    .where("id", "=", "kir")
    .execute();

  await seedCocktails(db);

  expect(new Set((await member.get("/cocktails")).body.items)).toEqual(
    new Set(COCKTAILS),
  );
});

test("an ingredient that is sent many times is stocked once", async ({
  member,
}) => {
  await atOnce(8, () => stock(member, "crème de cassis"));

  expect(await pantryOf(member)).toEqual(["crème de cassis"]);
});

test("taking one ingredient out leaves the others", async ({ member }) => {
  await stock(member, "mint");
  await stock(member, "honey");

  await stock(member, "mint", false);

  expect(await pantryOf(member)).toEqual(["honey"]);
});

test("each member has a pantry of their own", async ({ api, member }) => {
  const other = await api.member();
  await stock(member, "mint");

  await stock(other, "honey");
  await stock(other, "mint", false);

  expect(await pantryOf(member)).toEqual(["mint"]);
});

test("an unknown ingredient is refused", async ({ member }) => {
  expect(await stock(member, "moon dust 🌙")).toMatchObject({
    status: 404,
    body: { message: "We can't find that ingredient." },
  });
});
