import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, waitFor } from "@testing-library/react-native";
import { baseApi } from "@/lib/api/base";
import { type AppStore, createStore } from "@/store/create-store";
import { selectSessionStatus, signedIn } from "@/store/session/slice";
import { createStandInCamera } from "../../../../../dev/stand-ins/phone/camera";
import { createSwitchedConnectivity } from "../../../../../dev/stand-ins/phone/connectivity";
import { DrawnMap } from "../../../../../dev/stand-ins/phone/DrawnMap";
import { createTestLocator } from "../../../../../dev/stand-ins/phone/location";
import {
  createMemoryFiles,
  createMemoryPhotos,
  createMemoryTokenStore,
} from "../../../../../dev/stand-ins/phone/memory";
import { createMemoryPush } from "../../../../../dev/stand-ins/phone/push";
import type { TestServer } from "./server";

const ANY_IMAGE = readFileSync(resolve(__dirname, "../../../assets/glass.png"));

export type TestPhone = ReturnType<typeof createPhone>;

let phoneInUse: TestPhone | undefined;

beforeEach(() => AsyncStorage.clear());
afterEach(() => phoneInUse?.stop());

/** A phone's stand-ins and storage, on which the real store can be started, stopped and started again. */
export function createPhone(server: Pick<TestServer, "url">, overrides = {}) {
  const files = createMemoryFiles();
  const photos = createMemoryPhotos(files, ANY_IMAGE);
  const device = {
    apiUrl: server.url,
    tokenStore: createMemoryTokenStore(),
    connectivity: createSwitchedConnectivity(),
    camera: createStandInCamera({
      access: "granted",
      takePicture: photos.choose,
    }),
    photos,
    files,
    location: createTestLocator(),
    push: createMemoryPush(),
    Map: DrawnMap,
    ...overrides,
  };
  let running: AppStore | undefined;

  const phone = {
    device,

    /** Starts from what is stored, then signs `member` in if one is given. */
    async start(member?) {
      const store = createStore(device);
      running = store;
      await waitFor(
        () =>
          expect(selectSessionStatus(store.getState())).not.toBe("starting"),
        { interval: 5 },
      );
      if (member) {
        const { token, call, ...user } = member;
        await device.tokenStore.save(token);
        store.dispatch(signedIn({ token, user, isNewMember: false }));
      }
      return store;
    },

    /** A store cannot be killed, so it is cut off from the network once it has saved. */
    async stop() {
      if (!running) return;
      await act(async () => {
        device.connectivity.cutOffWatcher();
        running.dispatch(baseApi.util.resetApiState());
        await new Promise((saved) => setTimeout(saved, 250));
      });
      running = undefined;
    },

    setOnline: (isOnline: boolean) =>
      act(async () => device.connectivity.setOnline(isOnline)),
  };
  phoneInUse = phone;
  return phone;
}
