import { act, screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "@/__tests__/support/app";
import { createPhone } from "@/__tests__/support/phone";
import { setUpServer } from "@/__tests__/support/server";
import { createTestLocator } from "../../../dev/stand-ins/phone/location";

const server = setUpServer();
const BARCODE = "012345678905";

test("acceptance 9: gin, triple sec and lemon juice list the recipes that need only those", async () => {
  const member = await server.addMember();
  for (const facts of [
    { name: "Test Gin", type: "gin" },
    { name: "Test Orange", type: "other", style: "triple sec" },
  ]) {
    const { id: spiritId } = await server.fixture("addSpirit", facts);
    await server.fixture("addCellarItem", { userId: member.id, spiritId });
  }
  await openApp(server, { member });

  await tap("Cocktails", "tab");
  await tap("Fill your pantry");
  await tap("Lemon juice", "checkbox");
  await tap("Back");

  expect(await screen.findByText("White Lady")).toBeOnTheScreen();
  expect(screen.getAllByText("You have everything")).toHaveLength(1);
  expect(screen.queryByText("Aviation")).not.toBeOnTheScreen();
});

test("acceptance 12: denying location gives the city picker, which leads to that city's list", async () => {
  const spirit = await server.fixture("addSpirit");
  await server.fixture("addSighting", {
    spiritId: spirit.id,
    lat: 48.86,
    lng: 2.35,
  });
  const location = createTestLocator({ answer: "denied" });
  await openApp(server, {
    member: await server.addMember(),
    phone: createPhone(server, { location }),
  });

  await tap("Nearby");
  await tap("Use my location");
  await type("Search cities", "paris france");
  await tap("Paris");

  expect(await screen.findByText("Popular around Paris")).toBeOnTheScreen();
  expect(await screen.findByText("1 member")).toBeOnTheScreen();
});

test("a scan made in the app appears in a neighbour's list", async () => {
  const spirit = await server.fixture("addSpirit", {
    barcodes: { [BARCODE]: 700 },
  });
  const neighbour = await server.addMember();
  const app = await openApp(server, {
    member: await server.addMember(),
    path: "/nearby",
  });
  await tap("Use my location");
  await tap("Count my activity nearby", "switch");

  await tap("Scan", "tab");
  await tap("Barcode", "radio");
  await act(async () => app.camera.see(BARCODE, "upc_a"));

  await waitFor(async () =>
    expect(
      await neighbour.call("GET", "/nearby?lat=51.55&lng=-0.1"),
    ).toMatchObject({
      spirits: [{ id: spirit.id, memberCount: 1 }],
    }),
  );
});
