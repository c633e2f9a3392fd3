import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Text, View } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { GoogleMap } from "@/lib/device/GoogleMap";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

const LONDON = { lat: 51.51, lng: -0.13 };
const PARIS_UP_CLOSE = { centre: { lat: 48.85, lng: 2.35 }, zoom: 12 };
const CAMERA_ON_PARIS = {
  center: { latitude: 48.85, longitude: 2.35 },
  zoom: 12,
  heading: 0,
  pitch: 0,
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Marker.prototype, "getNativeComponent").mockReturnValue(View);
  jest.spyOn(MapView.prototype, "animateCamera").mockImplementation();
  jest.spyOn(MapView.prototype, "setCamera").mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

function renderMap({ hasKey = true, isMotionReduced = false } = {}) {
  Constants.expoConfig.extra.hasMapsKey = { ios: hasKey, android: hasKey };
  const props = {
    focus: { centre: LONDON, zoom: 10 },
    pins: [
      {
        key: "pin",
        position: LONDON,
        label: "Pin",
        face: <Text>3</Text>,
        onPress: jest.fn(),
      },
    ],
    isMotionReduced,
    onMoved: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<GoogleMap {...props} />);
  return props;
}

/** Sends an event from the native view, through the library's own component. */
function emit(event: string) {
  return act(async () => fireEvent(screen.root, event, { nativeEvent: {} }));
}

test("pins are drawn on Google's map at their positions", async () => {
  renderMap();

  await emit("mapReady");

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe("google");
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
    latitude: 51.51,
    longitude: -0.13,
  });
  expect(screen.getByText("3")).toBeOnTheScreen();
});

test("a build with no key never creates the native map", () => {
  const { onUnavailable } = renderMap({ hasKey: false });

  expect(screen.toJSON()).toBeNull();
  expect(onUnavailable).toHaveBeenCalled();
});

test("a map that never loads is given up", () => {
  const { onUnavailable } = renderMap();

  jest.runOnlyPendingTimers();

  expect(onUnavailable).toHaveBeenCalled();
});

test("a map that has loaded stays", async () => {
  const { onUnavailable } = renderMap();

  await emit("mapLoaded");
  jest.runOnlyPendingTimers();

  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  { isMotionReduced: false, move: "animateCamera" },
  { isMotionReduced: true, move: "setCamera" },
])(
  "with reduced motion $isMotionReduced, a new focus calls $move",
  async ({ isMotionReduced, move }) => {
    const props = renderMap({ isMotionReduced });
    await emit("mapLoaded");

    screen.rerender(<GoogleMap {...props} focus={PARIS_UP_CLOSE} />);

    expect(MapView.prototype[move].mock.lastCall[0]).toEqual(CAMERA_ON_PARIS);
  },
);

test("the map reports where the member has moved it", async () => {
  jest.spyOn(MapView.prototype, "getCamera").mockResolvedValue(CAMERA_ON_PARIS);
  const { onMoved } = renderMap();

  await emit("regionChangeComplete");

  expect(onMoved).toHaveBeenCalledWith(PARIS_UP_CLOSE);
});
