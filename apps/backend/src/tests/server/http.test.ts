import { describe, expect } from "vitest";
import { signInCodeIn } from "../../../../../dev/stand-ins/server/mailbox";
import { createClient } from "../support/client";
import { captureLog } from "../support/log";
import { uploadPhoto } from "../support/photos";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

describe("headers", () => {
  test.for(["/me", "/terms", "/nowhere"])(
    "protect the reply to %s",
    async (path, { member }) => {
      expect(
        Object.fromEntries((await member.get(path)).headers),
      ).toMatchObject({
        "cache-control": "no-store",
        "content-security-policy":
          expect.stringContaining("default-src 'none'"),
        "strict-transport-security": "max-age=31536000",
        "x-content-type-options": "nosniff",
      });
    },
  );

  test("let the phone keep a photo", async ({ member }) => {
    const { headers } = await member.get(await uploadPhoto(member));

    expect(headers.get("cache-control")).toMatch(/^private, max-age=\d+$/);
  });
});

describe("the log", () => {
  test("names a request by the id that its reply carries", async ({
    startApi,
  }) => {
    const { logger, entries } = captureLog();
    const api = await startApi({ logger });

    const { headers } = await api.stranger.get("/health");

    expect(entries()).toMatchObject([
      {
        requestId: headers.get("x-request-id"),
        method: "GET",
        route: "/health",
        status: 200,
      },
    ]);
  });

  test("holds no token, code, address or position", async ({ startApi }) => {
    const log = captureLog();
    const api = await startApi({ logger: log.logger });
    const { authId: email } = await api.member();

    await api.stranger.post("/auth/code", { email });
    const code = signInCodeIn(api.mailbox.sentTo(email)[0]);
    const { token } = (await api.stranger.post("/auth/verify", { email, code }))
      .body;
    await createClient(api.url, token).get("/nearby?lat=55.63&lng=-6.15");

    expect(log.entries()).toHaveLength(3);
    for (const secret of [email, code, token, "127.0.0.1", "55.63"])
      expect(log.text()).not.toContain(secret);
  });

  test("leaves out a value that PostgreSQL quotes in its error", async ({
    startApi,
    database,
  }) => {
    const log = captureLog();
    const matcher = {
      matchNames: ([name]) => database.pool.query("SELECT $1::integer", [name]),
    };
    const member = await (
      await startApi({ logger: log.logger, matcher })
    ).member();

    await member.get("/suggestions/twins?name=something-private");

    expect(log.text()).toContain("SQLSTATE 22P02");
    expect(log.text()).not.toContain("something-private");
  });
});

describe("a body over the limit", () => {
  const body = JSON.stringify({ email: "x".repeat(1_100_000) });

  test.for([
    ["stated", () => body],
    ["unstated", () => new Blob([body]).stream()],
  ] as const)(
    "is refused when its length is %s",
    async ([, bodyOf], { api }) => {
      const reply = await fetch(`${api.url}/auth/code`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: bodyOf(),
        duplex: "half",
      });

      expect(reply.status).toBe(413);
    },
  );
});

describe("limits per network address", () => {
  async function networksCounted(api: TestApi, forwardedFor: string[]) {
    for (const addresses of forwardedFor) {
      await api.stranger.send(
        "POST",
        "/auth/code",
        { email: "taster@example.com" },
        { "X-Forwarded-For": addresses },
      );
    }
    return (
      await api.db
        .selectFrom("rateLimits")
        .select("key")
        .where("key", "like", "network-sends%")
        .execute()
    ).length;
  }

  test("ignore a forwarded address when there is no proxy", async ({ api }) => {
    expect(await networksCounted(api, ["192.0.2.1", "192.0.2.2"])).toBe(1);
  });

  test("tell callers apart behind a proxy", async ({ startApi }) => {
    expect(
      await networksCounted(await startApi({ proxyCount: 1 }), [
        "192.0.2.1",
        "192.0.2.2",
      ]),
    ).toBe(2);
  });

  test("ignore what a caller puts before the proxy's entry", async ({
    startApi,
  }) => {
    const api = await startApi({ proxyCount: 1 });

    expect(
      await networksCounted(api, [
        "192.0.2.1, 192.0.2.9",
        "192.0.2.2, 192.0.2.9",
      ]),
    ).toBe(1);
  });
});
