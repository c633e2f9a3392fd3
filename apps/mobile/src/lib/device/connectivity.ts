import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export interface Connectivity {
  /** Reports the present state and each change. Returns the function that stops it. */
  watch(onChange: (isOnline: boolean) => void): () => void;
}

export function createConnectivity(): Connectivity {
  // Left on, NetInfo polls a Google address. Our own requests tell us whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });

  return {
    watch: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) =>
        onChange(isConnected !== false),
      ),
  };
}
