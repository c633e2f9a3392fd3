import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { DEV_SITE } from "../backend/site";

/** All that production asks for, but a database, a mail server and TLS. */
export const LOOPBACK_SETTINGS = {
  SECRET: DEV_SITE.secret,
  OPERATOR_NAME: DEV_SITE.operator.name,
  OPERATOR_EMAIL: DEV_SITE.operator.email,
  MAIL_FROM: "Copita <codes@example.com>",
  HOST: "127.0.0.1",
  PORT: "0",
  RECOGNITION_WORKERS: "1",
};

export interface ProductionServer {
  port: number;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry in `cwd`, with `env` as its whole environment. */
export async function startProductionServer(
  nodeArguments: string[],
  place: { cwd?: string; env: Record<string, string> },
): Promise<ProductionServer> {
  const server = spawn(process.execPath, nodeArguments, {
    ...place,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const closed = once(server, "close");

  const port = await new Promise<number>((resolve, reject) => {
    server.once("exit", () =>
      reject(new Error("The server ended before it listened")),
    );
    createInterface(server.stdout).on("line", (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
  });
  return {
    port,
    async stop(signal) {
      server.kill(signal);
      await closed;
      return server.exitCode;
    },
  };
}
