import { execSync } from "node:child_process";
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";

export const PROJECT = "apps/mobile";
const OUTPUT = join(PROJECT, "dist");
const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface Bundle {
  platform: Platform;
  megabytes: number;
  /** The path of each module in it. */
  sources: string[];
}

/** Exports the production entry for both platforms. */
export function exportApp(): Promise<Bundle[]> {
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
  return Promise.all(PLATFORMS.map(readBundle));
}

async function readBundle(platform: Platform): Promise<Bundle> {
  const { fileMetadata } = await readJson<ExportMetadata>("metadata.json");
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  const { size } = await stat(join(OUTPUT, bundle));
  return { platform, megabytes: size / 1e6, sources };
}

async function readJson<Content>(file: string): Promise<Content> {
  return JSON.parse(await readFile(join(OUTPUT, file), "utf8"));
}
