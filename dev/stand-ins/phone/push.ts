import type { GiftBox } from "@copita/validators/gift";
import type { PushMessage } from "@copita/validators/push";
import type { Access } from "@/lib/device/access";
import type { Notifier } from "@/lib/device/notifier";
import {
  createPushGateway,
  type PushGateway,
  type PushHandler,
} from "@/lib/device/push";

interface StandInNotifier extends Notifier {
  /** Before the app is running, this is the tap that starts it. */
  tap(box: GiftBox): void;
}

interface MemoryPush extends PushGateway {
  notifier: StandInNotifier;
  sent: PushMessage[];
  send(message: PushMessage): void;
}

/** It never grants access, so the app shows each alert in its own snackbar. */
function createStandInNotifier(): StandInNotifier {
  let access: Access = "askable";
  let handler: ((box: GiftBox) => void) | null = null;
  const earlyTaps: GiftBox[] = [];

  return {
    checkAccess: async () => access,
    askForAccess: async () => (access = "denied"),
    show: async () => {},
    onTap(next) {
      handler = next;
      for (const box of earlyTaps.splice(0)) next(box);
      return () => (handler = null);
    },
    tap(box) {
      if (handler) handler(box);
      else earlyTaps.push(box);
    },
  };
}

export function createMemoryPush(): MemoryPush {
  let isRegistered = false;
  let handler: PushHandler | null = null;
  const sent: PushMessage[] = [];

  return {
    notifier: createStandInNotifier(),
    sent,
    send(message) {
      sent.push(message);
      if (isRegistered) handler?.(message);
    },
    register() {
      isRegistered = true;
      return () => (isRegistered = false);
    },
    onReceive(next) {
      handler = next;
      return () => (handler = null);
    },
  };
}

export function createPreviewPush(apiUrl: string): PushGateway {
  return createPushGateway(apiUrl, createStandInNotifier());
}
