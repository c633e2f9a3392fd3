import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";

// Exports the production entry for both platforms, and checks that no dev/ code is in it.
const PROJECT = "apps/mobile";
const OUTPUT = join(PROJECT, "dist");

interface ExportMetadata {
  fileMetadata: Record<"ios" | "android", { bundle: string }>;
}

async function readJson<Content>(file: string): Promise<Content> {
  return JSON.parse(await readFile(join(OUTPUT, file), "utf8"));
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = !(process.platform === "linux" && process.arch === "arm64");
execSync(
  `npx expo export --platform ios --platform android --source-maps ${hasHermes ? "" : "--no-bytecode"}`,
  {
    cwd: PROJECT,
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
  },
);

const { fileMetadata } = await readJson<ExportMetadata>("metadata.json");
for (const platform of ["ios", "android"] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  // Without this, a change in how paths are written would let the next check pass on anything.
  assert.ok(
    sources.includes(`/${PROJECT}/index.tsx`),
    "The source map lacks the production entry",
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );

  const megabytes = (await stat(join(OUTPUT, bundle))).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
