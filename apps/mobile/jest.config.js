// Far from UTC, so that a day mistaken for an instant fails a test.
process.env.TZ = "Asia/Tokyo";

const shippedUncompiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "@reduxjs",
  "react-redux",
  "immer",
  "color",
  "supercluster",
  "kdbush",
];

function project(platform, folders) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: folders.map(
      (folder) => `<rootDir>/${folder}/**/*.test.{ts,tsx}`,
    ),
    setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${shippedUncompiled.join("|")}))`,
      "/react-native-reanimated/plugin/",
      "/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The compiled build touches every export of react-native, native ones included.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      // Metro takes the source too. Only there can Babel find the worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      // The Node build, which can reach the real server from here.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [project("ios", ["e2e", "src"]), project("android", ["e2e"])],
};
