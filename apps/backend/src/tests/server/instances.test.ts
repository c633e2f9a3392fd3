import { EventEmitter, once } from "node:events";
import { Hono } from "hono";
import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import { listen } from "@/http-server";
import { prepareDatabase } from "@/prepare-database";
import { connect } from "@/schema/connection";
import { isDatabaseOutage } from "@/schema/outage";
import { createScratchDatabase } from "../../../../../dev/backend/databases";
import { atOnce, createClient } from "../support/client";
import { test } from "../support/test";

async function connectToNewDatabase(instances: number) {
  const database = await createScratchDatabase();
  const connections = Array.from({ length: instances }, () =>
    connect(database.url),
  );
  onTestFinished(async () => {
    await Promise.all(connections.map(({ close }) => close()));
    await database.drop();
  });
  return connections;
}

test("instances that start together all get a ready database", async () => {
  const connections = await connectToNewDatabase(3);

  const starts = await Promise.allSettled(connections.map(prepareDatabase));

  expect(starts.filter(({ status }) => status === "rejected")).toEqual([]);
});

test("a query recovers after another instance has changed its table", async () => {
  const [running, migrating] = await connectToNewDatabase(2);
  const query = sql`SELECT * FROM casks WHERE id = ${1}`;
  await sql`CREATE TABLE casks AS SELECT 1 AS id`.execute(migrating.db);
  await query.execute(running.db);

  await sql`ALTER TABLE casks ADD COLUMN wood text DEFAULT 'oak'`.execute(
    migrating.db,
  );

  await expect(query.execute(running.db)).rejects.toSatisfy(isDatabaseOutage);
  expect((await query.execute(running.db)).rows).toEqual([
    { id: 1, wood: "oak" },
  ]);
});

test("wrong codes count across instances", async ({ startApi }) => {
  const [first, second] = [await startApi(), await startApi()];
  const guess = { email: "taster@example.com", code: "000000" };

  await atOnce(5, () => first.stranger.post("/auth/verify", guess));

  expect((await second.stranger.post("/auth/verify", guess)).status).toBe(429);
});

test("a server that is stopping finishes the request in flight", async () => {
  const events = new EventEmitter();
  const slow = new Hono().get("/", async (c) => {
    events.emit("arrived");
    await once(events, "stopping");
    return c.text("Done");
  });
  const server = await listen(slow, { port: 0, hostname: "127.0.0.1" });
  const reply = createClient(`http://127.0.0.1:${server.port}`).get("/");
  await once(events, "arrived");

  const closed = server.close();
  events.emit("stopping");
  await closed;

  expect((await reply).body).toBe("Done");
});
