import type { PushMessage } from "@copita/validators/push";
import type { Notifier } from "./notifier";
import { holdPushSocket } from "./push-socket";

export type PushHandler = (message: PushMessage) => void;

export interface PushGateway {
  /** Starts receiving for the session with this token. Returns the function that stops it. */
  register(token: string): () => void;
  /** Returns the function that removes the handler. */
  onReceive(handler: PushHandler): () => void;
  notifier: Notifier;
}

export function createPushGateway(
  apiUrl: string,
  notifier: Notifier,
): PushGateway {
  const handlers = new Set<PushHandler>();

  function receive(message: PushMessage): void {
    for (const handler of handlers) handler(message);
    // The gift is in the inbox whether or not this shows.
    if (message.alert) notifier.show(message.alert).catch(() => {});
  }

  return {
    notifier,
    register: (token) => holdPushSocket(apiUrl, token, receive),
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
