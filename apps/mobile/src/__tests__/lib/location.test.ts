import * as Location from "expo-location";
import { phoneLocator } from "@/lib/device/location";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const system = jest.mocked(Location);
const FIX = { coords: { latitude: 51.5, longitude: -0.1 } };

afterEach(() => jest.resetAllMocks());

test("a first refusal counts as denied, though Android would ask again", async () => {
  system.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    status: "denied",
    canAskAgain: true,
  });

  expect(await phoneLocator.askForAccess()).toBe("denied");
});

test("a recent position spares the wait for a new one", async () => {
  system.getLastKnownPositionAsync.mockResolvedValue(FIX);

  await phoneLocator.readPosition();

  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("with no recent position, a new one is read", async () => {
  system.getLastKnownPositionAsync.mockResolvedValue(null);
  system.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await phoneLocator.readPosition()).toEqual({ lat: 51.5, lng: -0.1 });
});
