import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

let moderator;
let author;
beforeEach(async () => {
  moderator = await server.addMember({ role: "moderator" });
  author = await server.addMember({ displayName: "Robin" });
});

function openAsModerator(path: string) {
  return openApp(server, { member: moderator, path });
}

test("Profile leads a moderator to Moderation", async () => {
  await openAsModerator("/profile");

  await tap(/Moderation/);

  expect(await screen.findByText("No open reports")).toBeOnTheScreen();
});

test("a member who follows a link to Moderation lands on Profile", async () => {
  await openApp(server, { member: author, path: "/moderation" });

  expect(
    await screen.findByRole("heading", { name: "Profile" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Moderation")).toBeNull();
});

test("a restored review counts again", async () => {
  const review = await server.fixture("addReview", { userId: author.id });
  await server.fixture("addReviewReports", 3, review.id);
  await openAsModerator("/moderation");

  await tap("Restore");

  await screen.findByText("No open reports");
  expect(
    (await author.call("GET", `/spirits/${review.spiritId}`)).ratingCount,
  ).toBe(1);
});

describe("a suggestion", () => {
  beforeEach(async () => {
    await server.fixture("addSuggestion", {
      userId: author.id,
      name: "ben example",
    });
    await openAsModerator("/moderation");
    await tap(/Suggestions/, "tab");
    await tap(/ben example/);
  });

  async function outcome() {
    await screen.findByText("No suggestions waiting");
    return (await author.call("GET", "/suggestions")).items[0];
  }

  test("is approved with the moderator's edits", async () => {
    await type("Name", "Ben Example");
    await tap("Approve");

    expect(await outcome()).toMatchObject({
      state: "approved",
      spirit: { name: "Ben Example", status: "active" },
    });
  });

  test("asks before the moderator's edits are left behind", async () => {
    await type("Name", "Ben Example");
    await tap("Back");

    expect(
      await screen.findByRole("button", { name: "Keep editing" }),
    ).toBeOnTheScreen();
  });

  test("is rejected with a reason", async () => {
    await tap("Reject");
    await type("Reason", "This is a wine.");
    await tap("Reject suggestion");

    expect(await outcome()).toMatchObject({
      state: "rejected",
      rejectionReason: "This is a wine.",
    });
  });
});

describe("a catalog entry", () => {
  function expectPage({ id }, fields: object) {
    return waitFor(async () =>
      expect(await author.call("GET", `/spirits/${id}`)).toMatchObject(fields),
    );
  }

  test("is fixed from its page", async () => {
    const spirit = await server.fixture("addSpirit");
    await openAsModerator(`/spirit/${spirit.id}`);

    await tap("Fix or merge this entry");
    await type("ABV (%)", "57,1");
    await tap("Save");

    await expectPage(spirit, { abvPct: 57.1 });
  });

  test("says beside Save that a field further up is at fault", async () => {
    const spirit = await server.fixture("addSpirit");
    await openAsModerator(`/edit-spirit/${spirit.id}`);

    await type("Name", "");
    await tap("Save");

    expect(
      await screen.findByText("Correct what is marked above."),
    ).toBeOnTheScreen();
  });

  test("is given an image", async () => {
    const spirit = await server.fixture("addSpirit");
    const { photos } = await openAsModerator(`/edit-spirit/${spirit.id}`);
    photos.offer("bottle.jpg");

    await tap("Choose photo");

    await expectPage(spirit, { imageUrl: expect.stringContaining("/media/") });
  });

  test("is merged into its twin", async () => {
    const survivor = await server.fixture("addSpirit", {
      name: "Glen Test 12 Year Old",
    });
    const twin = await server.fixture("addSpirit", {
      name: "Glen Test Twelve",
    });
    await openAsModerator(`/merge-spirit/${twin.id}`);

    await type("Search the catalog", "glen test");
    await tap(/Glen Test 12 Year Old/);
    await tap("Merge them");

    await expectPage(twin, { id: survivor.id });
  });
});

describe("the code manager", () => {
  async function openWithUsedCode() {
    await server.fixture("addCode", { code: "WELCOME", maxUses: 20 });
    await author.call("POST", "/codes/redeem", { code: "WELCOME" });
    await openAsModerator("/moderation");
    await tap("Codes", "tab");
  }

  test("shows how often a code was used", async () => {
    await openWithUsedCode();

    expect(await screen.findByText(/^1 of 20 uses/)).toBeOnTheScreen();
  });

  test("ends a code early", async () => {
    await openWithUsedCode();

    await tap("End now: WELCOME");
    await tap("End code");

    await screen.findByText(/Ended/);
    expect((await author.call("GET", "/me/offers")).offers).toEqual([]);
  });

  test("creates a trade-show code with its show", async () => {
    const year = new Date().getFullYear() + 2;
    await openAsModerator("/new-code");

    await tap("Trade show", "radio");
    await type("Code", "stand 12");
    await type("Offer", "A free masterclass");
    await type("Maximum uses", "1,000");
    await type("Last day", `03/03/${year}`);
    await type("Name", "Test Spirits Fair");
    await type("City", "Leeds");
    await type("Start date", `02/02/${year}`);
    await tap("Create code");

    await screen.findByText("STAND12 is ready to use.");
    expect(
      (await moderator.call("GET", "/moderation/codes")).items,
    ).toMatchObject([
      {
        code: "STAND12",
        maxUses: 1000,
        tradeShow: { city: "Leeds", startDate: `${year}-02-02` },
      },
    ]);
  });
});

describe("a member", () => {
  test("is blocked from their card", async () => {
    await openAsModerator(`/member/${author.id}`);

    await tap("Block");
    await tap("Block member");

    await screen.findByText("Robin is blocked.");
    expect((await moderator.call("GET", "/blocks")).items).toMatchObject([
      { id: author.id },
    ]);
  });

  test("who has left has no card, and nothing to try again", async () => {
    await author.call("DELETE", "/me");

    await openAsModerator(`/member/${author.id}`);

    expect(await screen.findByText("Not available")).toBeOnTheScreen();
    expect(screen.queryByText("Try again")).toBeNull();
  });

  test("is unblocked from the list", async () => {
    await moderator.call("PUT", `/blocks/${author.id}`);
    await openAsModerator("/blocked");

    await tap("Unblock Robin");

    expect(await screen.findByText("No one is blocked")).toBeOnTheScreen();
  });
});
