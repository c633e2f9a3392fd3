import AsyncStorage from "@react-native-async-storage/async-storage";

/** AsyncStorage as one run of the app sees it: once that is killed, no call is carried out or answered. */
export function createKillableStorage(callsUntilKilled = Infinity) {
  const whileAlive =
    (method: string) =>
    (...args: unknown[]) =>
      callsUntilKilled-- > 0
        ? AsyncStorage[method](...args)
        : new Promise(() => {});

  return {
    getAllKeys: whileAlive("getAllKeys"),
    getItem: whileAlive("getItem"),
    multiSet: whileAlive("multiSet"),
    multiRemove: whileAlive("multiRemove"),
    kill: () => void (callsUntilKilled = 0),
  };
}
