import AsyncStorage from "@react-native-async-storage/async-storage";
import { STORED_SLICES } from "@/store/storage/format";
import { createPhoneStorage } from "@/store/storage/phone-storage";
import { createKillableStorage } from "../support/killable-storage";

const ANDROID_VALUE_LIMIT = 2_000_000;

beforeEach(() => AsyncStorage.clear());

function stateOf(owner: string, slices = {}) {
  return {
    ...Object.fromEntries(STORED_SLICES.map((name) => [name, { owner }])),
    ...slices,
  };
}

async function opened(keyValues = AsyncStorage) {
  const storage = createPhoneStorage(keyValues);
  await storage.read();
  return storage;
}

async function store(state) {
  await (await opened()).save(() => state);
}

const readAtNextStart = () => createPhoneStorage(AsyncStorage).read();

async function storedEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

test("a new phone has nothing stored", async () => {
  expect(await readAtNextStart()).toEqual({});
});

test("what version 1 stored opens whole", async () => {
  await AsyncStorage.multiSet([
    [
      "copita.index",
      '{"version":1,"parts":{"settings":["copita.part.a","copita.part.b"]}}',
    ],
    ["copita.part.a", '{"unit":"oz","redu'],
    ["copita.part.b", 'cedMotion":true}'],
  ]);

  expect(await readAtNextStart()).toMatchObject({
    settings: { unit: "oz", reducedMotion: true },
  });
});

test("a cellar of 10,000 bottles is stored in values that Android can read", async () => {
  const cellar = Array.from({ length: 10_000 }, (_, id) => ({
    id,
    note: "響".repeat(800),
  }));

  await store(stateOf("Sam", { cellar }));

  const sizes = (await storedEntries()).map(([, text]) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT);
  expect((await readAtNextStart()).cellar).toEqual(cellar);
});

test.each(["", "x"])("no emoji is cut in half after '%s'", async (start) => {
  await store(stateOf("Sam", { cellar: start + "🥃".repeat(300_000) }));

  for (const [, text] of await storedEntries())
    expect(text.isWellFormed()).toBe(true);
});

test("a save writes only the slices that changed", async () => {
  const storage = await opened();
  const state = stateOf("Sam");
  await storage.save(() => state);
  const keysBefore = await AsyncStorage.getAllKeys();

  await storage.save(() => ({ ...state, queue: "changed" }));

  expect(
    (await storedEntries()).filter(([key]) => !keysBefore.includes(key)),
  ).toEqual([[expect.any(String), '"changed"']]);
});

test("a save leaves nothing of the state before it", async () => {
  await store(stateOf("Sam"));
  await store(stateOf("Robin"));

  expect(String(await storedEntries())).not.toContain("Sam");
});

test("wherever a save is cut short, every slice is from the same moment", async () => {
  const outcomes = new Set();

  for (let calls = 0; calls < 3 * STORED_SLICES.length; calls++) {
    await store(stateOf("Sam"));
    void opened(createKillableStorage(calls)).then((storage) =>
      storage.save(() => stateOf("Robin")),
    );
    await new Promise((killed) => setTimeout(killed));
    outcomes.add(JSON.stringify(await readAtNextStart()));
  }

  expect([...outcomes].map((text) => JSON.parse(text))).toEqual([
    stateOf("Sam"),
    stateOf("Robin"),
  ]);
});

test("the save after a failed one catches up", async () => {
  const storage = await opened();
  const state = stateOf("Sam");
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("The disk is full"));
  await expect(storage.save(() => state)).rejects.toThrow("full");

  await storage.save(() => state);

  expect(await readAtNextStart()).toEqual(state);
});

test("nothing is saved after a read has failed", async () => {
  await store(stateOf("Sam"));
  const storage = createPhoneStorage(AsyncStorage);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("The disk is busy"));
  await expect(storage.read()).rejects.toThrow("busy");

  await storage.save(() => stateOf("nobody"));

  expect(await readAtNextStart()).toEqual(stateOf("Sam"));
});

test("one missing part fails the whole read", async () => {
  await store(stateOf("Sam"));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeItem(keys.find((key) => key.includes(".part.")));

  await expect(readAtNextStart()).rejects.toThrow("missing");
});

test("what a later release stored is not opened", async () => {
  await AsyncStorage.setItem("copita.index", '{"version":999,"parts":{}}');

  await expect(readAtNextStart()).rejects.toThrow("later release");
});
