import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { createPhone } from "../support/phone";
import { setUpServer } from "../support/server";
import { setUpUnreliableNetwork } from "../support/unreliable-network";

const server = setUpServer();
const network = setUpUnreliableNetwork(server);
const FULL = "700 of 700 ml · 17 pours left";
let member, bottle, phone;

beforeEach(async () => {
  member = await server.addMember();
  bottle = await server.fixture("addCellarItem", {
    userId: member.id,
    state: "open",
  });
  phone = createPhone(network);
});

const openCellar = () => openApp(server, { member, phone, path: "/cellar" });

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function pourOffline() {
  const app = await openCellar();
  await tap(/^Log pour: /);
  await app.setOnline(false);
  await tap("Log pour");
  return app;
}

test("the cellar stays on screen while requests hang", async () => {
  const app = await openCellar();
  await expectText(FULL);
  network.usualFate = "hangs";

  await app.restart();

  await expectText(FULL);
});

test("a cellar that could never be read offers another try, and does not look empty", async () => {
  network.usualFate = "dropped";
  await openCellar();
  await expectText("That didn't load");
  network.usualFate = "arrives";

  await tap("Try again");

  await expectText(FULL);
});

test("a waiting pour can be discarded", async () => {
  await pourOffline();
  await tap("1 change waiting to sync");

  await tap(/^Discard: Pour 40 ml of Glen Test/);
  await tap("Discard");
  await tap("Back");

  await expectText(FULL);
});

describe("a pour that is refused because of a gift", () => {
  let gift;

  beforeEach(async () => {
    const app = await pourOffline();
    gift = await member.call("POST", "/gifts", {
      toUserId: (await server.addMember()).id,
      spiritId: bottle.spiritId,
      sourceCellarItemId: bottle.id,
    });
    await app.setOnline(true);
    await tap("See why");
    await expectText(/This bottle is reserved for a gift/);
  });

  test("can be tried again", async () => {
    await member.call("POST", `/gifts/${gift.id}/cancel`);

    await tap(/^Try again: Pour/);

    await expectText("Everything is synced");
    expect(await member.call("GET", "/cellar")).toMatchObject({
      items: [{ remainingMl: 660 }],
    });
  });

  test("can be dismissed", async () => {
    await tap(/^Dismiss: Pour/);

    await expectText("Everything is synced");
  });
});

test("signing out warns of a change that has not synced", async () => {
  const app = await pourOffline();
  await app.restart("/settings");

  await tap("Sign out");

  await expectText(/You would lose 1 change not yet synced/);
});

describe("when what is stored cannot be read at the start", () => {
  beforeEach(async () => {
    const app = await pourOffline();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error("The disk is busy"));
    await app.restart();
  });

  test("another try finds all of it", async () => {
    await tap("Try again");

    await expectText("660 of 700 ml · 16 pours left");
  });

  test("the member can start afresh", async () => {
    await tap("Start afresh");
    await tap("Erase and start");

    await expectText("Birth date");
  });
});
