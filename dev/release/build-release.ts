import { execSync } from "node:child_process";
import { cp, rm } from "node:fs/promises";
import { basename, join } from "node:path";

// Not dev/, so a release that needs anything from there fails to build.
const SOURCES = [
  "package.json",
  "package-lock.json",
  ".npmrc",
  "tsconfig.json",
  "apps/backend",
  "packages",
];
const LOCAL_OUTPUT = ["node_modules", "dist"];

/** Builds in `directory`, and leaves there only the build and its production dependencies. */
export async function buildRelease(directory: string): Promise<void> {
  const run = (command: string): void => {
    execSync(command, {
      cwd: directory,
      stdio: ["ignore", "ignore", "inherit"],
    });
  };
  for (const source of SOURCES) {
    await cp(source, join(directory, source), {
      recursive: true,
      filter: (path) => !LOCAL_OUTPUT.includes(basename(path)),
    });
  }

  const install =
    "npm ci --workspace @copita/backend --prefer-offline --no-audit";
  run(`${install} --include-workspace-root`);
  run("npm run build");
  run(`${install} --omit dev`);
  await rm(join(directory, "apps/backend/src"), { recursive: true });
}
