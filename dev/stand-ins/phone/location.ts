import type { Position } from "@copita/validators/position";
import type { Access } from "@/lib/device/access";
import type { Locator } from "@/lib/device/location";

const SOHO_IN_LONDON: Position = { lat: 51.5136, lng: -0.1318 };

interface LocatorSetting {
  access?: Access;
  /** What the member answers when the system asks. */
  answer?: Access;
  readPosition?: Locator["readPosition"];
}

export function createTestLocator({
  access = "askable",
  answer = "granted",
  readPosition = async () => SOHO_IN_LONDON,
}: LocatorSetting = {}): Locator {
  return {
    checkAccess: async () => access,
    async askForAccess() {
      if (access === "askable") access = answer;
      return access;
    },
    readPosition,
  };
}

/** The preview stands in London, where the demo members are active. */
export function createPreviewLocator(): Locator {
  return createTestLocator();
}
