import { screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { openApp, tap, type } from "@/__tests__/support/app";
import { createPhone } from "@/__tests__/support/phone";
import { setUpServer } from "@/__tests__/support/server";
import { DrawnMap } from "../../../../../dev/stand-ins/phone/DrawnMap";
import { createTestLocator } from "../../../../../dev/stand-ins/phone/location";

const server = setUpServer();

async function openNearby(locator = {}, device = {}) {
  const location = createTestLocator({ access: "granted", ...locator });
  return openApp(server, {
    member: await server.addMember(),
    path: "/nearby",
    phone: createPhone(server, { location, ...device }),
  });
}

async function addTwoBusySpots() {
  const { id: spiritId } = await server.fixture("addSpirit");
  for (const lat of [51.51, 51.51, 51.51, 51.52, 51.52, 51.52])
    await server.fixture("addSighting", { spiritId, lat, lng: -0.13 });
}

test("the system is not asked for location until Nearby has explained why", async () => {
  const app = await openNearby({ access: "askable" });

  await screen.findByText("What's popular around you");

  expect(await app.location.checkAccess()).toBe("askable");
});

test("markers that lie close share a pin, which opens when tapped", async () => {
  await addTwoBusySpots();
  await openNearby();

  await tap("2 busy spots");

  expect(
    await screen.findAllByRole("button", { name: /^3 members/ }),
  ).toHaveLength(2);
});

test("when the map fails, only the list shows", async () => {
  function FailingMap(props) {
    const { onUnavailable } = props;
    useEffect(() => onUnavailable(), [onUnavailable]);
    return <DrawnMap {...props} />;
  }
  await addTwoBusySpots();

  await openNearby({}, { Map: FailingMap });

  expect(await screen.findByText("6 members")).toBeOnTheScreen();
  expect(screen.queryByLabelText("2 busy spots")).not.toBeOnTheScreen();
});

test("a phone that cannot tell where it is gets the city picker", async () => {
  await openNearby({ readPosition: () => Promise.reject(new Error("Off")) });

  expect(await screen.findByText(/can't tell where you are/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Search cities")).toBeOnTheScreen();
});

test("the city picked last is offered again after a restart", async () => {
  const app = await openNearby({ access: "denied" });
  await type("Search cities", "kyoto");
  await tap("Kyoto");

  await app.restart();

  expect(await screen.findByText("Kyoto")).toBeOnTheScreen();
});

test("offline it says so, and loads once the connection is back", async () => {
  const first = await openNearby();
  await first.setOnline(false);
  const app = await first.restart();
  await screen.findByText("You're offline");

  await app.setOnline(true);

  expect(await screen.findByText("It's quiet here")).toBeOnTheScreen();
});
