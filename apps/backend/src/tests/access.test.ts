import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import type { Client } from "./support/client";
import { test } from "./support/test";
import type { TestApi } from "./support/test-api";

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

test("a stranger reaches only the listed routes", async ({ api }) => {
  expect(await routesNotAnswering(401, api.stranger, routesOf(api))).toEqual(
    OPEN_TO_STRANGERS.toSorted(),
  );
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
