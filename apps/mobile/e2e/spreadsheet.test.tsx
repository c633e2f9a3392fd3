import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";

const server = setUpServer();

async function previewFile(content: string) {
  const member = await server.addMember();
  const app = await openApp(server, { member, path: "/cellar" });
  app.files.offer("bottles.csv", content);
  await tap("Import a spreadsheet");
  await tap("Choose a file");
  return member;
}

async function importedBy(member) {
  await tap(/^Import \d+ bottle/);
  await screen.findByText(/^\d+ bottles? imported$/);
  return (await member.call("GET", "/cellar")).items;
}

test("an empty cellar is filled from a spreadsheet", async () => {
  await previewFile("Name;Size;Level\nAñejo Test;70 cl;1/2");

  await tap("Import 1 bottle");
  await tap("See my cellar");

  expect(
    await screen.findByText("350 of 700 ml · 8 pours left"),
  ).toBeOnTheScreen();
});

test("a quantity of 2015 is an error on its row, and the totals show before saving", async () => {
  const member = await previewFile("Name,Qty\nGlen Test,2015\nRon Test,2");

  await tap("Errors · 1", "radio");

  expect(await screen.findByText(/^Row 2: Qty is “2015”/)).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Import 2 bottles" }),
  ).toBeOnTheScreen();
  expect(await member.call("GET", "/cellar")).toEqual({ items: [] });
});

test("the member chooses between bottles that fit a name", async () => {
  await server.fixture("addSpirit", { name: "Glen Test 12 Year Old" });
  const older = await server.fixture("addSpirit", {
    name: "Glen Test 18 Year Old",
  });
  const member = await previewFile("Name\nGlen Test");

  await tap("Choose 1 bottle");
  await tap(/^Glen Test 18 Year Old/);

  expect(await importedBy(member)).toMatchObject([{ spiritId: older.id }]);
});

test("the member says which way round the dates are", async () => {
  const member = await previewFile("Name,Bought\nGlen Test,03/04/2025");

  await tap("3 April", "radio");

  expect(await importedBy(member)).toMatchObject([
    { purchaseDate: "2025-04-03" },
  ]);
});

test("the member says what an unknown column holds", async () => {
  await previewFile("Name,Held\nGlen Test,3");

  await tap(/^Columns/);
  await tap(/^Held/);
  await tap("Quantity", "radio");
  await tap("Back");

  expect(await screen.findByText("Import 3 bottles")).toBeOnTheScreen();
});

test("an import can be undone", async () => {
  const member = await previewFile("Name\nGlen Test");
  await importedBy(member);

  await tap("Undo: bottles.csv");
  await tap("Undo import");

  expect(await screen.findByText("Import undone.")).toBeOnTheScreen();
  expect(await member.call("GET", "/cellar")).toEqual({ items: [] });
});

test("a file that cannot be read says why", async () => {
  await previewFile("Name,Size\n");

  expect(
    await screen.findByText("This file has no bottles in it."),
  ).toBeOnTheScreen();
});

test("an export in airplane mode includes a pour that is still waiting", async () => {
  const member = await server.addMember();
  await server.fixture("addCellarItem", { userId: member.id, state: "open" });
  const app = await openApp(server, { member, path: "/cellar" });
  await tap(/^Log pour: /);
  await app.setOnline(false);
  await tap("Log pour");

  await tap("Cellar menu");
  await tap(/^Export/);

  await waitFor(() =>
    expect(app.files.shared[0].text).toContain('"open",700,660'),
  );
});
