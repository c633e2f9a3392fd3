import { screen } from "@testing-library/react-native";
import { openApp, raise, tap, type } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";

const server = setUpServer();
const EMAIL = "taster@example.com";

// 1 January reads the same whichever of day and month comes first.
async function answerAgeGate(age: number, country = "United Kingdom") {
  await type("Birth date", `01/01/${new Date().getFullYear() - age}`);
  await tap("Country");
  await type("Search", country);
  await tap(country, "radio");
  await tap("Continue");
}

async function proveAddress(code?: string) {
  await type("E-mail", EMAIL);
  await tap("Send code");
  await screen.findByText("Check your e-mail");
  await type("One-time code", code ?? (await server.codeMailedTo(EMAIL)));
  await tap("Continue");
}

async function signUp() {
  await answerAgeGate(30);
  await proveAddress();
  await type("Display name", "Robin");
  await tap("Create account");
}

test("acceptance 1: a 17-year-old in GB is blocked, and no account is created", async () => {
  await openApp(server);

  await answerAgeGate(17);

  expect(await screen.findByText(/You must be at least 18/)).toBeOnTheScreen();
  expect(await server.fixture("countMembers")).toBe(0);
});

test("a new member signs up, sets their taste and reaches Home", async () => {
  const { store } = await openApp(server);

  await signUp();
  await raise("Peaty", 2);
  await tap("Save my taste");

  expect(
    await screen.findByRole("tab", { name: "Explore", selected: true }),
  ).toBeOnTheScreen();
  expect(store.getState().account.user).toMatchObject({
    displayName: "Robin",
    taste: { peaty: 2 },
    shareTaste: false,
  });
});

test("a known address signs in with its code alone", async () => {
  await server.addMember({ email: EMAIL });
  await openApp(server);

  await tap("I already have an account");
  await proveAddress();

  expect(await screen.findByRole("tab", { name: "Explore" })).toBeOnTheScreen();
});

test("a new address cannot skip the age gate by signing in", async () => {
  await openApp(server);

  await tap("I already have an account");
  await proveAddress();

  expect(await screen.findByLabelText("Birth date")).toBeOnTheScreen();
});

test("31 February is refused, not read as a day in March", async () => {
  await openApp(server);

  await type("Birth date", "31/02/1990");
  await tap("Continue");

  expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
});

test("a member is still signed in after a restart with no network", async () => {
  const app = await openApp(server, { member: await server.addMember() });

  await app.setOnline(false);
  await app.restart();

  expect(await screen.findByRole("tab", { name: "Explore" })).toBeOnTheScreen();
});

test("a session that the server has ended asks for a new sign-in", async () => {
  const member = await server.addMember({ email: EMAIL });
  await member.call("DELETE", "/me/session");

  await openApp(server, { member });

  expect(await screen.findByDisplayValue(EMAIL)).toBeOnTheScreen();
});
