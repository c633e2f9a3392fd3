import { EventEmitter } from "node:events";
import type { PushMessage } from "@copita/validators/push";
import type { PushHub } from "@/gateways/push";

export interface MemoryPush extends PushHub {
  sent: { userId: string; message: PushMessage }[];
}

export function createMemoryPush(): MemoryPush {
  const members = new EventEmitter();
  const sent: MemoryPush["sent"] = [];
  return {
    sent,
    async send(userId, message) {
      sent.push({ userId, message });
      members.emit(userId, message);
    },
    listen(userId, handler) {
      members.on(userId, handler);
      return () => members.off(userId, handler);
    },
  };
}
