import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pino } from "pino";
import { buildApi } from "@/app";
import type { NewUser } from "@/controllers/accounts/users.controller";
import { openDiskMediaStore } from "@/gateways/media-store";
import { listen } from "@/http-server";
import { createCatalogMatcher } from "@/recognition/catalog-matcher";
import type { Services } from "@/services";
import { DEV_SITE } from "../../../../../dev/backend/site";
import { createFileNameRecognizer } from "../../../../../dev/stand-ins/server/file-name-recognizer";
import { createMailbox } from "../../../../../dev/stand-ins/server/mailbox";
import { createMemoryPush } from "../../../../../dev/stand-ins/server/memory-push";
import { addMember } from "../fixtures/members";
import { createClient } from "./client";
import type { TestDatabase } from "./database";

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
export type TestMember = Awaited<ReturnType<TestApi["member"]>>;

/** The real API on a loopback port, with stand-ins for mail, push and recognition. */
export async function startTestApi(
  { db, pool }: TestDatabase,
  overrides: Partial<Services> = {},
) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), "copita-media-"));
  const mailbox = createMailbox();
  const push = createMemoryPush();
  let fixedTime: Date | undefined;

  const services: Services = {
    ...DEV_SITE,
    db,
    pool,
    mailer: mailbox,
    mediaStore: await openDiskMediaStore(mediaDirectory),
    push,
    matcher: createCatalogMatcher(db),
    recognizer: createFileNameRecognizer(db),
    logger: pino({ level: "error" }),
    now: () => fixedTime ?? new Date(),
    ...overrides,
  };
  const router = buildApi(services);
  const server = await listen(router, { port: 0, hostname: "127.0.0.1" });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    db,
    services,
    router,
    mailbox,
    push,
    mediaDirectory,
    stranger: createClient(url),

    /** A new signed-in member, with their fields and a client that calls as them. */
    async member(fields: Partial<NewUser> = {}) {
      const member = await addMember(services, fields);
      return { ...member, ...createClient(url, member.token) };
    },

    /** Stops the server's clock at `time`. */
    setTime(time: Date | string) {
      fixedTime = new Date(time);
    },

    async stop() {
      await server.close();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
