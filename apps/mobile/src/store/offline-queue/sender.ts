import type { Dispatch } from "@reduxjs/toolkit";
import { type Failure, toFailure } from "@/lib/api/failure";
import { type QueuedWrite, writeAccepted, writeRefused } from "./slice";

const FIRST_RETRY_SECONDS = 1;
const LONGEST_RETRY_SECONDS = 300;

const SIGNED_OUT = 401;
const TIMED_OUT = 408;
const TOO_MANY_REQUESTS = 429;

/** Sends what waits, in order. Resolves once nothing does or a write has to be tried again later. */
export type SendWaiting = () => Promise<void>;

interface Queue {
  /** False while the phone is offline or signed out. */
  canSend(): boolean;
  firstInLine(): QueuedWrite | undefined;
  send(write: QueuedWrite): Promise<unknown>;
  dispatch: Dispatch;
}

export function createSender(queue: Queue): SendWaiting {
  let sending: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retrySeconds = FIRST_RETRY_SECONDS;
  /** The write that the server told to wait. Only the timer may send it again. */
  let held: QueuedWrite | null = null;

  async function sendWaiting(): Promise<void> {
    if (sending) return sending;
    if (queue.firstInLine() === held) return;

    held = null;
    clearTimeout(retryTimer);
    if (nextWrite()) sending = sendInOrder();
    await sending;
  }

  function nextWrite(): QueuedWrite | undefined {
    return queue.canSend() ? queue.firstInLine() : undefined;
  }

  async function sendInOrder(): Promise<void> {
    for (let write = nextWrite(); write; write = nextWrite()) {
      try {
        const reply = await queue.send(write);
        queue.dispatch(writeAccepted({ write, reply }));
      } catch (error) {
        const failure = toFailure(error);
        if (isTemporary(failure)) {
          retryLater(write, failure);
          break;
        }
        queue.dispatch(writeRefused({ write, message: failure.message }));
      }
      retrySeconds = FIRST_RETRY_SECONDS;
    }
    sending = null;
  }

  function retryLater(write: QueuedWrite, failure: Failure): void {
    // Reconnecting or signing in starts the queue again.
    if (!queue.canSend()) return;
    if (failure.status === TOO_MANY_REQUESTS) held = write;

    const seconds = Math.max(failure.retryAfterSeconds ?? 0, retrySeconds);
    retrySeconds = Math.min(retrySeconds * 2, LONGEST_RETRY_SECONDS);
    retryTimer = setTimeout(() => {
      held = null;
      void sendWaiting();
    }, seconds * 1000);
  }

  return sendWaiting;
}

function isTemporary({ status }: Failure): boolean {
  return (
    status === null ||
    status >= 500 ||
    [SIGNED_OUT, TIMED_OUT, TOO_MANY_REQUESTS].includes(status)
  );
}
