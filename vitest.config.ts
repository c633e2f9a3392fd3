import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": resolve(import.meta.dirname, "apps/backend/src") } },
  test: {
    include: ["{apps/backend,packages,dev}/**/*.test.ts"],
    globalSetup: "apps/backend/src/tests/support/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 2,
  },
});
