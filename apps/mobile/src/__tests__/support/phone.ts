import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, waitFor } from "@testing-library/react-native";
import { baseApi } from "@/lib/api/base";
import { type AppStore, createStore } from "@/store/create-store";
import { selectSessionStatus, signedIn } from "@/store/session/slice";
import { selectStorageStatus } from "@/store/storage/slice";
import { saveState } from "@/store/storage/thunks";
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
import { createKillableStorage } from "./killable-storage";
import type { TestServer } from "./server";

const ANY_IMAGE = readFileSync(resolve(__dirname, "../../../assets/glass.png"));

type TestPhone = ReturnType<typeof createPhone>;

let phoneInUse: TestPhone | undefined;

beforeEach(() => AsyncStorage.clear());
afterEach(() => phoneInUse?.stop());

function hasStarted(state) {
  return (
    selectSessionStatus(state) !== "starting" ||
    selectStorageStatus(state) === "unreadable"
  );
}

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
  let storage: ReturnType<typeof createKillableStorage>;

  const phone = {
    device,

    /** Starts from what is stored, then signs `member` in if one is given. */
    async start(member?) {
      storage = createKillableStorage();
      const store = createStore(device, storage);
      running = store;
      await waitFor(() => expect(hasStarted(store.getState())).toBe(true), {
        interval: 5,
      });
      if (member) {
        const { token, call, ...user } = member;
        store.dispatch(signedIn({ token, user, isNewMember: false }));
        await store.dispatch(saveState());
        await device.tokenStore.save(token);
      }
      return store;
    },

    /** A store cannot be ended, so it is cut off from storage and the network, with no time to save. */
    kill() {
      storage.kill();
      device.connectivity.cutOffWatcher();
    },

    /** Lets what the store has begun come to an end first. */
    async stop() {
      if (!running) return;
      await act(async () => {
        device.connectivity.cutOffWatcher();
        running.dispatch(baseApi.util.resetApiState());
        await new Promise((saved) => setTimeout(saved, 250));
      });
      storage.kill();
      running = undefined;
    },

    setOnline: (isOnline: boolean) =>
      act(async () => device.connectivity.setOnline(isOnline)),
  };
  phoneInUse = phone;
  return phone;
}
