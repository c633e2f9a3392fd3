import {
  HEARTBEAT,
  HEARTBEAT_INTERVAL_MS,
  SILENT_PUSH,
} from "@copita/validators/push";
import { createPushGateway } from "@/lib/device/push";

const ALERT = {
  title: "Isla sent you a gift",
  body: "Open it.",
  box: "waiting",
};

let sockets: ScriptedSocket[];

class ScriptedSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    sockets.push(this);
  }
}

function register() {
  const notifier = { show: jest.fn(async () => {}) };
  const handler = jest.fn();
  const gateway = createPushGateway("https://copita.example", notifier);
  gateway.onReceive(handler);
  return { notifier, handler, stop: gateway.register("secret") };
}

/** Drops the connection, and gives the time until the next try. */
function drop() {
  const droppedAt = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = ScriptedSocket;
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test("the token travels as a protocol and not in the address", () => {
  register();

  expect(sockets).toMatchObject([
    { url: "wss://copita.example/push", protocols: ["bearer", "secret"] },
  ]);
});

test("an alert raises a notification", () => {
  const { notifier } = register();

  sockets[0].onmessage({ data: JSON.stringify({ alert: ALERT }) });

  expect(notifier.show).toHaveBeenCalledWith(ALERT);
});

test("a silent push reaches only the handler", () => {
  const { notifier, handler } = register();

  sockets[0].onmessage({ data: JSON.stringify(SILENT_PUSH) });

  expect(handler).toHaveBeenCalledWith(SILENT_PUSH);
  expect(notifier.show).not.toHaveBeenCalled();
});

test("heartbeats are answered and keep the connection", () => {
  register();

  for (let beat = 0; beat < 5; beat++) {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    sockets[0].onmessage({ data: HEARTBEAT });
  }

  expect(sockets[0].send).toHaveBeenCalledTimes(5);
  expect(sockets).toHaveLength(1);
});

test("a connection that falls silent is replaced", () => {
  register();

  jest.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("each failed try waits twice as long, up to a minute", () => {
  register();

  const seconds = Array.from({ length: 8 }, () => drop() / 1000);

  expect(seconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test("the app catches up once a dropped connection is back", () => {
  const { handler } = register();
  drop();

  sockets[1].onopen();

  expect(handler).toHaveBeenCalledWith(SILENT_PUSH);
});

test("nothing reconnects after the session stops receiving", () => {
  const { stop } = register();
  sockets[0].onclose();

  stop();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
