// Only what has native code is replaced here, by the library's own mock where it ships one.
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

// The real server answers when it likes, so an update outside act() is no mistake here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
// expo-router's testing library installs Reanimated's mock, under which the bottom sheet crashes.
jest.mock("react-native-reanimated/mock", () =>
  jest.requireActual("react-native-reanimated"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

// Nothing is laid out under Jest, so lists are told that they fill a tall screen.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// No view has a native handle under Jest, and the sheet would warn of it each time it opens.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1,
}));
