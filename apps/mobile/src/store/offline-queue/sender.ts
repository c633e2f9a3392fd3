import type { UploadedPhoto } from "@copita/validators/photo";
import type { Dispatch } from "@reduxjs/toolkit";
import type { CallServer } from "@/lib/api/client";
import { type Failure, toFailure } from "@/lib/api/failure";
import { photoUpload } from "@/lib/api/photos";
import { type QueuedWrite, writeAccepted, writeRefused } from "./slice";

const FIRST_RETRY_SECONDS = 1;
const LONGEST_RETRY_SECONDS = 300;

/** Sends what waits, in order. Resolves once nothing does or a write has to be tried again later. */
export type SendWaiting = () => Promise<void>;

interface Queue {
  /** Nothing while the phone is offline or signed out. */
  nextWrite(): QueuedWrite | undefined;
  dispatch: Dispatch;
}

export function createSender(
  callServer: CallServer,
  { nextWrite, dispatch }: Queue,
): SendWaiting {
  let sending: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retrySeconds = FIRST_RETRY_SECONDS;

  function sendWaiting(): Promise<void> {
    clearTimeout(retryTimer);
    sending ??= sendInOrder().finally(() => (sending = null));
    return sending;
  }

  async function sendInOrder(): Promise<void> {
    for (let write = nextWrite(); write; write = nextWrite()) {
      try {
        dispatch(
          writeAccepted({ write, reply: await send(callServer, write) }),
        );
        retrySeconds = FIRST_RETRY_SECONDS;
      } catch (error) {
        const failure = toFailure(error);
        if (!isFinal(failure)) return retryLater(failure);
        dispatch(writeRefused({ write, message: failure.message }));
      }
    }
  }

  function retryLater({ retryAfterSeconds }: Failure): void {
    retryTimer = setTimeout(
      sendWaiting,
      (retryAfterSeconds ?? retrySeconds) * 1000,
    );
    retrySeconds = Math.min(retrySeconds * 2, LONGEST_RETRY_SECONDS);
  }

  return sendWaiting;
}

async function send(
  callServer: CallServer,
  { request, photo }: QueuedWrite,
): Promise<unknown> {
  if (!photo) return callServer(request);

  const { url } = await callServer<UploadedPhoto>(photoUpload(photo));
  return callServer({ ...request, body: { ...request.body, photoUrl: url } });
}

function isFinal({ status }: Failure): boolean {
  return status !== null && status < 500 && status !== 401 && status !== 429;
}
