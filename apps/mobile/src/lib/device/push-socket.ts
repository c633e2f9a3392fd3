import {
  HEARTBEAT,
  HEARTBEAT_INTERVAL_MS,
  type PushMessage,
  SILENT_PUSH,
} from "@copita/validators/push";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const LONGEST_SILENCE_MS = 2 * HEARTBEAT_INTERVAL_MS;

/** Stays connected to the server, through drops and silences, until the returned function is called. */
export function holdPushSocket(
  apiUrl: string,
  token: string,
  onPush: (message: PushMessage) => void,
): () => void {
  let socket: WebSocket;
  let nextStep: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect(): void {
    // Not in the address, which proxies write to their logs.
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/push`, [
      "bearer",
      token,
    ]);
    socket.onopen = catchUp;
    socket.onmessage = ({ data }) => receive(data);
    socket.onclose = reconnectLater;
    schedule(reconnectLater, LONGEST_SILENCE_MS);
  }

  function catchUp(): void {
    if (failures > 0) onPush(SILENT_PUSH);
    failures = 0;
  }

  function receive(text: string): void {
    schedule(reconnectLater, LONGEST_SILENCE_MS);
    if (text === HEARTBEAT) socket.send(HEARTBEAT);
    else onPush(JSON.parse(text));
  }

  function reconnectLater(): void {
    disconnect();
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    // Spread out, so that a server that restarts does not get every phone back at once.
    schedule(connect, longest * (1 - Math.random() / 2));
  }

  function schedule(step: () => void, ms: number): void {
    clearTimeout(nextStep);
    nextStep = setTimeout(step, ms);
  }

  function disconnect(): void {
    clearTimeout(nextStep);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return disconnect;
}
