import { screen } from "@testing-library/react-native";
import { openApp, raise, tap, type } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";

const server = setUpServer();

async function openSpiritPage({
  taste = {},
  reviewCount = 0,
  aroma = {},
} = {}) {
  const member = await server.addMember({ taste });
  const { id: spiritId } = await server.fixture("addSpirit", {
    officialNotes: "Sea air.",
  });
  await server.fixture("addReviews", reviewCount, { spiritId, aroma });
  const app = await openApp(server, { member, path: `/spirit/${spiritId}` });
  await screen.findByText("Sea air.");
  return { app, member, spiritId };
}

test("acceptance 4: a peaty, smoky taste scores 100 for a peaty, smoky spirit", async () => {
  const peatAndSmoke = { peaty: 5, smoky: 5 };

  await openSpiritPage({
    taste: peatAndSmoke,
    aroma: peatAndSmoke,
    reviewCount: 3,
  });

  expect(screen.getByText("100% match")).toBeOnTheScreen();
  expect(
    screen.getByText("Peaty and smoky, as you like it."),
  ).toBeOnTheScreen();
});

test("acceptance 5: opening Review again edits the first review, and the count is unchanged", async () => {
  await openSpiritPage();
  await tap("Review");
  await raise("Rating", 1);
  await type("Nose", "Bonfire");
  await tap("Post");
  await screen.findByLabelText("Rated 1.0 in 1 review");

  await tap("Review");
  expect(await screen.findByDisplayValue("Bonfire")).toBeOnTheScreen();
  await raise("Rating", 1);
  await tap("Post");

  expect(
    await screen.findByLabelText("Rated 1.5 in 1 review"),
  ).toBeOnTheScreen();
});

test("a review drafted offline survives a restart, and arrives with its photo on reconnecting", async () => {
  const { app, member, spiritId } = await openSpiritPage();
  await tap("Review");
  await raise("Rating", 3);
  await app.setOnline(false);
  await type("Nose", "Bonfire");
  app.photos.offer("glass.jpg");
  await tap("Add a photo");

  await app.restart();
  await tap("Review");
  await tap("Post");
  await screen.findByText("Waiting to be sent");
  await app.setOnline(true);

  await screen.findByLabelText("Rated 2.0 in 1 review");
  const { reviews } = await member.call("GET", `/spirits/${spiritId}`);
  expect(reviews.items).toMatchObject([
    { nose: "Bonfire", photoUrl: expect.any(String) },
  ]);
});
