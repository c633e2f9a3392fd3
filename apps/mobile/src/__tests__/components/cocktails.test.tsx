import { act, screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";
import { settingsChanged } from "@/store/settings";

const server = setUpServer();

let member;
beforeEach(async () => {
  member = await server.addMember();
  const gin = await server.fixture("addSpirit", {
    name: "Test Gin",
    type: "gin",
  });
  await server.fixture("addCellarItem", {
    userId: member.id,
    spiritId: gin.id,
  });
  await member.call("PATCH", "/pantry", {
    ingredient: "lemon juice",
    isStocked: true,
  });
});

async function pantryOnServer() {
  return (await member.call("GET", "/pantry")).items;
}

test("Missing one leads with the purchase that unlocks the most", async () => {
  await member.call("PATCH", "/pantry", {
    ingredient: "soda water",
    isStocked: true,
  });
  await openApp(server, { member, path: "/cocktails" });

  await tap("Missing one", "tab");

  expect(
    await screen.findByText("Sugar syrup would unlock 2 recipes"),
  ).toBeOnTheScreen();
});

test("Missing one names what a recipe lacks", async () => {
  await openApp(server, { member, path: "/cocktails" });

  await tap("Missing one", "tab");

  expect(await screen.findByText("Missing triple sec")).toBeOnTheScreen();
});

test("a search with a typo that finds nothing to make now leads on to all recipes", async () => {
  await openApp(server, { member, path: "/cocktails" });

  await type("Search recipes", "caipirina");
  await tap("Search all recipes");

  expect(await screen.findByText("Caipirinha")).toBeOnTheScreen();
});

test("a brand finds the recipes for its kind", async () => {
  await openApp(server, { member, path: "/cocktails" });
  await tap("All", "tab");

  await type("Search recipes", "aperol spritz");

  expect(await screen.findByText("Spritz")).toBeOnTheScreen();
});

test("the list ends with the responsible-drinking notice", async () => {
  await openApp(server, { member, path: "/cocktails" });

  expect(
    await screen.findByText("Please drink responsibly."),
  ).toBeOnTheScreen();
});

test("a recipe says where each ingredient comes from", async () => {
  await openApp(server, { member, path: "/cocktail/white-lady" });
  await screen.findByText("Test Gin");
  await screen.findByText("In your pantry");

  const [gin, tripleSec, lemon, egg] = screen.getAllByRole("checkbox");

  expect(gin).toHaveTextContent(/Gin.*40 ml.*Test Gin/);
  expect(tripleSec).toHaveTextContent(/Triple sec.*30 ml.*Missing/);
  expect(lemon).toHaveTextContent(/Lemon juice.*20 ml.*In your pantry/);
  expect(egg).toHaveTextContent(/Egg white.*15 ml.*Optional/);
});

test("a recipe is measured in the member's unit", async () => {
  const { store } = await openApp(server, {
    member,
    path: "/cocktail/white-lady",
  });

  await act(async () => store.dispatch(settingsChanged({ unit: "oz" })));

  expect(await screen.findByText("1⅓ oz")).toBeOnTheScreen();
});

test("an ingredient that a bottle supplies cannot be unticked, and says why", async () => {
  await openApp(server, { member, path: "/cocktail/white-lady" });

  await tap(/Test Gin/, "checkbox");

  expect(
    await screen.findByText("Your Test Gin covers this."),
  ).toBeOnTheScreen();
});

test("one tap stocks the basics", async () => {
  await openApp(server, { member, path: "/pantry" });

  await tap("Tick the basics");

  await waitFor(async () =>
    expect(await pantryOnServer()).toEqual([
      "egg",
      "fresh lime",
      "honey",
      "lemon juice",
      "soda water",
      "sugar",
    ]),
  );
});

describe("a tick made offline", () => {
  async function tickOfflineAndRestart() {
    const app = await openApp(server, { member, path: "/cocktail/white-lady" });
    await screen.findByText("Missing triple sec");
    await app.setOnline(false);
    await tap(/Triple sec/, "checkbox");
    return app.restart("/cocktails");
  }

  test("still counts after a restart with no connection", async () => {
    await tickOfflineAndRestart();

    expect(await screen.findByText("White Lady")).toBeOnTheScreen();
  });

  test("reaches the server on reconnecting", async () => {
    const app = await tickOfflineAndRestart();

    await app.setOnline(true);

    await waitFor(async () =>
      expect(await pantryOnServer()).toEqual(["lemon juice", "triple sec"]),
    );
  });
});

test("See cocktails lists only what that bottle makes", async () => {
  const sloe = await server.fixture("addSpirit", {
    type: "gin",
    style: "sloe",
  });
  await openApp(server, { member, path: `/spirit/${sloe.id}` });

  await tap("See cocktails");

  expect(await screen.findByText("Sloe Gin Fizz")).toBeOnTheScreen();
  expect(screen.getByText(/goes into 1 recipe/)).toBeOnTheScreen();
});
