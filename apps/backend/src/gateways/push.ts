import type { PushMessage } from "@copita/validators/push";

export interface PushHub {
  send(userId: string, message: PushMessage): Promise<void>;
  /** Returns the function that stops listening. */
  listen(userId: string, handler: (message: PushMessage) => void): () => void;
}
