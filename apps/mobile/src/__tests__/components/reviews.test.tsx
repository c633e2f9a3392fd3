import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openApp, raise, tap, type } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

let member;
beforeEach(async () => {
  member = await server.addMember();
});

async function openPageWithReview(fields = {}) {
  const review = await server.fixture("addReview", {
    nose: "Bonfire",
    ...fields,
  });
  const app = await openApp(server, {
    member,
    path: `/spirit/${review.spiritId}`,
  });
  await screen.findByText(/Bonfire/);
  return app;
}

describe("the Spirit page", () => {
  test("opens at a cold start with no network once it has been viewed", async () => {
    const app = await openPageWithReview();
    await app.setOnline(false);

    await app.restart();

    expect(await screen.findByText(/Bonfire/)).toBeOnTheScreen();
  });

  test("keeps the spirit's name in view as it scrolls", async () => {
    const spirit = await server.fixture("addSpirit", { name: "Glen Test" });
    await openPageWithReview({ spiritId: spirit.id });

    await fireEventAsync.scroll(screen.getByText("Details"), {
      nativeEvent: { contentOffset: { y: 400 } },
    });

    expect(
      screen.getAllByText("Glen Test", { includeHiddenElements: true }),
    ).toHaveLength(2);
  });

  test("words its radar for screen readers", async () => {
    await openPageWithReview({ aroma: { peaty: 3, smoky: 5 } });

    expect(
      screen.getByLabelText("Aromas out of 5: Smoky 5, Peaty 3."),
    ).toBeOnTheScreen();
  });

  test("takes a report on someone else's review", async () => {
    const author = await server.addMember();
    await openPageWithReview({ userId: author.id });

    await tap("Report this review");
    await tap("Spam or advertising", "radio");

    await screen.findByText(/We have your report/);
    expect((await author.call("GET", "/me/reviews")).items).toMatchObject([
      { reportCount: 1 },
    ]);
  });

  test("answers the latest action without waiting for an earlier Undo to pass", async () => {
    await openPageWithReview();
    await tap("Add to wishlist");
    await screen.findByText("Added to your wishlist.");

    await tap("Add to cellar");

    expect(screen.getByText(/^Moved from your wishlist/)).toBeOnTheScreen();
  });

  test("leads from a review to its author's card", async () => {
    await openPageWithReview();

    await tap(/Isla/);

    expect(await screen.findByText("First Review")).toBeOnTheScreen();
  });
});

describe("the Review editor", () => {
  test("says beside Post that the rating is missing", async () => {
    await openPageWithReview();
    await tap("Review");

    await tap("Post");

    expect(
      await screen.findByText(/^Rating: Choose from 1 to 5 stars/),
    ).toBeOnTheScreen();
  });

  test("announces what a first review earned", async () => {
    await openPageWithReview();
    await tap("Review");
    await raise("Rating", 1);
    await raise("Peaty", 1);

    await tap("Post");

    expect(
      await screen.findByText("+30 LXR · New badge: First Review"),
    ).toBeOnTheScreen();
  });

  test("says that a review posted offline will follow", async () => {
    const app = await openPageWithReview();
    await tap("Review");
    await raise("Rating", 1);
    await app.setOnline(false);

    await tap("Post");

    expect(await screen.findByText(/will be posted once/)).toBeOnTheScreen();
  });

  test("opens a review that was written on another phone meanwhile", async () => {
    const { id: spiritId } = await server.fixture("addSpirit");
    await openPageWithReview({ spiritId });
    await member.call("POST", "/reviews", {
      spiritId,
      rating: 3,
      nose: "Figs",
    });

    await tap("Review");

    expect(await screen.findByDisplayValue("Figs")).toBeOnTheScreen();
    expect(screen.queryByText("Discard draft")).toBeNull();
  });

  test("deletes a review after asking", async () => {
    await openPageWithReview({ userId: member.id });
    await tap("Review");

    await tap("Delete review");
    await tap("Delete");

    expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
  });
});

describe("Profile", () => {
  test("shows the way to the next level", async () => {
    await openApp(server, {
      member: await server.addMember({ lxr: 250 }),
      path: "/profile",
    });

    expect(await screen.findByText("150 LXR to level 3")).toBeOnTheScreen();
  });

  test("tells a member why their review is hidden", async () => {
    const review = await server.fixture("addReview", { userId: member.id });
    await server.fixture("addReviewReports", 3, review.id);
    await openApp(server, { member, path: "/profile" });

    await tap("My reviews");

    expect(
      await screen.findByText(/hidden until a moderator decides/),
    ).toBeOnTheScreen();
  });

  test("asks before a changed taste is left unsaved", async () => {
    await openApp(server, { member, path: "/profile" });
    await tap(/My taste/);
    await raise("Peaty", 1);

    await tap("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("changes the display name in Settings", async () => {
    await openApp(server, { member, path: "/profile" });
    await tap("Settings");

    await tap(/Display name/);
    await type("Display name", "Robin");
    await tap("Save");

    await waitFor(async () =>
      expect((await member.call("GET", "/me")).displayName).toBe("Robin"),
    );
  });
});
