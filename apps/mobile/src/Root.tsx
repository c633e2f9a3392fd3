import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useState } from "react";
import { Provider } from "react-redux";
import { DeviceContext } from "@/contexts/device";
import type { DeviceServices } from "@/lib/device/services";
import { createStore } from "@/store/create-store";

const routes = require.context("./app", true, /\.tsx$/);

void preventAutoHideAsync();

export function Root({ device }: { device: DeviceServices }): ReactElement {
  const [store] = useState(() => createStore(device));

  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <ExpoRoot context={routes} />
      </Provider>
    </DeviceContext>
  );
}
