import type { GiftBox } from "./gift.validator";

/** The server sends this word at each interval, and the phone sends it back. */
export const HEARTBEAT = "heartbeat";
export const HEARTBEAT_INTERVAL_MS = 30_000;

export interface PushAlert {
  title: string;
  body: string;
  /** The part of the Gift inbox that a tap opens. */
  box: GiftBox;
}

/** Tells a phone to read its gifts again, and what to show if the member should hear of it. */
export interface PushMessage {
  alert: PushAlert | null;
}

export const SILENT_PUSH: PushMessage = { alert: null };
