import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import {
  LOOPBACK_SETTINGS,
  startProductionServer,
} from "../../../../../dev/release/server-process";
import { addCellarItem } from "../fixtures/cellar";
import { addSpirit } from "../fixtures/spirits";
import { atOnce, createClient } from "../support/client";
import { test } from "../support/test";
import type { TestApi } from "../support/test-api";

const PHONES = 8;
const ROUNDS = 6;
const WRITES_PER_ROUND = 5;
const WRITES_BETWEEN_DROPS = 30;
const MAX_TRIES = 200;

async function startInstance(api: TestApi, databaseUrl: string) {
  const instance = await startProductionServer(
    ["--import", "tsx", "apps/backend/src/index.ts"],
    {
      env: {
        ...LOOPBACK_SETTINGS,
        DATABASE_URL: databaseUrl,
        PGAPPNAME: "instance",
        SMTP_URL: "smtp://127.0.0.1",
        PROXY_COUNT: "1",
        MEDIA_DIR: api.mediaDirectory,
      },
    },
  );
  onTestFinished(async () => void (await instance.stop()));
  return instance;
}

/** Two instances that keep losing their database connections. Halfway through, one is killed. */
async function startFailingService(api: TestApi, databaseUrl: string) {
  const instances = await atOnce(2, () => startInstance(api, databaseUrl));
  const outcomes: (number | "no reply")[] = [];
  let acknowledged = 0;
  let turn = 0;

  async function causeFaults(count: number) {
    if (count === (PHONES * ROUNDS * WRITES_PER_ROUND) / 2)
      await instances[0].stop("SIGKILL");
    if (count % WRITES_BETWEEN_DROPS > 0) return;
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'instance'`.execute(
      api.db,
    );
  }

  /** Sends a write until it is acknowledged, as a phone's queue does. */
  async function write(token: string, path: string, body?: object) {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const { port } = instances[turn++ % instances.length];
      const reply = await createClient(`http://127.0.0.1:${port}`, token)
        .post(path, body)
        .catch(() => null);
      outcomes.push(reply?.status ?? "no reply");
      if (reply && reply.status !== 503) return causeFaults(++acknowledged);
      await setTimeout(20);
    }
    throw new Error(`${path} was never acknowledged`);
  }

  return { write, outcomes };
}

test(
  "no acknowledged write is lost or doubled when an instance dies and connections drop",
  { timeout: 180_000 },
  async ({ api, database }) => {
    const spirits = await atOnce(ROUNDS, () => addSpirit(api));
    const members = await atOnce(PHONES, () => api.member());
    const { write, outcomes } = await startFailingService(api, database.url);

    await atOnce(PHONES, async (index) => {
      const { id: userId, token } = members[index];
      const neighbour = members[(index + 1) % PHONES];
      const bottle = await addCellarItem(api, { userId, remainingMl: 500 });
      for (const { id: spiritId } of spirits) {
        const giftId = randomUUID();
        await write(token, "/cellar", {
          id: randomUUID(),
          spiritId,
          list: "collection",
          bottleMl: 700,
        });
        await write(token, "/cellar/pours", {
          id: randomUUID(),
          cellarItemId: bottle.id,
          ml: 40,
        });
        await write(token, "/reviews", { spiritId, rating: 4 });
        await write(token, "/gifts", {
          id: giftId,
          spiritId,
          toUserId: neighbour.id,
        });
        await write(neighbour.token, `/gifts/${giftId}/accept`);
      }
    });

    expect(new Set(outcomes.filter((outcome) => outcome !== 503))).toEqual(
      new Set([200, "no reply"]),
    );
    for (const member of members) {
      const { user, cellarItems } = (await member.get("/me/export")).body;
      expect(
        cellarItems.filter(({ state }) => state === "sealed"),
      ).toHaveLength(2 * ROUNDS);
      expect(cellarItems.filter(({ state }) => state === "open")).toMatchObject(
        [{ remainingMl: 500 - 40 * ROUNDS }],
      );
      expect(user.lxr).toBe((20 + 15) * ROUNDS);
    }
    for (const { id } of spirits) {
      expect((await members[0].get(`/spirits/${id}`)).body.ratingCount).toBe(
        PHONES,
      );
    }
  },
);
