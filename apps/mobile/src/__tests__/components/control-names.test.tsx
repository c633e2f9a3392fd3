import { readdirSync } from "node:fs";
import { resolve } from "node:path";
import {
  act,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { openApp, tap } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";
import { signedIn } from "@/store/session/slice";

const server = setUpServer();
const SPIRIT = "Glen Test 12 Year Old";

/** Each route of a signed-in member, with words that show once it has loaded, and whose id it takes. */
const HOME_ROUTES = [
  { route: "/", shows: SPIRIT },
  { route: "/+not-found", shows: "Nothing here" },
  { route: "/badges", shows: "Still to earn" },
  { route: "/blocked", shows: "Unblock" },
  { route: "/bottle/[id]", shows: "Details", idOf: "bottle" },
  { route: "/cellar", shows: SPIRIT },
  { route: "/cocktail/[id]", shows: "Ingredients", idOf: "recipe" },
  { route: "/cocktails", shows: "Can make now" },
  { route: "/credits", shows: "The catalog" },
  { route: "/decide/[id]", shows: "Approve", idOf: "suggestion" },
  { route: "/edit-bottle/[id]", shows: "Shelf", idOf: "bottle" },
  { route: "/edit-spirit/[id]", shows: "Barcodes", idOf: "spirit" },
  { route: "/gift", shows: "Give a gift" },
  { route: "/gift-inbox", shows: "Accept" },
  { route: "/import", shows: "Choose a file" },
  { route: "/lxr", shows: "Points for contributing" },
  { route: "/member/[id]", shows: SPIRIT, idOf: "friend" },
  { route: "/merge-spirit/[id]", shows: "Merge it into", idOf: "spirit" },
  { route: "/moderation", shows: /Isla/ },
  { route: "/my-reviews", shows: SPIRIT },
  { route: "/nearby", shows: "Use my location" },
  { route: "/new-code", shows: "Create code" },
  { route: "/pantry", shows: "Pantry" },
  { route: "/profile", shows: "I have a code" },
  { route: "/recent-scans", shows: "No scans yet" },
  { route: "/review/[spiritId]", shows: "Delete review", idOf: "spirit" },
  { route: "/scan", shows: "Choose photo" },
  { route: "/search-by-name", shows: SPIRIT },
  { route: "/settings", shows: "Delete my account" },
  { route: "/spirit/[id]", shows: "Isla", idOf: "spirit" },
  { route: "/spirit/[id]/cocktails", shows: "Cocktails", idOf: "spirit" },
  { route: "/spirit/[id]/reviews", shows: "Isla", idOf: "spirit" },
  { route: "/suggest", shows: "Send suggestion" },
  { route: "/suggestions", shows: "Waiting for a moderator" },
  { route: "/sync", shows: "Everything is synced" },
  { route: "/taste", shows: "Save my taste" },
];

/** These open only once a file is chosen, and then by these taps. */
const IMPORT_ROUTES = [
  { route: "/import/preview", shows: "Check your import", taps: [] },
  { route: "/import/columns", shows: "Columns", taps: [/^Columns/] },
  {
    route: "/import/search",
    shows: SPIRIT,
    taps: [/^Glen Test/, /^Search the catalog/],
  },
];

/** Enough for most lists to have a row. */
async function addRecordsOf(member) {
  const userId = member.id;
  const spirit = await server.fixture("addSpirit", { name: SPIRIT });
  const spiritId = spirit.id;
  const friend = await server.addMember({ displayName: "Isla" });
  const stranger = await server.addMember();
  const review = await server.fixture("addReview", {
    userId: friend.id,
    spiritId,
  });
  await server.fixture("addReviewReports", 1, review.id);
  await server.fixture("addReview", { userId, spiritId });
  await server.fixture("addBlock", { userId, blockedId: stranger.id });
  await server.fixture("addGift", {
    fromUserId: friend.id,
    toUserId: userId,
    spiritId,
  });
  return {
    spirit,
    friend,
    bottle: await server.fixture("addCellarItem", { userId, spiritId }),
    suggestion: await server.fixture("addSuggestion", { userId }),
    recipe: (await member.call("GET", "/cocktails")).items[0],
  };
}

function routesOnDisk() {
  return readdirSync(resolve(__dirname, "../../app"), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(.*?\)\/|(\/?index)?\.tsx$/g, "")}`);
}

function controlsOnScreen() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === "string" &&
      (type === "TextInput" || props.onClick || props.onAccessibilityAction),
  ).filter((control) => !isHiddenFromAccessibility(control));
}

async function expectNamedControlsBeside(words: string | RegExp) {
  await screen.findAllByText(words);
  await waitFor(() =>
    expect(screen.queryAllByLabelText("Loading").length).toBe(0),
  );

  const controls = controlsOnScreen();
  expect(controls.length).toBeGreaterThan(0);
  // An icon is text too, so a name needs a letter or a digit.
  for (const control of controls) expect(control).toHaveAccessibleName(/\w/);
}

test("every route is checked here", () => {
  const checked = [
    "/welcome",
    "/taste-setup",
    ...[...HOME_ROUTES, ...IMPORT_ROUTES].map(({ route }) => route),
  ];

  expect(checked.sort()).toEqual(routesOnDisk().sort());
});

test("every control on /welcome has a name", async () => {
  await openApp(server);

  await expectNamedControlsBeside("Welcome to Copita");
});

test("every control on /taste-setup has a name", async () => {
  const { token, call, ...user } = await server.addMember();
  const { store } = await openApp(server);

  await act(async () =>
    store.dispatch(signedIn({ token, user, isNewMember: true })),
  );

  await expectNamedControlsBeside("Skip");
});

test.each(HOME_ROUTES)(
  "every control on $route has a name",
  async ({ route, shows, idOf }) => {
    const member = await server.addMember({ role: "moderator" });
    const records = await addRecordsOf(member);

    await openApp(server, {
      member,
      path: route.replace(/\[\w+\]/, records[idOf]?.id),
    });

    await expectNamedControlsBeside(shows);
  },
);

test.each(IMPORT_ROUTES)(
  "every control on $route has a name",
  async ({ shows, taps }) => {
    await server.fixture("addSpirit", { name: SPIRIT });
    const { files } = await openApp(server, {
      member: await server.addMember(),
      path: "/import",
    });
    files.offer("bottles.csv", `Name\n${SPIRIT}`);

    for (const name of ["Choose a file", ...taps]) await tap(name);

    await expectNamedControlsBeside(shows);
  },
);
