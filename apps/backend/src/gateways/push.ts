import { EventEmitter } from "node:events";
import { type PushMessage, SILENT_PUSH } from "@copita/validators/push";
import type pg from "pg";
import { listenToChannel } from "./database-channel";

const CHANNEL = "push";

export interface PushHub {
  send(userId: string, message: PushMessage): Promise<void>;
  /** Returns the function that stops listening. */
  listen(userId: string, handler: (message: PushMessage) => void): () => void;
}

interface RunningPushHub extends PushHub {
  close(): Promise<void>;
}

interface Envelope {
  userId: string;
  message: PushMessage;
}

/** Sends through PostgreSQL, so that a member is reached on whichever instance holds their connection. */
export async function startPushHub(pool: pg.Pool): Promise<RunningPushHub> {
  const members = new EventEmitter().setMaxListeners(0);

  const close = await listenToChannel(pool, CHANNEL, {
    onPayload(payload) {
      const { userId, message }: Envelope = JSON.parse(payload);
      members.emit(userId, message);
    },
    onResumed() {
      for (const userId of members.eventNames())
        members.emit(userId, SILENT_PUSH);
    },
  });

  return {
    close,
    async send(userId, message) {
      const envelope: Envelope = { userId, message };
      await pool.query("SELECT pg_notify($1, $2)", [
        CHANNEL,
        JSON.stringify(envelope),
      ]);
    },
    listen(userId, handler) {
      members.on(userId, handler);
      return () => members.off(userId, handler);
    },
  };
}
