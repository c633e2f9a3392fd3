import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "@/__tests__/support/app";
import { createPhone } from "@/__tests__/support/phone";
import { setUpServer } from "@/__tests__/support/server";
import { selectCellarItems } from "@/store/cellar/selectors";

const server = setUpServer();
const SMOKE = { peaty: 5, smoky: 5 };

/** Isla owns a smoky bottle that would suit both her and Mateo. */
async function addGiverAndRecipient({ shareTaste = false } = {}) {
  const giver = await server.addMember({
    displayName: "Isla",
    taste: { smoky: 5 },
  });
  const recipient = await server.addMember({
    displayName: "Mateo",
    taste: SMOKE,
    shareTaste,
  });
  const spirit = await server.fixture("addSpirit", {
    name: "Kiln Smoke",
    ratingAvg: 4,
    ratingCount: 3,
    communityAroma: SMOKE,
  });
  await server.fixture("addCellarItem", {
    userId: giver.id,
    spiritId: spirit.id,
  });
  return { giver, recipient };
}

async function openGiftToMateo(giver) {
  const phone = createPhone(server);
  await openApp(server, { member: giver, path: "/gift", phone });
  await type("Search members", "mat");
  await tap(/Mateo/);
  return phone;
}

test("acceptance 7: a recipient with sharing off has no scores and no Ideas tab", async () => {
  const { giver } = await addGiverAndRecipient({ shareTaste: false });

  await openGiftToMateo(giver);

  for (const source of ["My cellar", "Catalog"]) {
    await tap(source, "tab");
    await screen.findByText("Kiln Smoke");
    expect(screen.queryByLabelText(/match/)).toBeNull();
  }
  expect(screen.queryByRole("tab", { name: "Ideas" })).toBeNull();
});

test("a recipient who shares their taste has Ideas, with their own scores", async () => {
  const { giver } = await addGiverAndRecipient({ shareTaste: true });

  await openGiftToMateo(giver);

  expect(await screen.findByLabelText("100% match")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Ideas" })).toBeSelected();
});

test("acceptance 8: an accepted gift is under its giver in Gifts I received, and has left their cellar", async () => {
  const { giver, recipient } = await addGiverAndRecipient();
  const giversPhone = await openGiftToMateo(giver);
  await tap(/Kiln Smoke/);
  await type("Message", "Happy birthday");
  await tap("Send gift");
  await screen.findByText("Gift sent to Mateo.");
  await screen.unmountAsync();
  await giversPhone.stop();

  const { store } = await openApp(server, { member: recipient });
  await tap("Cellar, 1 gift waiting", "tab");
  await tap(/Gifts I received/, "tab");
  await tap(/Gift inbox/);
  await tap("Accept Kiln Smoke");
  await screen.findByText("No gifts waiting");
  await tap("Back");

  await screen.findByText(/From Isla/);
  const [heading, row] = screen.getAllByRole("button", {
    name: /From Isla|Kiln Smoke/,
  });
  expect(heading).toHaveTextContent(/From Isla.*1 gift/);
  expect(row).toHaveTextContent(/Kiln Smoke.*Happy birthday/);
  expect((await giver.call("GET", "/cellar")).items).toEqual([]);
  await waitFor(() =>
    expect(selectCellarItems(store.getState())).toHaveLength(1),
  );
});

test("acceptance 10: a trade-show code makes its offer active and adds its show", async () => {
  const show = await server.fixture("addTradeShow");
  await server.fixture("addCode", {
    code: "STAND12",
    kind: "tradeshow",
    tradeShowId: show.id,
    offer: "A free masterclass",
  });
  await openApp(server, { member: await server.addMember(), path: "/profile" });

  await tap("I have a code");
  await type("Code", " stand 12");
  await tap("Apply code");

  expect(await screen.findByText("A free masterclass")).toBeOnTheScreen();
  expect(screen.getByText(/STAND12 · Active until/)).toBeOnTheScreen();
  expect(screen.getByText(show.name)).toBeOnTheScreen();
});
