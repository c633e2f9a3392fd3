import { addDays } from "date-fns/addDays";
import { expect } from "vitest";
import { test } from "../support/test";

test("a session is stored without its token", async ({ api, member }) => {
  const row = await api.db
    .selectFrom("sessions")
    .selectAll()
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toContain(member.token);
});

test("a session ends at sign-out", async ({ member }) => {
  await member.delete("/me/session");

  expect((await member.get("/me")).status).toBe(401);
});

test("requests that arrive together are each answered as their own member", async ({
  api,
}) => {
  const members = await Promise.all(
    Array.from({ length: 8 }, () => api.member()),
  );
  const [signedOut, ...signedIn] = members;
  await signedOut.delete("/me/session");

  const replies = await Promise.all(members.map((member) => member.get("/me")));

  expect(replies.map(({ body }) => body.id)).toEqual([
    undefined,
    ...signedIn.map(({ id }) => id),
  ]);
});

test("a session expires after 180 days without use", async ({
  api,
  member,
}) => {
  api.setTime(addDays(new Date(), 181));

  expect((await member.get("/me")).status).toBe(401);
});

test("a session lasts for as long as it is used", async ({ api, member }) => {
  api.setTime(addDays(new Date(), 170));
  await member.get("/me");

  api.setTime(addDays(new Date(), 340));

  expect((await member.get("/me")).status).toBe(200);
});
