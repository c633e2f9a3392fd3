import { expect, vi } from "vitest";
import { addCode } from "./fixtures/codes";
import { addGift } from "./fixtures/gifts";
import { addReview } from "./fixtures/reviews";
import { addSpirit } from "./fixtures/spirits";
import type { TestDatabase } from "./support/database";
import { examplesAbout } from "./support/examples";
import { operationsOf, perform } from "./support/operations";
import { EVERY_BAD_VALUE, waysToSpoil } from "./support/spoiling";
import { test } from "./support/test";
import type { TestApi } from "./support/test-api";

vi.setConfig({ testTimeout: 300_000 });

/** A moderator reaches every route. */
async function startAfresh(api: TestApi, database: TestDatabase) {
  await database.clear();
  const caller = await api.member({ role: "moderator", taste: { peaty: 5 } });
  return { caller, exampleFor: await examplesAbout(api, caller) };
}

/** Every route, with records that no earlier route has changed. */
async function* eachRoute(api: TestApi, database: TestDatabase) {
  let scene = await startAfresh(api, database);
  for (const operation of await operationsOf(api)) {
    yield { operation, ...scene };
    if (operation.method !== "GET") scene = await startAfresh(api, database);
  }
}

function spoiltCursors(cursor: string) {
  const key = JSON.parse(Buffer.from(cursor, "base64url").toString());
  return spoiltCopiesOf(key).map((spoilt) =>
    Buffer.from(JSON.stringify(spoilt) ?? "").toString("base64url"),
  );
}

function spoiltCopiesOf(value: unknown) {
  if (!value || typeof value !== "object") return EVERY_BAD_VALUE;
  return Object.entries(value).flatMap(([place, part]) =>
    spoiltCopiesOf(part).map((bad) =>
      Object.assign(structuredClone(value), { [place]: bad }),
    ),
  );
}

// Without this, the sweeps could pass by never getting beyond a route's first check.
test("every route accepts its example", async ({ api, database }) => {
  const refusals = [];
  for await (const { operation, caller, exampleFor } of eachRoute(
    api,
    database,
  )) {
    const { status, body } = await perform(
      caller,
      operation,
      exampleFor(operation),
    );
    if (status >= 300) refusals.push(`${operation.name}: ${body.message}`);
  }

  expect(refusals).toEqual([]);
});

test("no route fails on its example with one value spoilt", async ({
  api,
  database,
}) => {
  const failures = [];
  for await (const { operation, caller, exampleFor } of eachRoute(
    api,
    database,
  )) {
    for (const spoil of waysToSpoil(operation.input)) {
      const input = spoil(exampleFor(operation));
      const { status } = await perform(caller, operation, input);
      if (status === 429) await api.db.deleteFrom("rateLimits").execute();
      if (status >= 500)
        failures.push(`${operation.name} ${JSON.stringify(input)}`);
    }
  }

  expect(failures).toEqual([]);
});

test("no list fails on its own cursor with one value spoilt", async ({
  api,
  database,
}) => {
  const { caller, exampleFor } = await startAfresh(api, database);
  const other = await api.member();
  // A second of each, so that the lists have a second page.
  await addCode(api.services, { code: "SECOND" });
  const { id: spiritId } = await addSpirit(api, { ageYears: 12 });
  await addReview(api.services, { userId: caller.id, spiritId });
  await addGift(api.services, { fromUserId: other.id, toUserId: caller.id });

  const failures = [];
  for (const operation of await operationsOf(api)) {
    const example = exampleFor(operation);
    if (!("cursor" in (example.query ?? {}))) continue;

    const { nextCursor } = (await perform(caller, operation, example)).body;
    expect(nextCursor, `${operation.name} has a second page`).toBeTruthy();
    for (const cursor of spoiltCursors(nextCursor)) {
      const { status } = await perform(caller, operation, {
        ...example,
        query: { ...example.query, cursor },
      });
      if (status >= 500)
        failures.push(`${operation.name} ${Buffer.from(cursor, "base64url")}`);
    }
  }

  expect(failures).toEqual([]);
});
