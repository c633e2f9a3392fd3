import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { doubleTap, openApp, tap, type } from "@/__tests__/support/app";
import { createPhone } from "@/__tests__/support/phone";
import { setUpServer } from "@/__tests__/support/server";
import { RowList } from "@/components/RowList";
import { baseApi } from "@/lib/api/base";
import { selectCellarItems } from "@/store/cellar/selectors";

const server = setUpServer();

const WHISKY = {
  name: "Glen Test",
  ageYears: 18,
  popularity: 90,
  ratingCount: 3,
  ratingAvg: 4,
  communityAroma: { peaty: 5 },
};
const TEQUILA = {
  name: "Test Añejo",
  type: "tequila",
  country: "MX",
  ratingCount: 3,
  ratingAvg: 4,
  communityAroma: { sweet: 5 },
};

async function openExplore(memberFields = {}) {
  await server.fixture("addSpirit", WHISKY);
  await server.fixture("addSpirit", TEQUILA);
  await openApp(server, { member: await server.addMember(memberFields) });
  await expectListed(["Glen Test", "Test Añejo"]);
}

function expectListed(names: string[]) {
  return waitFor(() =>
    expect(
      screen.queryAllByText(/Test/).map(({ props }) => props.children),
    ).toEqual(names),
  );
}

test("a category chip shows its count and narrows the list", async () => {
  await openExplore();

  await tap("Tequila 1", "radio");

  await expectListed(["Test Añejo"]);
});

test("the list follows what is typed", async () => {
  await openExplore();

  await type("Search spirits", "anejo");

  await expectListed(["Test Añejo"]);
});

test("a double tap on a spirit opens its page once", async () => {
  await openExplore();

  await doubleTap(/Glen Test/);
  await tap("Back");

  expect(screen.getByRole("heading", { name: "Explore" })).toBeOnTheScreen();
});

test("a search that finds nothing offers to suggest the spirit", async () => {
  await openExplore();

  await type("Search spirits", "Unheard Of");
  await tap("Suggest new spirit");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Unheard Of");
});

test("applied filters narrow the list", async () => {
  await openExplore();

  await tap("Filters");
  await tap("18–24", "radio");
  await tap("Country");
  await tap("United Kingdom", "radio");
  await tap("Show spirits");

  await expectListed(["Glen Test"]);
});

test("applied filters are counted on their button", async () => {
  await openExplore();

  await tap("Filters");
  await tap("18–24", "radio");
  await tap("4+", "radio");
  await tap("Show spirits");

  expect(await screen.findByLabelText("Filters, 2 on")).toBeOnTheScreen();
});

test("closing the filters discards the draft", async () => {
  await openExplore();

  await tap("Filters");
  await tap("18–24", "radio");
  await tap("Close");

  expect(screen.getByRole("button", { name: "Filters" })).toBeOnTheScreen();
});

test("resetting the filters brings every spirit back", async () => {
  await openExplore();
  await tap("Tequila 1", "radio");
  await expectListed(["Test Añejo"]);

  await tap("Filters, 1 on");
  await tap("Reset");
  await tap("Show spirits");

  await waitFor(() => expect(screen.getAllByText(/Test/)).toHaveLength(2));
});

test("best match asks for a taste when there is none", async () => {
  await openExplore();

  await tap("Sort");
  await tap("Best match", "radio");

  expect(await screen.findByText("Set your taste")).toBeOnTheScreen();
});

test("a server that cannot be reached is named, with a way to try again", async () => {
  const phone = createPhone({ url: `${server.url}/nowhere` });

  await openApp(server, { member: await server.addMember(), phone });

  expect(await screen.findByText("Try again")).toBeOnTheScreen();
});

describe("reaching the end of the list", () => {
  let store, firstRow;
  beforeEach(async () => {
    for (let number = 1; number <= 25; number++)
      await server.fixture("addSpirit", { name: `Batch ${number}` });
    ({ store } = await openApp(server, { member: await server.addMember() }));
    firstRow = await screen.findByText("Batch 1");
  });

  test("reads the next page", async () => {
    await fireEventAsync(firstRow, "endReached");

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(RowList).props.data).toHaveLength(25),
    );
  });

  test("reads nothing while another screen is in front", async () => {
    await tap("Nearby");

    await fireEventAsync(firstRow, "endReached");

    await act(() =>
      Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk())),
    );
    expect(screen.UNSAFE_getAllByType(RowList)[0].props.data).toHaveLength(20);
  });
});

describe("offline", () => {
  beforeEach(async () => {
    const member = await server.addMember();
    for (const fields of [WHISKY, TEQUILA]) {
      const spirit = await server.fixture("addSpirit", fields);
      await server.fixture("addCellarItem", {
        userId: member.id,
        spiritId: spirit.id,
      });
    }
    const app = await openApp(server, { member });
    await waitFor(() =>
      expect(selectCellarItems(app.store.getState())).toHaveLength(2),
    );
    await app.setOnline(false);
  });

  test("Explore says so", () => {
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test("search finds the bottles on the phone", async () => {
    await type("Search spirits", "anejo");

    await expectListed(["Test Añejo"]);
  });

  test("a category chip narrows the bottles on the phone", async () => {
    await tap("Whisky", "radio");

    await expectListed(["Glen Test"]);
  });
});
