import { once } from "node:events";
import { createServer } from "node:net";
import { sql } from "kysely";
import { expect } from "vitest";
import { lockUser } from "@/controllers/accounts/users.controller";
import { connect } from "@/schema/connection";
import { addSpirit } from "../fixtures/spirits";
import { createClient } from "../support/client";
import { captureLog } from "../support/log";
import { test as base } from "../support/test";
import type { TestApi, TestMember } from "../support/test-api";

const BARCODE = "012345678905";

const test = base.extend<{ api: TestApi; apiWithoutDatabase: TestApi }>({
  api: async ({ startApi }, provide) =>
    provide(await startApi({ logger: captureLog().logger })),
  apiWithoutDatabase: async ({ startApi }, provide) => {
    const hangingUp = createServer((socket) => socket.destroy()).listen(
      0,
      "127.0.0.1",
    );
    await once(hangingUp, "listening");
    const { db, pool, close } = connect(
      `postgres://127.0.0.1:${hangingUp.address().port}/copita`,
    );
    await provide(await startApi({ db, pool, logger: captureLog().logger }));
    await close();
    hangingUp.close();
  },
});

/** A scan is recorded and then earns LXR. Holding the member's row stops it between the two. */
async function scanThatLosesItsConnection(api: TestApi, member: TestMember) {
  await addSpirit(api, { barcodes: { [BARCODE]: 700 } });
  const dropWaiting = sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  return api.db.transaction().execute(async (trx) => {
    await lockUser(trx, member.id);
    const scan = member.post("/scan/barcode", { barcode: BARCODE });
    await expect
      .poll(async () => (await dropWaiting.execute(api.db)).rows, {
        timeout: 30_000,
      })
      .toHaveLength(1);
    return scan;
  });
}

test("a write that loses its connection answers 503", async ({
  api,
  member,
}) => {
  expect(await scanThatLosesItsConnection(api, member)).toMatchObject({
    status: 503,
    body: { reason: "unavailable" },
  });
});

test("a write that loses its connection is not half applied", async ({
  api,
  member,
}) => {
  await scanThatLosesItsConnection(api, member);

  expect(await api.db.selectFrom("scanEvents").selectAll().execute()).toEqual(
    [],
  );
});

test("the same write succeeds when it is sent again", async ({
  api,
  member,
}) => {
  await scanThatLosesItsConnection(api, member);

  await member.post("/scan/barcode", { barcode: BARCODE });

  expect((await member.get("/me")).body.lxr).toBe(5);
});

test("with no database a member gets 503, and is not signed out", async ({
  apiWithoutDatabase,
  member,
}) => {
  expect(
    (await createClient(apiWithoutDatabase.url, member.token).get("/me"))
      .status,
  ).toBe(503);
});

test("with no database asking for a code answers 503", async ({
  apiWithoutDatabase,
}) => {
  expect(
    (
      await apiWithoutDatabase.stranger.post("/auth/code", {
        email: "taster@example.com",
      })
    ).status,
  ).toBe(503);
});

test("with no database the server says it is not healthy", async ({
  apiWithoutDatabase,
}) => {
  expect((await apiWithoutDatabase.stranger.get("/health")).status).toBe(503);
});
