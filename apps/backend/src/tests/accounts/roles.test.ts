import { expect } from "vitest";
import { setRole } from "@/controllers/accounts/roles.controller";
import { test } from "../support/test";

test("a member is appointed by their address, whatever its case", async ({
  api,
}) => {
  const member = await api.member({ email: "taster@example.com" });

  await setRole(api.db, " Taster@Example.com", "moderator");

  expect((await member.get("/me")).body.role).toBe("moderator");
});

test("an address that has not signed up is not appointed", async ({ api }) => {
  expect(await setRole(api.db, "nobody@example.com", "moderator")).toBe(false);
});
