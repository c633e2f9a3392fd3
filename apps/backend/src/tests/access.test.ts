import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import type { Client } from "./support/client";
import { examplesAbout } from "./support/examples";
import { PRIVATE } from "./support/member-records";
import { type Operation, operationsOf, perform } from "./support/operations";
import { test } from "./support/test";
import type { TestApi, TestMember } from "./support/test-api";

// Add a route here only if it is meant for people who have not signed in.
const OPEN_TO_STRANGERS = [
  "GET /drinking-ages",
  "GET /health",
  "GET /contact",
  "GET /delete-account",
  "GET /pages.css",
  "GET /privacy",
  "GET /terms",
  "POST /delete-account",
  "POST /delete-account/confirm",
  "GET /openapi.json",
  "POST /auth/code",
  "POST /auth/verify",
];

function routesOf(api: TestApi) {
  const routes = api.router.routes
    .filter(({ method }) => method !== "ALL")
    .map(({ method, path }) => `${method} ${path}`);
  return [...new Set(routes)].sort();
}

async function routesNotAnswering(
  status: number,
  client: Client,
  routes: string[],
) {
  const others = [];
  for (const route of routes) {
    const [method, path] = route.split(" ");
    const reply = await client.send(
      method,
      path.replace(/:\w+/g, randomUUID()),
    );
    if (reply.status !== status) others.push(route);
  }
  return others;
}

/** Another member sends every request that the owner of some records could. */
async function imitate(
  api: TestApi,
  exampleFor: (operation: Operation) => object,
) {
  const replies = [];
  for (const operation of await operationsOf(api)) {
    const { body } = await perform(
      await api.member(),
      operation,
      exampleFor(operation),
    );
    replies.push({ route: operation.name, body });
  }
  return replies;
}

async function recordsOf(member: TestMember) {
  const { exportedAt, ...records } = (await member.get("/me/export")).body;
  return records;
}

test("a stranger reaches only the listed routes", async ({ api }) => {
  expect(await routesNotAnswering(401, api.stranger, routesOf(api))).toEqual(
    OPEN_TO_STRANGERS.toSorted(),
  );
});

test("a member reaches no moderation route", async ({ api, member }) => {
  const moderation = routesOf(api).filter((route) =>
    route.includes(" /moderation"),
  );

  expect(moderation).not.toEqual([]);
  expect(await routesNotAnswering(403, member, moderation)).toEqual([]);
});

test("another member can change none of a member's records", async ({
  api,
  member,
}) => {
  const exampleFor = await examplesAbout(api, member);
  const before = await recordsOf(member);

  await imitate(api, exampleFor);

  expect(await recordsOf(member)).toEqual(before);
});

test("another member is shown nothing private", async ({ api }) => {
  const owner = await api.member({ birthDate: "1971-02-03" });
  const secrets = [PRIVATE, owner.authId, owner.birthDate];

  const replies = await imitate(api, await examplesAbout(api, owner));

  const leaks = replies.filter(
    ({ body }) =>
      Buffer.isBuffer(body) ||
      secrets.some((secret) => JSON.stringify(body).includes(secret)),
  );
  expect(leaks).toEqual([]);
});

test("an unknown address answers 404 to a stranger", async ({ api }) => {
  expect(await api.stranger.get("/dev/mailbox")).toMatchObject({
    status: 404,
    body: { reason: "not_found" },
  });
});

test("the OpenAPI document is made from the routes", async ({ api }) => {
  const { body } = await api.stranger.get("/openapi.json");

  expect(
    body.paths["/scan/barcode"].post.requestBody.content["application/json"]
      .schema.required,
  ).toEqual(["barcode"]);
});
