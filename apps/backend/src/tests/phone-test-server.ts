// The server behind the phone's tests, which run it as a child process and send it commands.
import { readdir } from "node:fs/promises";
import { createSeededDatabase, openTestDatabase } from "./support/database";
import { startTestApi } from "./support/test-api";

const fixturesFolder = new URL("./fixtures/", import.meta.url);
const fixtureModules = await Promise.all(
  (await readdir(fixturesFolder)).map(
    (file) => import(new URL(file, fixturesFolder).href),
  ),
);
const fixtures = Object.assign({}, ...fixtureModules);

const database = await openTestDatabase(await createSeededDatabase());
let api = await startTestApi(database);

const commands = {
  /** A new port too, so that nothing left running by the last test can reach this one. */
  async reset() {
    await api.stop();
    await database.clear();
    api = await startTestApi(database);
    return api.url;
  },
  fixture: (name: string, ...args: unknown[]) =>
    fixtures[name](api.services, ...args),
  mailTo: (address: string) => api.mailbox.sentTo(address),
  pushes: () => api.push.sent,
};

process.on("message", async ({ id, command, args }) => {
  try {
    process.send({ id, result: await commands[command](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});

process.on("disconnect", async () => {
  await api.stop();
  await database.drop();
});

process.send("ready");
