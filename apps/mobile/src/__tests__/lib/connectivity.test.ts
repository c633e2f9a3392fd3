import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createConnectivity } from "@/lib/device/connectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

function isOnlineWhen(state: object) {
  const onChange = jest.fn();
  createConnectivity().watch(onChange);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  report(state);
  return onChange.mock.lastCall[0];
}

test("a phone with no connection is offline", () => {
  expect(isOnlineWhen({ isConnected: false })).toBe(false);
});

test("a connection that is not yet known counts as online", () => {
  expect(isOnlineWhen({ isConnected: null })).toBe(true);
});

test("a network counts as online whether or not it reaches the internet", () => {
  expect(isOnlineWhen({ isConnected: true, isInternetReachable: false })).toBe(
    true,
  );
});

test("the connection is read again on returning to the foreground", () => {
  createConnectivity();
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  onAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalled();
});
