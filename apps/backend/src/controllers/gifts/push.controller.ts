import {
  HEARTBEAT,
  HEARTBEAT_INTERVAL_MS,
  type PushMessage,
  SILENT_PUSH,
} from "@copita/validators/push";
import { loggableStack } from "@/logging";
import type { Services } from "@/services";
import { findCallers } from "@/controllers/accounts/sessions.controller";

interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Relay {
  noteHeartbeat(): void;
  stop(): void;
}

/** Call it after the commit. Nothing waits for a push, and nothing fails with it. */
export function pushTo(
  { push, logger }: Services,
  userId: string,
  message: PushMessage,
): void {
  push
    .send(userId, message)
    .catch((error) =>
      logger.warn({ stack: loggableStack(error) }, "Push failed"),
    );
}

/** Has the members' phones read their gifts again, and show nothing. */
export function pushSilently(services: Services, userIds: string[]): void {
  for (const userId of new Set(userIds)) pushTo(services, userId, SILENT_PUSH);
}

/** Passes a member's pushes to one phone, for as long as the phone answers and its session lasts. */
export function relayPushes(
  services: Services,
  { userId, token }: { userId: string; token: string },
  socket: Socket,
): Relay {
  let hasAnswered = true;

  async function send(text: string): Promise<void> {
    // A session that cannot be checked counts as ended. The phone connects again.
    const [caller] = await findCallers(services, [token]).catch(() => []);
    if (caller) socket.send(text);
    else socket.close();
  }

  function beat(): void {
    if (!hasAnswered) return socket.close();
    hasAnswered = false;
    void send(HEARTBEAT);
  }

  const heartbeats = setInterval(beat, HEARTBEAT_INTERVAL_MS);
  const stopListening = services.push.listen(userId, (message) =>
    send(JSON.stringify(message)),
  );

  return {
    noteHeartbeat() {
      hasAnswered = true;
    },
    stop() {
      clearInterval(heartbeats);
      stopListening();
    },
  };
}
