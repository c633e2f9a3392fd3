import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard } from "react-native";
import { openApp, tap } from "@/__tests__/support/app";
import { setUpServer } from "@/__tests__/support/server";
import { makeMutable, withTiming } from "react-native-reanimated";

const server = setUpServer();

async function open(path: string) {
  return openApp(server, { member: await server.addMember(), path });
}

describe("motion", () => {
  const FULL = { screensSlide: true, valuesGlide: true };
  const REDUCED = { screensSlide: false, valuesGlide: false };

  function motion() {
    const position = makeMutable(0);
    position.value = withTiming(1);
    const screens = screen.UNSAFE_root.findAll(
      ({ type }) => type === "RNSScreen",
    );
    return {
      screensSlide: screens.some(
        ({ props }) => props.stackAnimation === "default",
      ),
      valuesGlide: position.value < 1,
    };
  }

  function setSystemWish(isReduced: boolean) {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValue(isReduced);
  }

  // In development, Reanimated warns whenever an app sets its reduced motion.
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation());

  afterEach(() => {
    console.warn.mockRestore();
    setSystemWish(false);
  });

  test("is full until something asks for less", async () => {
    await open("/settings");
    await screen.findByText("Reduced motion");

    expect(motion()).toEqual(FULL);
  });

  test("is reduced when the system asks", async () => {
    setSystemWish(true);

    await open("/settings");

    await waitFor(() => expect(motion()).toEqual(REDUCED));
  });

  test("is reduced by the switch in Settings", async () => {
    await open("/settings");

    await tap("Reduced motion", "switch");

    await waitFor(() => expect(motion()).toEqual(REDUCED));
  });
});

describe("a screen reader", () => {
  test("cannot reach the screen behind a dialog", async () => {
    await open("/settings");

    await tap(/Delete my account/);

    await screen.findByText("Delete your account?");
    expect(screen.queryByText("Reduced motion")).not.toBeOnTheScreen();
  });

  test("cannot reach a sheet that another covers", async () => {
    await open("/");
    await tap("Filters");

    await tap("Country");

    await screen.findByRole("heading", { name: "Country" });
    expect(screen.queryByText("Show spirits")).not.toBeOnTheScreen();
  });

  test("reaches the screen again once a sheet has closed", async () => {
    await open("/settings");
    await tap(/Units/);

    await tap("Close");

    expect(await screen.findByText("Reduced motion")).toBeOnTheScreen();
  });

  test("finds no slider in a sheet that has none", async () => {
    await open("/settings");

    await tap(/Units/);

    await screen.findByRole("heading", { name: "Units" });
    expect(screen.queryByRole("adjustable")).not.toBeOnTheScreen();
  });
});

test("a dialog closes the keyboard that would cover it", async () => {
  await open("/settings");
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await tap(/Delete my account/);

  expect(dismiss).toHaveBeenCalled();
});
