import { act, screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "@/__tests__/support/app";
import { createPhone } from "@/__tests__/support/phone";
import { setUpServer } from "@/__tests__/support/server";

const server = setUpServer();
const BARCODE = "012345678905";
const TWELVE = "Glen Test 12 Year Old";
const EIGHTEEN = "Glen Test 18 Year Old";

let member;
beforeEach(async () => {
  member = await server.addMember();
});

function openScan(phone = createPhone(server)) {
  return openApp(server, { member, path: "/scan", phone });
}

async function showBarcode(app, frames = 1) {
  await tap("Barcode", "radio");
  for (let frame = 0; frame < frames; frame++)
    await act(async () => app.camera.see(BARCODE, "upc_a"));
}

async function photograph(app, fileName: string) {
  app.photos.offer(fileName);
  await tap("Take photo");
}

function findPageOf(name: string) {
  return screen.findByRole("heading", { name });
}

async function lxr() {
  return (await member.call("GET", "/me")).lxr;
}

test("acceptance 2: a stored barcode opens its Spirit page and earns 5 LXR", async () => {
  await server.fixture("addSpirit", {
    name: TWELVE,
    barcodes: { [BARCODE]: 700 },
  });

  await showBarcode(await openScan());

  expect(await findPageOf(TWELVE)).toBeOnTheScreen();
  await waitFor(async () => expect(await lxr()).toBe(5));
});

test("acceptance 3: an unknown label offers Search by name and Suggest new spirit", async () => {
  await photograph(await openScan(), "unknown-bottle.jpg");

  expect(
    await screen.findByRole("button", { name: "Search by name" }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Suggest new spirit" }),
  ).toBeOnTheScreen();
});

test("a barcode seen in thirty frames is scanned once", async () => {
  await server.fixture("addSpirit", {
    name: TWELVE,
    barcodes: { [BARCODE]: 700 },
  });

  await showBarcode(await openScan(), 30);

  await findPageOf(TWELVE);
  await waitFor(async () => expect(await lxr()).toBe(5));
});

test("going back from a scanned page resumes scanning", async () => {
  await server.fixture("addSpirit", {
    name: TWELVE,
    barcodes: { [BARCODE]: 700 },
  });
  const app = await openScan();
  await showBarcode(app);
  await findPageOf(TWELVE);

  await tap("Back");
  await showBarcode(app);

  await findPageOf(TWELVE);
  expect(await lxr()).toBe(10);
});

test("a candidate picked from the sheet opens its page", async () => {
  await server.fixture("addSpirit", { name: TWELVE });
  await server.fixture("addSpirit", { name: EIGHTEEN });

  await photograph(await openScan(), "glen-test.jpg");
  await tap(new RegExp(EIGHTEEN));

  expect(await findPageOf(EIGHTEEN)).toBeOnTheScreen();
});

test("Not this bottle? leads back to the other choices", async () => {
  await server.fixture("addSpirit", { name: TWELVE });
  await photograph(await openScan(), "glen-test.jpg");

  await tap("Not this bottle?");

  expect(
    await screen.findByRole("button", { name: "Search by name" }),
  ).toBeOnTheScreen();
});

test("an unknown barcode is suggested for the bottle whose label is then picked", async () => {
  await server.fixture("addSpirit", { name: TWELVE });
  const app = await openScan();

  await showBarcode(app);
  await tap("Scan the label instead");
  await photograph(app, "glen-test.jpg");
  await tap(new RegExp(TWELVE));

  await waitFor(async () => {
    const { items } = await member.call("GET", "/suggestions");
    expect(items).toMatchObject([
      { barcode: `00${BARCODE}`, spirit: { name: TWELVE } },
    ]);
  });
});

test("with the camera denied, a typed barcode still opens its page", async () => {
  await server.fixture("addSpirit", {
    name: TWELVE,
    barcodes: { [BARCODE]: 700 },
  });
  const phone = createPhone(server);
  phone.device.camera.access = "denied";
  await openScan(phone);

  await tap("Type barcode");
  await type("Barcode number", "0 12345 67890 5");
  await tap("Find bottle");

  expect(await findPageOf(TWELVE)).toBeOnTheScreen();
});
