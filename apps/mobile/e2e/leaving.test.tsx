import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";

const server = setUpServer();

async function openSettings() {
  const member = await server.addMember();
  const { spiritId } = await server.fixture("addReview", { userId: member.id });
  const reader = await server.addMember();
  const app = await openApp(server, { member, path: "/settings" });
  const countReviews = async () =>
    (await reader.call("GET", `/spirits/${spiritId}`)).ratingCount;
  return { member, app, countReviews };
}

async function confirmDeletion() {
  await tap("Delete account");
  await screen.findByText("Your account is deleted.");
}

test("the dialog offers the export through the share sheet first", async () => {
  const { member, app } = await openSettings();

  await tap("Delete my account");
  await tap("Export my data first");

  await waitFor(() => expect(app.files.shared).toHaveLength(1));
  expect(JSON.parse(app.files.shared[0].text).user.email).toBe(member.authId);
});

test("deleting the account returns to the age gate", async () => {
  const { app } = await openSettings();

  await tap("Delete my account");
  await confirmDeletion();

  expect(await screen.findAllByLabelText("Birth date")).not.toHaveLength(0);
  expect(await app.tokenStore.read()).toBeNull();
});

test("reviews stay unless the member says otherwise", async () => {
  const { countReviews } = await openSettings();

  await tap("Delete my account");
  await confirmDeletion();

  expect(await countReviews()).toBe(1);
});

test("reviews can be deleted with the account", async () => {
  const { countReviews } = await openSettings();

  await tap("Delete my account");
  await tap("Also delete my reviews", "switch");
  await confirmDeletion();

  expect(await countReviews()).toBe(0);
});

test("offline, deleting says so and keeps the member signed in", async () => {
  const { member, app } = await openSettings();
  await app.setOnline(false);

  await tap("Delete my account");
  await tap("Delete account");

  expect(
    await screen.findByText("You're offline. Connect and try again."),
  ).toBeOnTheScreen();
  expect(await app.tokenStore.read()).toBe(member.token);
});
