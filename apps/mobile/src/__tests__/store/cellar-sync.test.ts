import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { selectCellarItem, selectCellarItems } from "@/store/cellar/selectors";
import {
  addBottle,
  editBottle,
  logPour,
  refreshCellar,
} from "@/store/cellar/thunks";
import { queueWrite, sendQueuedWrites } from "@/store/offline-queue/thunks";
import { leaveAccount, verifyCode } from "@/store/session/thunks";
import { createPhone } from "../support/phone";
import { setUpServer } from "../support/server";
import { setUpUnreliableNetwork } from "../support/unreliable-network";

const server = setUpServer();
const network = setUpUnreliableNetwork(server);

let member, bottle, phone, store;

beforeEach(async () => {
  member = await server.addMember();
  bottle = await server.fixture("addCellarItem", {
    userId: member.id,
    state: "open",
  });
  phone = createPhone(network);
  store = await phone.start(member);
  await store.dispatch(refreshCellar());
});

const shown = (id = bottle.id) => selectCellarItem(store.getState(), id);
const queue = () => store.getState().queue;

async function onServer(id = bottle.id) {
  const { items } = await member.call("GET", "/cellar");
  return items.find((item) => item.id === id);
}

async function reconnect() {
  await phone.setOnline(true);
  await store.dispatch(sendQueuedWrites());
}

async function signIn({ authId: email, call }) {
  await call("POST", "/auth/code", { email });
  await store.dispatch(
    verifyCode({ email, code: await server.codeMailedTo(email) }),
  );
}

function watchLevels() {
  const levels = new Set();
  store.subscribe(() => levels.add(shown().remainingMl));
  return levels;
}

test("a pour whose reply is lost shows throughout and counts once", async () => {
  const levels = watchLevels();
  network.fates = ["replyLost"];

  await store.dispatch(logPour(bottle, 40));
  await store.dispatch(sendQueuedWrites());
  expect(queue().waiting).toHaveLength(1);
  await store.dispatch(refreshCellar());

  expect([...levels]).toEqual([660]);
  expect(await onServer()).toMatchObject({ pours: [{ ml: 40 }] });
});

test("a read that a later one overtook does not bring back a bottle that has gone", async () => {
  network.fates = [
    async () => {
      await member.call("DELETE", `/cellar/${bottle.id}`);
      await store.dispatch(refreshCellar());
    },
  ];

  await store.dispatch(refreshCellar());

  expect(shown()).toBeUndefined();
});

test("a read that was answered before a pour does not take the pour back", async () => {
  const levels = watchLevels();
  network.fates = [
    async () => {
      await store.dispatch(logPour(bottle, 40));
      await store.dispatch(sendQueuedWrites());
    },
  ];

  await store.dispatch(refreshCellar());

  expect([...levels]).toEqual([660]);
});

test("an edit whose reply is lost does not undo another phone's later pour", async () => {
  network.fates = ["replyLost"];
  await store.dispatch(editBottle(bottle, { remainingMl: 500 }));
  await store.dispatch(sendQueuedWrites());
  await member.call("POST", "/cellar/pours", {
    id: crypto.randomUUID(),
    cellarItemId: bottle.id,
    ml: 40,
  });

  await store.dispatch(sendQueuedWrites());

  expect(shown().remainingMl).toBe(460);
});

test("an add, an opening and a pour made offline all arrive after the app is killed", async () => {
  await phone.setOnline(false);
  const added = await store.dispatch(addBottle(bottle.spirit, "collection"));
  await store.dispatch(editBottle(added, { state: "open" }));
  await store.dispatch(logPour(added, 40));
  phone.kill();

  store = await phone.start();
  expect(queue().waiting).toHaveLength(3);
  await reconnect();

  expect(queue()).toEqual({ waiting: [], refused: [] });
  expect(await onServer(added.id)).toMatchObject({ remainingMl: 660 });
});

describe("a pour from a bottle that was deleted elsewhere", () => {
  let later;

  beforeEach(async () => {
    await phone.setOnline(false);
    await store.dispatch(logPour(bottle, 40));
    later = await store.dispatch(addBottle(bottle.spirit, "wishlist"));
    await member.call("DELETE", `/cellar/${bottle.id}`);
    await reconnect();
  });

  test("is set aside with the reason", () => {
    expect(queue().refused).toMatchObject([
      { message: "This bottle is no longer in your cellar." },
    ]);
  });

  test("blocks nothing", async () => {
    expect(await onServer(later.id)).toBeDefined();
  });

  test("leaves the bottle gone from the server and the phone", async () => {
    expect(await onServer()).toBeUndefined();
    await waitFor(() => expect(shown()).toBeUndefined());
  });
});

test("a wish that another phone made first shows once", async () => {
  await server.fixture("addCellarItem", {
    userId: member.id,
    spiritId: bottle.spiritId,
    list: "wishlist",
  });

  await store.dispatch(addBottle(bottle.spirit, "wishlist"));
  await store.dispatch(sendQueuedWrites());

  expect(selectCellarItems(store.getState()).map(({ list }) => list)).toEqual([
    "collection",
    "wishlist",
  ]);
});

test("a write whose photo has vanished is set aside, and the rest go on", async () => {
  await store.dispatch(
    queueWrite({
      label: "Review",
      request: { method: "POST", url: "/reviews", body: {} },
      photo: { uri: "gone.jpg", name: "gone.jpg", type: "image/jpeg" },
      change: { type: "test" },
    }),
  );
  await store.dispatch(logPour(bottle, 40));
  await store.dispatch(sendQueuedWrites());

  expect(queue()).toMatchObject({
    waiting: [],
    refused: [{ message: expect.stringContaining("photo") }],
  });
});

test("a pour leaves every other bottle the same object, waiting changes or not", async () => {
  await phone.setOnline(false);
  const other = await store.dispatch(addBottle(bottle.spirit, "collection"));
  await store.dispatch(logPour(other, 40));
  const before = shown(other.id);

  await store.dispatch(logPour(bottle, 40));

  expect(shown(other.id)).toBe(before);
});

describe("when the sign-in has ended on the server, a waiting pour", () => {
  beforeEach(async () => {
    await member.call("DELETE", "/me/session");
    await store.dispatch(logPour(bottle, 40));
    await store.dispatch(sendQueuedWrites());
  });

  test("is sent once the same member is back", async () => {
    expect(queue().waiting).toHaveLength(1);

    await signIn(member);
    await store.dispatch(refreshCellar());

    expect(shown().remainingMl).toBe(660);
  });

  test("is not left for another member", async () => {
    await signIn(await server.addMember());

    expect(queue()).toEqual({ waiting: [], refused: [] });
    expect(selectCellarItems(store.getState())).toEqual([]);
  });
});

test("signing out leaves nothing of the cellar or its queue in storage", async () => {
  await phone.setOnline(false);
  await store.dispatch(logPour(bottle, 40));

  await store.dispatch(leaveAccount());
  await phone.stop();

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(stored)).not.toContain(bottle.id);
});
