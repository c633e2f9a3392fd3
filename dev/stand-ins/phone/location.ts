import type { Locator } from "@/lib/device/location";

export function createTestLocator(): Locator {
  return { lastKnownPosition: async () => null };
}

export function createPreviewLocator(): Locator {
  return createTestLocator();
}
