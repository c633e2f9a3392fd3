import { BackHandler, TextInput } from "react-native";
import type { Connectivity } from "@/lib/device/connectivity";
import { phonePhotos } from "@/lib/device/photos";
import type { DeviceServices } from "@/lib/device/services";
import type { TokenStore } from "@/lib/device/token-store";
import { browserFiles } from "../stand-ins/phone/browser-files";
import { createStandInCamera } from "../stand-ins/phone/camera";
import { DrawnMap } from "../stand-ins/phone/DrawnMap";
import { createPreviewLocator } from "../stand-ins/phone/location";
import { createPreviewPush } from "../stand-ins/phone/push";

const TOKEN_KEY = "copita.session";

const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

// Starts online whatever the browser says: a computer with no network still reaches its own API.
const browserConnectivity: Connectivity = {
  watch(onChange) {
    const watching = new AbortController();
    addEventListener("online", () => onChange(true), {
      signal: watching.signal,
    });
    addEventListener("offline", () => onChange(false), {
      signal: watching.signal,
    });
    return () => watching.abort();
  },
};

export function createPreviewServices(apiUrl: string): DeviceServices {
  // The bottom sheet calls this when a field blurs, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // A browser has no hardware back button, and react-native-web logs an error for asking.
  BackHandler.addEventListener = () => ({ remove() {} });
  // A phone draws no focus ring around a field.
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>input, textarea { outline: none }</style>",
  );

  return {
    apiUrl,
    tokenStore: browserTokenStore,
    connectivity: browserConnectivity,
    camera: createStandInCamera({
      access: "askable",
      takePicture: phonePhotos.choose,
    }),
    photos: phonePhotos,
    files: browserFiles,
    location: createPreviewLocator(),
    push: createPreviewPush(apiUrl),
    Map: DrawnMap,
  };
}
