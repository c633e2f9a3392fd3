import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, vi } from "vitest";
import { listen } from "@/http-server";
import { test } from "@/tests/support/test";
import type { TestApi } from "@/tests/support/test-api";
import { withDevRoutes } from "../backend/dev-routes";
import {
  answerAgeGate,
  launchChromium,
  openPhonePage,
  proveAddress,
} from "./preview";

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function startPreview(api: TestApi) {
  const server = await listen(withDevRoutes(api.router, api.mailbox), {
    port: 0,
    hostname: "127.0.0.1",
  });
  onTestFinished(server.close);

  const port = await freePort();
  const expo = spawn(
    process.execPath,
    [
      "node_modules/expo/bin/cli",
      "start",
      "dev/mobile",
      "--localhost",
      "--port",
      String(port),
    ],
    {
      stdio: "ignore",
      env: {
        ...process.env,
        NODE_ENV: "development",
        EXPO_PUBLIC_API_PORT: String(server.port),
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  onTestFinished(() => void expo.kill());

  const preview = {
    appUrl: `http://localhost:${port}`,
    apiUrl: `http://127.0.0.1:${server.port}`,
  };
  await vi.waitFor(() => fetch(`${preview.appUrl}/status`), {
    timeout: 120_000,
    interval: 500,
  });
  return preview;
}

test(
  "a new member signs up in the browser preview",
  { timeout: 600_000 },
  async ({ api }) => {
    const preview = await startPreview(api);
    const browser = await launchChromium();
    onTestFinished(() => browser.close());
    const page = await openPhonePage(browser, preview);

    await answerAgeGate(page, "23041990");
    await proveAddress(page, preview, "taster@example.com");
    await page.getByLabel("Display name").fill("Robin");
    await page.getByRole("button", { name: "Create account" }).click();
    await page.getByRole("button", { name: "Skip" }).click();
    await page.getByRole("heading", { name: "Explore" }).waitFor();

    expect(
      await api.db
        .selectFrom("users")
        .select(["displayName", "birthDate", "country"])
        .execute(),
    ).toEqual([
      { displayName: "Robin", birthDate: "1990-04-23", country: "GB" },
    ]);
  },
);
