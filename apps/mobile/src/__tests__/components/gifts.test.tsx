import { act, screen, waitFor } from "@testing-library/react-native";
import { selectCellarItems } from "@/store/cellar/selectors";
import { doubleTap, openApp, tap, type } from "../support/app";
import { createPhone } from "../support/phone";
import { setUpServer } from "../support/server";

const server = setUpServer();
let giver, recipient, bottle;

beforeEach(async () => {
  giver = await server.addMember({ displayName: "Isla" });
  recipient = await server.addMember({ displayName: "Mateo" });
  bottle = await server.fixture("addCellarItem", {
    userId: giver.id,
    remainingMl: 420,
  });
});

function offerBottle() {
  return giver.call("POST", "/gifts", {
    toUserId: recipient.id,
    spiritId: bottle.spiritId,
    sourceCellarItemId: bottle.id,
  });
}

async function deliverLastPush(app) {
  const { message } = (await server.pushes()).at(-1);
  await act(async () => app.push.send(message));
}

function cellarSettlesAt(app, items) {
  return waitFor(() =>
    expect(selectCellarItems(app.store.getState())).toMatchObject(items),
  );
}

describe("a push", () => {
  test("puts a count on the Cellar tab", async () => {
    const app = await openApp(server, { member: recipient });
    await screen.findByText(bottle.spirit.name);
    await offerBottle();

    await deliverLastPush(app);

    expect(
      await screen.findByRole("tab", { name: "Cellar, 1 gift waiting" }),
    ).toBeOnTheScreen();
  });

  test("leads to the inbox from the snackbar when notifications are off", async () => {
    await offerBottle();
    const app = await openApp(server, { member: recipient });

    await deliverLastPush(app);
    await tap("View");

    expect(await screen.findByText("420 of 700 ml left")).toBeOnTheScreen();
  });

  test("of an acceptance takes the bottle off the giver's phone", async () => {
    const gift = await offerBottle();
    const app = await openApp(server, { member: giver });
    await cellarSettlesAt(app, [{ isReserved: true }]);
    await recipient.call("POST", `/gifts/${gift.id}/accept`);

    await deliverLastPush(app);

    await cellarSettlesAt(app, []);
  });
});

test("the tap on a notification that starts the app opens the inbox", async () => {
  await offerBottle();
  const phone = createPhone(server);
  phone.device.push.notifier.tap("waiting");

  await openApp(server, { member: recipient, phone });

  expect(await screen.findByText(/From Isla/)).toBeOnTheScreen();
});

test("the tap on a notification during an editor opens no second set of tabs", async () => {
  await offerBottle();
  const { push } = await openApp(server, {
    member: recipient,
    path: "/profile",
  });
  await tap(/My taste/);

  await act(async () => push.notifier.tap("waiting"));

  await screen.findByText(/From Isla/);
  expect(
    screen.getAllByText("Cocktails", { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test("a double tap on a recipient goes on by one step", async () => {
  await openApp(server, { member: giver, path: "/gift" });
  await type("Search members", "mateo");

  await doubleTap(/Mateo/);
  await tap("Back");

  expect(screen.getByLabelText("Search members")).toBeOnTheScreen();
});

test("Ideas offers popular bottles while too few have a score", async () => {
  await server.fixture("addSpirit", { name: "Mezcal Test", type: "mezcal" });
  await recipient.call("PATCH", "/me", {
    shareTaste: true,
    taste: { smoky: 5 },
  });

  await openApp(server, {
    member: giver,
    path: `/gift?toUserId=${recipient.id}`,
  });

  await screen.findByText("Popular in their style");
  expect(screen.getByText("Mezcal Test")).toBeOnTheScreen();
});

test("cancelling a sent gift frees its bottle", async () => {
  await offerBottle();
  const app = await openApp(server, { member: giver, path: "/gift-inbox" });

  await tap("Sent", "tab");
  await tap(`Cancel ${bottle.spirit.name}`);
  await tap("Cancel gift");

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  await cellarSettlesAt(app, [{ isReserved: false }]);
});

test("declining a gift empties the inbox", async () => {
  await offerBottle();
  await openApp(server, { member: recipient, path: "/gift-inbox" });

  await tap(`Decline ${bottle.spirit.name}`);
  await tap("Decline gift");

  expect(await screen.findByText("No gifts waiting")).toBeOnTheScreen();
});

test("accepting a gift that was just cancelled says so", async () => {
  const gift = await offerBottle();
  await openApp(server, { member: recipient, path: "/gift-inbox" });
  await screen.findByText(/From Isla/);
  await giver.call("POST", `/gifts/${gift.id}/cancel`);

  await tap(/^Accept/);

  expect(
    await screen.findByText("That gift has already been cancelled."),
  ).toBeOnTheScreen();
});

describe("offline", () => {
  test.each(["/gift", "/gift-inbox"])("%s says so", async (path) => {
    const phone = createPhone(server);
    await phone.setOnline(false);

    await openApp(server, { member: giver, path, phone });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test("a gift keeps its message until it can be sent", async () => {
    const path = `/gift?toUserId=${recipient.id}&spiritId=${bottle.spiritId}`;
    const app = await openApp(server, { member: giver, path });
    await type("Message", "Cheers");
    await app.setOnline(false);
    await tap("Send gift");
    await screen.findByText("You're offline. Connect and try again.");

    await app.setOnline(true);
    await tap("Send gift");

    await screen.findByRole("tab", { name: "Explore" });
    expect((await recipient.call("GET", "/gifts")).items).toMatchObject([
      { message: "Cheers" },
    ]);
  });
});
