// First, because it also prepares gesture-handler.
import { getMockContext } from "expo-router/testing-library";
import {
  fireEventAsync,
  renderAsync,
  screen,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { routingQueue } from "expo-router/build/global-state/routingQueue";
import { Provider } from "react-redux";
import { DeviceContext } from "@/contexts/device";
import { createPhone } from "./phone";
import type { TestServer } from "./server";

/** Renders the real screens at `path`, signed in as `member` if one is given. */
export async function openApp(
  server: TestServer,
  { member = undefined, path = "/", phone = createPhone(server) } = {},
) {
  const store = await phone.start(member);
  // The router is global, so a move that the last test's app had no time to make would be made in this one.
  routingQueue.queue = [];
  await renderAsync(
    <DeviceContext value={phone.device}>
      <Provider store={store}>
        <ExpoRoot context={getMockContext("./src/app")} location={path} />
      </Provider>
    </DeviceContext>,
  );

  return {
    ...phone.device,
    store,
    setOnline: phone.setOnline,

    /** Closes the app and starts it cold, from what it had stored. */
    async restart(at = path) {
      await screen.unmountAsync();
      await phone.stop();
      return openApp(server, { path: at, phone });
    },
  };
}

export async function tap(name: string | RegExp, role = "button") {
  await fireEventAsync.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

/** The second tap lands while the first one's screen is still sliding in. */
export async function doubleTap(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await fireEventAsync.press(button);
  await fireEventAsync.press(button);
}

export async function type(label: string, text: string) {
  const [input] = (await screen.findAllByLabelText(label)).filter(
    (element) => element.type === "TextInput",
  );
  await fireEventAsync(input, "change", { nativeEvent: { text } });
  await fireEventAsync.changeText(input, text);
}

/** Moves a slider or the stars up, as a screen reader does. */
export async function raise(label: string, steps: number) {
  for (let step = 0; step < steps; step++) {
    await fireEventAsync(
      await screen.findByRole("adjustable", { name: label }),
      "accessibilityAction",
      { nativeEvent: { actionName: "increment" } },
    );
  }
}
