import { roundPosition } from "@copita/common/position";
import type { Position } from "@copita/validators/position";
import type { Locator } from "@/lib/device/location";

/** Where the phone is, to about a kilometre, or null if it may not or cannot say in time. Never asks. */
export function readRoughPosition(
  locator: Locator,
  patienceMs: number,
): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), patienceMs);
    readIfAllowed(locator)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function readIfAllowed(locator: Locator): Promise<Position | null> {
  if ((await locator.checkAccess()) !== "granted") return null;
  return roundPosition(await locator.readPosition());
}
