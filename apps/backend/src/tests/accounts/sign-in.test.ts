import { describe, expect } from "vitest";
import { signInCodeIn } from "../../../../../dev/stand-ins/server/mailbox";
import { countMembers } from "../fixtures/members";
import { atOnce, createClient } from "../support/client";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

const email = "taster@example.com";
const profile = { displayName: "Sam", birthDate: "1990-04-23", country: "GB" };

async function requestCode(api: TestApi, address = email) {
  await api.stranger.post("/auth/code", { email: address });
  return signInCodeIn(api.mailbox.sentTo(address)[0]);
}

function verify(api: TestApi, fields: object) {
  return api.stranger.post("/auth/verify", { email, ...profile, ...fields });
}

function otherThan(code: string) {
  return code === "000000" ? "000001" : "000000";
}

describe("signing up", () => {
  test("gives a token that opens the new account", async ({ api }) => {
    const { body } = await verify(api, { code: await requestCode(api) });

    const me = await createClient(api.url, body.token).get("/me");
    expect(me.body).toMatchObject({
      ...profile,
      role: "member",
      shareTaste: false,
      lxr: 0,
      level: 1,
    });
  });

  test("asks for a profile without spending the code", async ({ api }) => {
    const code = await requestCode(api);

    const bare = await api.stranger.post("/auth/verify", { email, code });

    expect(bare.body.reason).toBe("profile_required");
    expect((await verify(api, { code })).status).toBe(200);
  });

  test("is refused the day before the drinking age, and keeps no account", async ({
    api,
  }) => {
    api.setTime("2027-01-07T12:00Z");

    const reply = await verify(api, {
      code: await requestCode(api),
      birthDate: "2007-01-08",
      country: "JP",
    });

    expect(reply).toMatchObject({ status: 403, body: { reason: "underage" } });
    expect(await countMembers(api.services)).toBe(0);
  });

  test("is refused for a country that does not exist", async ({ api }) => {
    expect(
      (await verify(api, { code: await requestCode(api), country: "ZZ" }))
        .status,
    ).toBe(400);
  });

  test("cannot choose its own role", async ({ api }) => {
    const { body } = await verify(api, {
      code: await requestCode(api),
      role: "moderator",
    });

    expect(body.user.role).toBe("member");
  });
});

describe("signing in", () => {
  test("finds one account whatever the address's case and spacing", async ({
    api,
  }) => {
    const typed = "Taster@Example.com ";
    const first = await verify(api, {
      email: typed,
      code: await requestCode(api, typed),
    });

    const second = await api.stranger.post("/auth/verify", {
      email,
      code: await requestCode(api),
    });

    expect(second.body).toMatchObject({
      isNewMember: false,
      user: { id: first.body.user.id },
    });
  });

  test("is refused for a suspended member", async ({ api }) => {
    await api.member({ email, suspendedAt: new Date() });

    expect(
      (await verify(api, { code: await requestCode(api) })).body.reason,
    ).toBe("suspended");
  });
});

describe("a sign-in code", () => {
  test("is refused when it is wrong", async ({ api }) => {
    const reply = await verify(api, {
      code: otherThan(await requestCode(api)),
    });

    expect(reply).toMatchObject({
      status: 401,
      body: { reason: "wrong_code" },
    });
  });

  test("may be typed with a space", async ({ api }) => {
    const code = await requestCode(api);

    expect(
      (await verify(api, { code: `${code.slice(0, 3)} ${code.slice(3)}` }))
        .status,
    ).toBe(200);
  });

  test("expires after ten minutes", async ({ api }) => {
    api.setTime("2027-01-07T12:00Z");
    const code = await requestCode(api);

    api.setTime("2027-01-07T12:10Z");

    expect(await verify(api, { code })).toMatchObject({
      status: 401,
      body: { reason: "code_expired" },
    });
  });

  test("signs in once when it is verified twice at once", async ({ api }) => {
    const code = await requestCode(api);

    const replies = await atOnce(2, () => verify(api, { code }));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test("is locked after five wrong guesses, even if it is sent again", async ({
    api,
  }) => {
    const wrong = otherThan(await requestCode(api));
    await atOnce(5, () => verify(api, { code: wrong }));

    const reply = await verify(api, { code: await requestCode(api) });

    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get("Retry-After"))).toBeGreaterThan(0);
  });

  test("is judged five times when fifty guesses arrive at once", async ({
    api,
  }) => {
    const wrong = otherThan(await requestCode(api));

    const replies = await atOnce(50, () => verify(api, { code: wrong }));

    expect(replies.filter(({ status }) => status === 401)).toHaveLength(5);
  });

  test("is stored without the code or the address", async ({ api }) => {
    const code = await requestCode(api);

    const row = await api.db
      .selectFrom("signInCodes")
      .selectAll()
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${code}|taster`));
  });

  test("that cannot be mailed is reported, not passed off as sent", async ({
    startApi,
  }) => {
    const api = await startApi({
      mailer: { send: () => Promise.reject(new Error("No answer")) },
    });

    expect(await api.stranger.post("/auth/code", { email })).toMatchObject({
      status: 503,
      body: { reason: "mail_failed" },
    });
  });
});
