import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

const LIGHT_GROUND = "#FAF6EF";
const DARK_GROUND = "#17120D";
const CAMERA_REASON =
  "Copita uses the camera to read a bottle's label or barcode.";

const config: ExpoConfig = {
  name: "Copita",
  slug: "copita",
  scheme: "copita",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.copita",
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: "app.copita",
    adaptiveIcon: {
      foregroundImage: "./assets/glass.png",
      backgroundColor: DARK_GROUND,
    },
    // A restored backup would bring back old queued writes.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    ["expo-notifications", { icon: "./assets/glass.png", color: "#8A4510" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/glass.png",
        imageWidth: 200,
        backgroundColor: LIGHT_GROUND,
        dark: { backgroundColor: DARK_GROUND },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Copita uses a photo that you choose to read a label or illustrate a review.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Copita uses your rough position to show spirits that are popular around you.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the library links the API and the App Store then demands a sentence.
        motionUsagePermission:
          "Copita does not read your motion or fitness activity.",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  extra: {
    hasMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
    },
  },
};

// Android gives AsyncStorage 6 MB unless asked, which a large cellar outgrows.
export default withGradleProperties(config, (gradle) => {
  gradle.modResults.push({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "200",
  });
  return gradle;
});
