import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from "node:child_process";
import { createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { readSettings } from "@/settings/read-settings";
import { MEMBER_LOGIN, MODERATOR_LOGIN } from "./backend/demo/logins";
import { requireDatabase } from "./backend/dev-database";
import { devSettingsSchema } from "./backend/settings";

const HEALTH_POLL_MS = 250;
const SHUTDOWN_MS = 1000;

const WELCOME = `
Copita is starting.
  On a phone:    scan the QR code below with Expo Go, on this computer's network.
  In a browser:  press w, or open the http://localhost address below.
  To sign in:    use ${MEMBER_LOGIN} or ${MODERATOR_LOGIN}, or sign up with any address.
                 No mail is sent: each code is printed here.
`;

const { DATABASE_URL, PORT } = readSettings(devSettingsSchema);
const children: ChildProcess[] = [];

async function stopAll(exitCode: number): Promise<void> {
  // Ctrl+C reaches the children too, and a second signal would cut their shutdown short.
  await setTimeout(SHUTDOWN_MS);
  for (const child of children) child.kill();
  process.exit(exitCode);
}

function runTool(tool: string, args: string[], options: SpawnOptions): void {
  const script = fileURLToPath(import.meta.resolve(tool));
  const child = spawn(process.execPath, [script, ...args], options);
  child.on("exit", (exitCode) => stopAll(exitCode ?? 0));
  children.push(child);
}

function isPortFree(): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().on("error", () => resolve(false));
    probe.listen(PORT, () => probe.close(() => resolve(true)));
  });
}

function isApiHealthy(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${PORT}/health`).then(
    (reply) => reply.ok,
    () => false,
  );
}

process.on("SIGINT", () => stopAll(0)).on("SIGTERM", () => stopAll(0));

// Checked here, because the watcher outlives an API that fails to start.
await requireDatabase(DATABASE_URL);
if (!(await isPortFree())) {
  console.error(
    `Port ${PORT} is in use. Stop what is using it, or set PORT in .env.`,
  );
  process.exit(1);
}

// Expo alone reads the keyboard.
runTool("tsx/cli", ["watch", "--clear-screen=false", "dev/backend/index.ts"], {
  stdio: ["ignore", "inherit", "inherit"],
});
while (!(await isApiHealthy())) await setTimeout(HEALTH_POLL_MS);

console.log(WELCOME);
runTool("expo/bin/cli", ["start", "dev/mobile", ...process.argv.slice(2)], {
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_PUBLIC_API_PORT: String(PORT),
    // The lock file fixes the versions, and this check would need the internet.
    EXPO_NO_DEPENDENCY_VALIDATION: "1",
  },
});
