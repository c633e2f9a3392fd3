import { codeSchema } from "@copita/validators/code";
import { addDays } from "date-fns/addDays";
import { expect } from "vitest";
import { TEST_FAIR } from "../fixtures/codes";
import type { Client } from "../support/client";
import { test as base } from "../support/test";
import type { TestMember } from "../support/test-api";

const test = base.extend<{ moderator: TestMember }>({
  moderator: async ({ api }, provide) =>
    provide(await api.member({ role: "moderator" })),
});

function create(moderator: Client, fields = {}) {
  return moderator.post("/moderation/codes", {
    code: "spring 25",
    kind: "promo",
    offer: "A tasting glass",
    expiresAt: addDays(new Date(), 30),
    maxUses: 50,
    ...fields,
  });
}

test("a new code is listed with its uses", async ({ moderator, member }) => {
  await create(moderator);
  await member.post("/codes/redeem", { code: "Spring25" });

  const [code] = (await moderator.get("/moderation/codes")).body.items;

  expect(codeSchema.parse(code)).toMatchObject({
    code: "SPRING25",
    uses: 1,
    maxUses: 50,
    hasExpired: false,
  });
});

test("two codes that name one show share it", async ({ moderator }) => {
  const first = await create(moderator, {
    code: "STAND1",
    kind: "tradeshow",
    tradeShow: TEST_FAIR,
  });
  const second = await create(moderator, {
    code: "STAND2",
    kind: "tradeshow",
    tradeShow: { ...TEST_FAIR, city: "LEEDS" },
  });

  expect(second.body.tradeShow).toEqual({
    ...TEST_FAIR,
    id: first.body.tradeShowId,
  });
});

test("a code cannot be created twice", async ({ moderator }) => {
  await create(moderator, { code: "SPRING25" });

  expect((await create(moderator, { code: "spring-25" })).body.reason).toBe(
    "code_taken",
  );
});

test.for([
  [{ kind: "tradeshow" }, "needs its show"],
  [{ code: "50%" }, "letters"],
  [{ maxUses: 0 }, "from 1 to"],
  [{ maxUses: 2 ** 40 }, "from 1 to"],
  [{ expiresAt: "2001-01-01T00:00:00Z" }, "already passed"],
])("a code with %j is refused", async ([fields, words], { moderator }) => {
  expect((await create(moderator, fields)).body.message).toContain(words);
});

test("a code that was ended early has expired", async ({
  moderator,
  member,
}) => {
  const { body: code } = await create(moderator);

  await moderator.post(`/moderation/codes/${code.id}/end`);

  expect(
    (await member.post("/codes/redeem", { code: "SPRING25" })).body.reason,
  ).toBe("code_expired");
});

test("creating and ending each record who decided, once", async ({
  api,
  moderator,
}) => {
  const { body: code } = await create(moderator);
  await moderator.post(`/moderation/codes/${code.id}/end`);
  await moderator.post(`/moderation/codes/${code.id}/end`);

  expect(
    await api.db
      .selectFrom("decisions")
      .selectAll()
      .orderBy("action")
      .execute(),
  ).toMatchObject([
    { moderatorId: moderator.id, action: "code_created", subject: "SPRING25" },
    { moderatorId: moderator.id, action: "code_ended", subject: "SPRING25" },
  ]);
});

test("a member cannot create a code", async ({ member }) => {
  expect((await create(member)).status).toBe(403);
});
