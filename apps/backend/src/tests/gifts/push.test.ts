import { once } from "node:events";
import {
  HEARTBEAT,
  HEARTBEAT_INTERVAL_MS,
  SILENT_PUSH,
} from "@copita/validators/push";
import { sql } from "kysely";
import type pg from "pg";
import { describe, expect, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { startPushHub } from "@/gateways/push";
import { addGift } from "../fixtures/gifts";
import { createClient } from "../support/client";
import type { TestApi } from "../support/test-api";
import { itemsAt, offer, test } from "./two-members";

const GIFT_FROM_ISLA = {
  alert: {
    title: "Isla sent you a gift",
    body: "Open your Gift inbox to see it.",
    box: "waiting",
  },
};

async function connectPhone(api: TestApi, token: string) {
  const socket = new WebSocket(`${api.url}/push`, ["bearer", token]);
  await once(socket, "open");
  return socket;
}

async function nextText(socket: WebSocket) {
  return String((await once(socket, "message"))[0]);
}

async function startHub(pool: pg.Pool) {
  const hub = await startPushHub(pool);
  onTestFinished(hub.close);
  return hub;
}

describe("a push", () => {
  test("names the giver and never carries the message", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    await offer(giver, recipient, bottle, { message: "Between us" });

    expect(api.push.sent).toEqual([
      { userId: recipient.id, message: GIFT_FROM_ISLA },
    ]);
  });

  test("tells the giver of an acceptance", async ({
    api,
    giver,
    recipient,
    gift,
  }) => {
    await recipient.post(`/gifts/${gift.id}/accept`);

    expect(api.push.sent.at(-1)).toMatchObject({
      userId: giver.id,
      message: { alert: { title: "Mateo accepted your gift" } },
    });
  });

  test("for a declined gift shows the giver nothing", async ({
    api,
    giver,
    recipient,
    gift,
  }) => {
    await recipient.post(`/gifts/${gift.id}/decline`);

    expect(api.push.sent.at(-1)).toEqual({
      userId: giver.id,
      message: SILENT_PUSH,
    });
  });

  test("that fails leaves the gift in the inbox", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    vi.spyOn(api.push, "send").mockRejectedValue(new Error("No delivery"));

    const { body: gift } = await offer(giver, recipient, bottle);

    expect(await itemsAt(recipient, "/gifts")).toEqual([gift]);
  });

  test("is not sent for a gift that fails to commit", async ({
    api,
    giver,
    recipient,
  }) => {
    await sql`
      CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'No commit'; END $$;
      CREATE CONSTRAINT TRIGGER refuse AFTER INSERT ON gifts INITIALLY DEFERRED
        FOR EACH ROW EXECUTE FUNCTION refuse();
    `.execute(api.db);
    onTestFinished(() => sql`DROP FUNCTION refuse CASCADE`.execute(api.db));

    const sending = addGift(api.services, {
      fromUserId: giver.id,
      toUserId: recipient.id,
    });

    await expect(sending).rejects.toThrow("No commit");
    expect(api.push.sent).toEqual([]);
  });

  test("reaches a phone that is connected to another instance", async ({
    database,
    startApi,
    giver,
    recipient,
    bottle,
  }) => {
    const first = await startApi({ push: await startHub(database.pool) });
    const second = await startApi({ push: await startHub(database.pool) });
    const pushed = nextText(await connectPhone(second, recipient.token));

    await offer(createClient(first.url, giver.token), recipient, bottle);

    expect(JSON.parse(await pushed)).toEqual(GIFT_FROM_ISLA);
  });
});

describe("the hub", () => {
  test("gives a member only their own messages", async ({ database }) => {
    const hub = await startHub(database.pool);
    const first = new Promise((heard) => hub.listen("mateo", heard));

    await hub.send("priya", GIFT_FROM_ISLA);
    await hub.send("mateo", SILENT_PUSH);

    expect(await first).toEqual(SILENT_PUSH);
  });

  test("has phones catch up and delivers again after the database drops it", async ({
    database,
  }) => {
    const hub = await startHub(database.pool);
    const nextMessage = () =>
      new Promise((heard) => hub.listen("mateo", heard));
    const resumed = nextMessage();

    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN%'
    `.execute(database.db);

    expect(await resumed).toEqual(SILENT_PUSH);
    const delivered = nextMessage();
    await hub.send("mateo", GIFT_FROM_ISLA);
    expect(await delivered).toEqual(GIFT_FROM_ISLA);
  });
});

describe("a connection", () => {
  function controlHeartbeats() {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(vi.useRealTimers);
    return () => vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  }

  test("is refused without a session", async ({ api }) => {
    await expect(connectPhone(api, "made-up")).rejects.toThrow("401");
  });

  test("closes without a word once its session has ended", async ({
    api,
    giver,
    recipient,
    bottle,
  }) => {
    const socket = await connectPhone(api, recipient.token);
    const outcome = Promise.race([
      nextText(socket),
      once(socket, "close").then(() => "closed"),
    ]);

    await recipient.delete("/me/session");
    await offer(giver, recipient, bottle);

    expect(await outcome).toBe("closed");
  });

  test("stays open while the phone answers heartbeats", async ({
    api,
    member,
  }) => {
    const beat = controlHeartbeats();
    const socket = await connectPhone(api, member.token);
    beat();
    socket.send(await nextText(socket));
    // The pong shows that the server has read what was sent before the ping.
    socket.ping();
    await once(socket, "pong");

    beat();

    expect(await nextText(socket)).toBe(HEARTBEAT);
  });

  test("closes when the phone misses a heartbeat", async ({ api, member }) => {
    const beat = controlHeartbeats();
    const socket = await connectPhone(api, member.token);
    beat();
    await nextText(socket);

    beat();
    await once(socket, "close");

    expect(socket.readyState).toBe(WebSocket.CLOSED);
  });
});
