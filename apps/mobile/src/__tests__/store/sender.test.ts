import { configureStore } from "@reduxjs/toolkit";
import { createSender } from "@/store/offline-queue/sender";
import { queueSlice, writeQueued } from "@/store/offline-queue/slice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function failure(status: number | null, retryAfterSeconds?: number) {
  return { status, reason: "test", message: "No.", retryAfterSeconds };
}

function queueOf(...ids: string[]) {
  const { dispatch, getState } = configureStore({
    reducer: queueSlice.reducer,
  });
  const send = jest.fn(async () => ({}));
  for (const id of ids) dispatch(writeQueued({ id }));

  return {
    send,
    dispatch,
    getState,
    sent: () => send.mock.calls.map(([write]) => write.id),
    sendWaiting: createSender({
      send,
      dispatch,
      canSend: () => true,
      firstInLine: () => getState().waiting[0],
    }),
  };
}

test("writes go once and in order, however often sending is asked for", async () => {
  const { sendWaiting, sent } = queueOf("a", "b", "c");

  await Promise.all([sendWaiting(), sendWaiting(), sendWaiting()]);

  expect(sent()).toEqual(["a", "b", "c"]);
});

test.each([null, 408, 500, 503])(
  "a write that fails with status %s keeps its place and is tried again",
  async (status) => {
    const { sendWaiting, send, sent } = queueOf("a", "b");
    send.mockRejectedValueOnce(failure(status));

    await sendWaiting();
    await jest.advanceTimersByTimeAsync(1000);

    expect(sent()).toEqual(["a", "a", "b"]);
  },
);

test("the wait between tries doubles, up to five minutes", async () => {
  const { sendWaiting, send } = queueOf("a");
  const times = [];
  send.mockImplementation(async () => {
    times.push(Date.now());
    throw failure(500);
  });

  await sendWaiting();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const waits = times.slice(1).map((time, i) => (time - times[i]) / 1000);
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test("asking again cuts short the wait after a network failure", async () => {
  const { sendWaiting, send, getState } = queueOf("a");
  send.mockRejectedValueOnce(failure(null));

  await sendWaiting();
  await sendWaiting();

  expect(getState().waiting).toEqual([]);
});

test("nothing cuts short the wait that a 429 asks for", async () => {
  const { sendWaiting, send, sent } = queueOf("a", "b");
  send.mockRejectedValueOnce(failure(429, 60));
  await sendWaiting();

  await jest.advanceTimersByTimeAsync(59_000);
  await sendWaiting();
  expect(sent()).toEqual(["a"]);

  await jest.advanceTimersByTimeAsync(1000);
  expect(sent()).toEqual(["a", "a", "b"]);
});

test.each([400, 403, 404, 409])(
  "a write that fails with status %s is set aside, and the rest go on",
  async (status) => {
    const { sendWaiting, send, getState } = queueOf("a", "b");
    send.mockRejectedValueOnce(failure(status));

    await sendWaiting();

    expect(getState()).toEqual({
      waiting: [],
      refused: [{ write: { id: "a" }, message: "No." }],
    });
  },
);

test("a refused write that is queued again is no longer refused", async () => {
  const { sendWaiting, send, dispatch, getState } = queueOf("a");
  send.mockRejectedValueOnce(failure(409));
  await sendWaiting();

  dispatch(writeQueued(getState().refused[0].write));

  expect(getState()).toEqual({ waiting: [{ id: "a" }], refused: [] });
});
