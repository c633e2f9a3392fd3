import NetInfo from "@react-native-community/netinfo";

export interface Connectivity {
  /** Reports the present state and each change. Returns the function that stops it. */
  watch(onChange: (isOnline: boolean) => void): () => void;
}

export function createConnectivity(): Connectivity {
  // Left on, NetInfo polls a Google address. Our own requests tell us whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watch: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) =>
        onChange(isConnected !== false),
      ),
  };
}
