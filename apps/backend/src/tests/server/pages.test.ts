import { describe, expect } from "vitest";
import { signInCodeIn } from "../../../../../dev/stand-ins/server/mailbox";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

async function submit(
  api: TestApi,
  path: string,
  fields: Record<string, string>,
) {
  const reply = await fetch(api.url + path, {
    method: "POST",
    body: new URLSearchParams(fields),
  });
  return reply.text();
}

async function askForCode(api: TestApi, email: string) {
  await submit(api, "/delete-account", { email });
  return signInCodeIn(api.mailbox.sentTo(email)[0]);
}

test.for(["/terms", "/privacy", "/contact"])(
  "%s says who to write to",
  async (path, { startApi }) => {
    const api = await startApi({
      operator: { name: "Cask & Co", email: "hello@example.com" },
    });

    const { body } = await api.stranger.get(path);

    expect(body).toContain("Cask &amp; Co");
    expect(body).toContain("mailto:hello@example.com");
  },
);

describe("deleting an account in a browser", () => {
  test("works with the mailed code", async ({ api, member }) => {
    const code = await askForCode(api, member.authId);

    await submit(api, "/delete-account/confirm", {
      email: member.authId,
      code,
    });

    expect((await member.get("/me")).status).toBe(401);
  });

  test("does not work with a code that was mailed to someone else", async ({
    api,
    member,
  }) => {
    const code = await askForCode(api, "other@example.com");

    const page = await submit(api, "/delete-account/confirm", {
      email: member.authId,
      code,
    });

    expect(page).toContain("That code is not right");
    expect((await member.get("/me")).status).toBe(200);
  });

  test("keeps the box ticked after a mistyped code", async ({
    api,
    member,
  }) => {
    const page = await submit(api, "/delete-account/confirm", {
      email: member.authId,
      code: "12",
      deleteReviews: "on",
    });

    expect(page).toMatch(/type="checkbox"\s+checked/);
  });

  test("does not tell a stranger who is a member", async ({ api, member }) => {
    const known = await submit(api, "/delete-account", {
      email: member.authId,
    });
    const unknown = await submit(api, "/delete-account", {
      email: "nobody@example.com",
    });

    expect(known.replaceAll(member.authId, "nobody@example.com")).toBe(unknown);
  });

  test("shows what was typed as text", async ({ api }) => {
    const page = await submit(api, "/delete-account", { email: '"><b>bold' });

    expect(page).toContain('value="&quot;&gt;&lt;b&gt;bold"');
  });
});
