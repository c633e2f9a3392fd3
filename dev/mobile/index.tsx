// First, for Fast Refresh in the browser.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createPhoneServices } from "@/lib/device/phone-services";
import type { DeviceServices } from "@/lib/device/services";
import { Root } from "@/Root";
import { DrawnMap } from "../stand-ins/phone/DrawnMap";
import { createPreviewServices } from "./preview-services";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "3000";

function createDevServices(): DeviceServices {
  if (Platform.OS === "web")
    return createPreviewServices(`http://${location.hostname}:${API_PORT}`);

  const computer = Constants.expoConfig?.hostUri?.split(":")[0];
  // Google Maps needs a native build with its keys, so Expo Go gets the drawn map.
  return {
    ...createPhoneServices(`http://${computer}:${API_PORT}`),
    Map: DrawnMap,
  };
}

const device = createDevServices();

registerRootComponent(() => <Root device={device} />);
