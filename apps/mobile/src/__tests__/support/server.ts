import { type ChildProcess, fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { resolve } from "node:path";
import axios from "axios";

const REPOSITORY = resolve(__dirname, "../../../../..");

export type TestServer = ReturnType<typeof setUpServer>;

/** Runs the real API on its own PostgreSQL database for this file, emptied before each test. */
export function setUpServer() {
  let child: ChildProcess;

  function run(command: string, ...args: unknown[]) {
    const id = randomUUID();
    return new Promise((fulfil, reject) => {
      child.on("message", function onReply(reply) {
        if (reply.id !== id) return;
        child.off("message", onReply);
        if (reply.error) reject(new Error(reply.error));
        else fulfil(reply.result);
      });
      child.send({ id, command, args });
    });
  }

  const server = {
    url: "",

    /** Calls a builder from the backend's tests/fixtures by name. */
    fixture: (name: string, ...args: unknown[]) =>
      run("fixture", name, ...args),

    /** A new member, with `call` to use the API as them. */
    async addMember(fields = {}) {
      const member = await server.fixture("addMember", fields);
      const http = axios.create({
        baseURL: server.url,
        headers: { Authorization: `Bearer ${member.token}` },
      });
      return {
        ...member,
        call: async (method: string, url: string, data?: object) =>
          (await http({ method, url, data })).data,
      };
    },

    async codeMailedTo(address: string) {
      const [newest] = await run("mailTo", address);
      return newest.text.match(/\d{6}/)[0];
    },

    pushes: () => run("pushes"),
  };

  beforeAll(async () => {
    child = fork("apps/backend/src/tests/phone-test-server.ts", {
      cwd: REPOSITORY,
      execArgv: ["--import", "tsx"],
    });
    await once(child, "message");
  });
  beforeEach(async () => {
    server.url = await run("reset");
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, "exit");
  });

  return server;
}
