import type { PushMessage } from "@copita/validators/push";

export interface PushGateway {
  register(token: string): () => void;
  onReceive(handler: (message: PushMessage) => void): () => void;
}

export function createPushGateway(apiUrl: string): PushGateway {
  void apiUrl;
  return { register: () => () => {}, onReceive: () => () => {} };
}
