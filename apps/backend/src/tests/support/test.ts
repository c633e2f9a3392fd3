import { test as base, inject } from "vitest";
import type { Services } from "@/services";
import { createScratchDatabase } from "../../../../../dev/backend/databases";
import { openTestDatabase, type TestDatabase } from "./database";
import { startTestApi, type TestApi, type TestMember } from "./test-api";

interface Fixtures {
  /** Starts an instance on this test's database, with some services replaced. */
  startApi: (overrides?: Partial<Services>) => Promise<TestApi>;
  api: TestApi;
  member: TestMember;
}

/** Vitest's `test`, with an empty database, a running API and a signed-in member on request. */
export const test = base
  .extend("template", { scope: "file" }, () => inject("templateDatabase"))
  .extend(
    "fileDatabase",
    { scope: "file" },
    async ({ template }, { onCleanup }) => {
      const database = await openTestDatabase(
        await createScratchDatabase(template),
      );
      onCleanup(database.drop);
      return database;
    },
  )
  .extend("database", async ({ fileDatabase }): Promise<TestDatabase> => {
    await fileDatabase.clear();
    return fileDatabase;
  })
  .extend<Fixtures>({
    startApi: async ({ database }, provide) => {
      const started: TestApi[] = [];
      await provide(async (overrides) => {
        const api = await startTestApi(database, overrides);
        started.push(api);
        return api;
      });
      await Promise.all(started.map((api) => api.stop()));
    },
    api: async ({ startApi }, provide) => provide(await startApi()),
    member: async ({ api }, provide) => provide(await api.member()),
  });
