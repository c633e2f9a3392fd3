import type { PushGateway } from "@/lib/device/push";

export function createMemoryPush(): PushGateway {
  return { register: () => () => {}, onReceive: () => () => {} };
}

export function createPreviewPush(apiUrl: string): PushGateway {
  void apiUrl;
  return createMemoryPush();
}
