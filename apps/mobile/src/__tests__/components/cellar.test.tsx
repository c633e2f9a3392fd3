import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.addMember();
});

async function own(name: string, fields = {}, builder = "addCellarItem") {
  const { id: spiritId } = await server.fixture("addSpirit", { name });
  return server.fixture(builder, { userId: member.id, spiritId, ...fields });
}

const open = (path: string) => openApp(server, { member, path });

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

// The list recycles its rows, so their order in the tree is not their order on screen.
function placeInList(element) {
  return element.props.index ?? placeInList(element.parent);
}

function expectListed(names: string[]) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(/ Test$/)
        .sort((a, b) => placeInList(a) - placeInList(b))
        .map(({ props }) => props.children),
    ).toEqual(names),
  );
}

function expectOnServer(items: object[]) {
  return waitFor(async () =>
    expect(await member.call("GET", "/cellar")).toMatchObject({ items }),
  );
}

describe("the Cellar", () => {
  beforeEach(async () => {
    await own("Añejo Test", { addedAt: "2025-01-01" });
    await own("Open Test", { remainingMl: 300, addedAt: "2025-01-02" });
    await own("Empty Test", { remainingMl: 0, addedAt: "2025-01-03" });
    await own("Wished Test", { list: "wishlist", addedAt: "2025-01-04" });
    await open("/cellar");
    await expectListed(["Open Test", "Añejo Test"]);
  });

  test("lists only open bottles under Open", async () => {
    await tap("Open", "tab");

    await expectListed(["Open Test"]);
  });

  test("finds a name typed without its accent", async () => {
    await type("Search your cellar", "anejo");

    await expectListed(["Añejo Test"]);
  });

  test("adds up the prices", async () => {
    await own("Glen Test", { price: 1200 });
    await own("Ron Test", { price: 34.5 });

    await open("/cellar");

    await expectText("Your prices add up to 1,234.50.");
  });

  test("sorts by name", async () => {
    await tap("Sort and filter");
    await tap("Name", "radio");
    await tap("Done");

    await expectListed(["Añejo Test", "Open Test"]);
  });

  test("shows finished bottles on request", async () => {
    await tap("Sort and filter");
    await tap("Show finished bottles", "switch");
    await tap("Done");

    await expectListed(["Empty Test", "Open Test", "Añejo Test"]);
  });

  test("moves a wish to the collection", async () => {
    await tap("Wishlist", "tab");
    await tap("Move to collection: Wished Test");
    await tap("Collection", "tab");

    await expectListed(["Wished Test", "Open Test", "Añejo Test"]);
  });

  test("gives a bottle its level back when the swipe that finished it is undone", async () => {
    const [finish] = screen.getAllByText("Finished", { hidden: true });
    await fireEventAsync.press(finish);
    await expectListed(["Añejo Test"]);

    await tap("Undo");

    await expectText("300 of 700 ml · 7 pours left");
  });
});

describe("a pour", () => {
  async function startPour(fields: object) {
    const { id } = await own("Glen Test", fields);
    await open(`/bottle/${id}`);
    await tap("Log pour");
  }

  test("from a sealed bottle offers to open it", async () => {
    await startPour({ state: "sealed" });

    await tap("Open bottle and log pour");

    await expectOnServer([{ state: "open", remainingMl: 660 }]);
  });

  test("that finished the bottle can be undone from its history", async () => {
    await startPour({ remainingMl: 25 });
    await expectText("Takes the last 25 ml and finishes the bottle");
    await fireEventAsync.press(
      screen.getAllByRole("button", { name: "Log pour" }).at(-1),
    );
    await expectText("Finished · 0 of 700 ml");

    await tap(/^Undo the pour of 25 ml/);

    await expectText("25 of 700 ml · 0 pours left");
  });

  test("of no amount says why it cannot be logged", async () => {
    await startPour({ state: "open" });

    await type("Pour in ml", "0");

    await expectText("Enter an amount above 0 ml.");
  });

  test("is typed in ounces once they are chosen, also after a restart", async () => {
    await own("Glen Test", { bottleMl: 750, state: "open" });
    const app = await open("/cellar");
    await tap("Cellar menu");
    await tap("Show amounts in oz", "switch");
    await app.restart();

    await tap("Log pour: Glen Test");
    await type("Pour in oz", "1,5");
    await tap("Log pour");

    await expectOnServer([{ remainingMl: 706 }]);
  });
});

describe("a bottle's screen", () => {
  test("sets the level without logging a pour", async () => {
    await open(`/bottle/${(await own("Glen Test")).id}`);

    await tap("Set level");
    await tap("½", "radio");
    await tap("Save level");

    await expectOnServer([{ remainingMl: 350, state: "open", pours: [] }]);
  });

  test("saves the edited details and keeps another phone's edit to the rest", async () => {
    const { id } = await own("Glen Test");
    await open(`/bottle/${id}`);
    await tap("Edit details");
    await type("Price", "1.250,50");
    await member.call("PATCH", `/cellar/${id}`, { shelf: "Top" });

    await tap("Save");

    await expectOnServer([{ price: 1250.5, shelf: "Top" }]);
  });

  test("deletes the bottle after asking", async () => {
    await own("Glen Test");
    await open("/cellar");
    await tap("Glen Test");

    await tap("Delete");
    await tap("Delete bottle");

    await expectText("Your shelves are empty");
    await expectOnServer([]);
  });

  test("offers no change to a bottle that is reserved for a gift", async () => {
    await open(`/bottle/${(await own("Glen Test", {}, "addReservedItem")).id}`);

    await expectText("Reserved for a gift that awaits an answer.");
    expect(
      screen.queryByRole("button", { name: /pour|level|Delete|Give/ }),
    ).toBeNull();
  });
});

test("adding a wished spirit to the cellar fulfils the wish", async () => {
  await open(`/spirit/${(await server.fixture("addSpirit")).id}`);
  await tap("Add to wishlist");
  await expectText("On your wishlist");

  await tap("Add to cellar");

  await expectOnServer([{ list: "collection" }]);
});
