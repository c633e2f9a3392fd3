import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";

const server = setUpServer();
const AFTER_ONE_POUR = "660 of 700 ml · 16 pours left";

async function openCellarWithOpenBottle() {
  const member = await server.addMember();
  await server.fixture("addCellarItem", { userId: member.id, state: "open" });
  const app = await openApp(server, { member, path: "/cellar" });
  await screen.findByText("700 of 700 ml · 17 pours left");
  return { member, app };
}

async function logUsualPour() {
  await tap(/^Log pour: /);
  await tap("Log pour");
}

function expectOnServer(member, items: object[]) {
  return waitFor(async () =>
    expect(await member.call("GET", "/cellar")).toMatchObject({ items }),
  );
}

test("acceptance 6: a 40 ml pour from an open 700 ml bottle leaves 660 ml and 16 pours", async () => {
  const { member } = await openCellarWithOpenBottle();

  await logUsualPour();

  expect(await screen.findByText(AFTER_ONE_POUR)).toBeOnTheScreen();
  await expectOnServer(member, [{ remainingMl: 660 }]);
});

test("acceptance 11: a pour logged in airplane mode syncs on reconnecting", async () => {
  const { member, app } = await openCellarWithOpenBottle();
  await app.setOnline(false);
  await logUsualPour();
  await screen.findByText("1 change waiting to sync");
  await expectOnServer(member, [{ remainingMl: 700 }]);

  await app.setOnline(true);

  await expectOnServer(member, [{ remainingMl: 660 }]);
  expect(screen.getByText(AFTER_ONE_POUR)).toBeOnTheScreen();
});

test("the cellar and its waiting pour open at a cold start with no network", async () => {
  const { app } = await openCellarWithOpenBottle();
  await app.setOnline(false);
  await logUsualPour();

  await app.restart();

  expect(await screen.findByText(AFTER_ONE_POUR)).toBeOnTheScreen();
});

test("a bottle added from a spirit's page has the size that is usual in the member's country", async () => {
  const member = await server.addMember({ country: "US" });
  const spirit = await server.fixture("addSpirit");
  await openApp(server, { member, path: `/spirit/${spirit.id}` });

  await tap("Add to cellar");

  expect(await screen.findByText("In your cellar: 1 sealed")).toBeOnTheScreen();
  await expectOnServer(member, [{ spiritId: spirit.id, bottleMl: 750 }]);
});
